import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useStyles } from '@/contexts/ThemeContext';
import { DIGITS } from '@/hooks/app/use-key-actions';
import type { Palette } from '@/theme/palettes';
import { CHROME_MAX_FONT_SCALE, radii, spacing } from '@/theme/tokens';

interface NumberPadProps {
  canSubmit: boolean;
  onDigit(digit: string): void;
  onDelete(): void;
  onSubmit(): void;
}

export function NumberPad({ canSubmit, onDigit, onDelete, onSubmit }: NumberPadProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const renderDigitKey = (digit: string) => (
    <Touchable key={digit} label={digit} onPress={() => onDigit(digit)} style={styles.key}>
      <AppText variant="title">{digit}</AppText>
    </Touchable>
  );
  return (
    <View style={styles.pad}>
      {DIGITS.filter((digit) => digit !== '0').map(renderDigitKey)}
      <Touchable label={t('jump.deleteDigit')} onPress={onDelete} style={styles.key}>
        <Icon name="delete" size={28} />
      </Touchable>
      {renderDigitKey('0')}
      <Touchable
        testID="jump-open"
        label={t('common.open')}
        disabled={!canSubmit}
        onPress={onSubmit}
        style={[styles.key, styles.submitKey]}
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
