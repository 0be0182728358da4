import { View } from 'react-native';
import { layout } from '@/theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface MenuRowProps extends TouchableProps {
  detail?: string;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function MenuRow({ label, detail, icon, trailingIcon, ...props }: MenuRowProps) {
  return (
    <Touchable {...props} label={detail ? `${label}, ${detail}` : label} style={layout.listRow}>
      {icon && <Icon name={icon} color="accentText" />}
      <View style={layout.fill}>
        <AppText>{label}</AppText>
        {detail ? (
          <AppText variant="small" color="textMuted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailingIcon && <Icon name={trailingIcon} color="textMuted" size={18} />}
    </Touchable>
  );
}
