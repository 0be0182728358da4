import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme/palettes';

/** Decorative: the control or region around it tells a screen reader that it is busy. */
export function Spinner({ color }: { color: ColorName }) {
  const colors = useTheme();
  return <ActivityIndicator aria-hidden color={colors[color]} />;
}
