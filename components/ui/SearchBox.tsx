import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { useStyles, useTheme } from '@/contexts/ThemeContext';
import { layout } from '@/theme/layout';
import type { Palette } from '@/theme/palettes';
import { fontSizes, radii, sizes, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable, type TouchableProps } from './Touchable';

interface SearchBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchBox({ label, ...props }: SearchBoxProps) {
  const { t } = useTranslation();
  const colors = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.box}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
        style={styles.input}
      />
      <View style={styles.leadingIcon}>
        <Icon name="search" color="textMuted" size={20} />
      </View>
      {props.value !== '' && (
        <IconButton
          icon="x-circle"
          color="textMuted"
          label={t('search.clearText')}
          onPress={() => props.onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

/** A button that looks like a `SearchBox`, and leads to one. */
export function SearchBoxButton(props: TouchableProps) {
  const styles = useStyles(createStyles);
  return (
    <Touchable {...props} style={[styles.box, styles.button]}>
      <Icon name="search" color="textMuted" size={20} />
      <AppText color="textMuted" numberOfLines={1} style={layout.fill}>
        {props.label}
      </AppText>
    </Touchable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    box: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.card,
      backgroundColor: colors.control,
    },
    button: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      paddingHorizontal: sizes.touchTarget,
      borderRadius: radii.card,
      fontSize: fontSizes.body,
      color: colors.text,
    },
    leadingIcon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
    clearButton: { position: 'absolute', right: 0 },
  });
