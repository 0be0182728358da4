import Feather from '@expo/vector-icons/Feather';
import Octicons from '@expo/vector-icons/Octicons';
import { useTheme } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme/palettes';

export const ICON_FONTS = { ...Feather.font, ...Octicons.font };

export type IconName = keyof typeof Feather.glyphMap | 'star-fill' | 'check-circle-fill';

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'text', size = 20 }: IconProps) {
  const props = { 'aria-hidden': true, size, color: useTheme()[color] };
  // Feather has no filled icons.
  if (name === 'star' || name === 'star-fill' || name === 'check-circle-fill')
    return <Octicons {...props} name={name} />;
  return <Feather {...props} name={name} />;
}
