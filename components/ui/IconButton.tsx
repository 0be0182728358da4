import { layout } from '@/theme/layout';
import type { ColorName } from '@/theme/palettes';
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
    <Touchable {...props} aria-busy={isBusy} style={[layout.roundButton, style]}>
      {isBusy ? <Spinner color={color} /> : <Icon name={icon} color={color} size={22} />}
    </Touchable>
  );
}
