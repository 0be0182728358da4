import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/palettes';
import { radii, sizes } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  color?: ColorName;
  isBusy?: boolean;
}

export function IconButton({ icon, color = 'text', isBusy, style, ...props }: IconButtonProps) {
  return (
    <Touchable {...props} aria-busy={isBusy} style={[styles.button, style]}>
      {isBusy ? <Spinner color={color} /> : <Icon name={icon} color={color} size={22} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
