import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/theme/layout';
import type { Palette } from '@/theme/palettes';
import { radii, sizes, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { LiveText } from './LiveText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A labelled form control. Its error stands above it, where a keyboard cannot cover it. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>) {
  return (
    <View style={layout.tightStack}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      {error ? (
        <LiveText role="alert" variant="small" color="danger">
          {error}
        </LiveText>
      ) : null}
      {children}
      {hint ? (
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
