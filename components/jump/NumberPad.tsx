import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useStyles } from '@/contexts/ThemeContext';
import { DIGITS } from '@/hooks/app/use-key-actions';
import { layout } from '@/theme/layout';
import type { Palette } from '@/theme/palettes';
import { CHROME_MAX_FONT_SCALE, radii, sizes, spacing } from '@/theme/tokens';

interface NumberPadProps {
  /** Fits half of a phone on its side. */
  isCompact: boolean;
  canSubmit: boolean;
  onDigit(digit: string): void;
  onDelete(): void;
  onSubmit(): void;
}

export function NumberPad({ isCompact, canSubmit, onDigit, onDelete, onSubmit }: NumberPadProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const keyStyle = [styles.key, isCompact && { minHeight: sizes.touchTarget }];
  const renderDigitKey = (digit: string) => (
    <Touchable key={digit} label={digit} onPress={() => onDigit(digit)} style={keyStyle}>
      <AppText variant="title">{digit}</AppText>
    </Touchable>
  );
  return (
    <View style={[styles.pad, isCompact && layout.fill]}>
      {DIGITS.filter((digit) => digit !== '0').map(renderDigitKey)}
      <Touchable label={t('jump.deleteDigit')} onPress={onDelete} style={keyStyle}>
        <Icon name="delete" size={28} />
      </Touchable>
      {renderDigitKey('0')}
      <Touchable
        testID="jump-open"
        label={t('common.open')}
        disabled={!canSubmit}
        onPress={onSubmit}
        style={[keyStyle, styles.submitKey]}
      >
        <AppText variant="heading" color="onAccent" maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
          {t('common.open')}
        </AppText>
      </Touchable>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    pad: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingHorizontal: spacing.lg },
    key: {
      flexBasis: '30%',
      flexGrow: 1,
      minHeight: 60,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.card,
      backgroundColor: colors.control,
    },
    submitKey: { backgroundColor: colors.accent },
  });
