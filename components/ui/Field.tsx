import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { layout } from '@/theme/layout';
import type { Palette } from '@/theme/palettes';
import { radii, sizes, spacing } from '@/theme/tokens';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A form control under its label, with its error or hint beneath. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>) {
  useAnnouncement(error);
  return (
    <View style={layout.tightStack}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="small" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="small" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export const createFieldStyles = (colors: Palette) =>
  StyleSheet.create({
    control: {
      minHeight: sizes.touchTarget,
      padding: spacing.md,
      borderWidth: 1,
      borderRadius: radii.field,
      borderColor: colors.fieldBorder,
      backgroundColor: colors.card,
    },
    invalid: { borderColor: colors.danger },
  });
