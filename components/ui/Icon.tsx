import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme/palettes';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'text', size = 22 }: IconProps) {
  const colors = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
