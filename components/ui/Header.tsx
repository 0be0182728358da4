import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '@/contexts/ThemeContext';
import { usePaneInsets } from '@/hooks/app/use-pane-insets';
import { layout } from '@/theme/layout';
import type { Palette } from '@/theme/palettes';
import { CHROME_MAX_FONT_SCALE, radii, sizes, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export interface HeaderProps {
  title: string;
  /** Makes the title a button with a caret. */
  titleAction?: { hint: string; onPress(): void };
  onBack?(): void;
  actions?: ReactNode;
}

export function Header({ title, titleAction, onBack, actions }: HeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { top, sidePadding } = usePaneInsets();
  const titleText = (
    <AppText
      role={titleAction ? undefined : 'heading'}
      variant="heading"
      color="onChrome"
      numberOfLines={2}
      maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
      style={layout.shrink}
    >
      {title}
    </AppText>
  );

  return (
    <View testID="header-bar" style={[styles.header, sidePadding, { paddingTop: top }]}>
      <View style={styles.row}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            color="onChrome"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        <View style={[styles.titleArea, !onBack && styles.titleInset]}>
          {titleAction ? (
            <Touchable
              testID="header-jump"
              label={`${title}, ${titleAction.hint}`}
              onPress={titleAction.onPress}
              style={styles.titleButton}
            >
              {titleText}
              <Icon name="chevron-down" color="accentOnChrome" size={20} />
            </Touchable>
          ) : (
            titleText
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    header: {
      backgroundColor: colors.chrome,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: colors.chromeBorder,
    },
    row: {
      minHeight: sizes.headerHeight,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
    },
    titleArea: { flex: 1, flexDirection: 'row' },
    titleInset: { paddingLeft: spacing.md },
    titleButton: {
      minHeight: sizes.touchTarget,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      marginLeft: -spacing.xs,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.field,
    },
  });
