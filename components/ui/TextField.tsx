import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useStyles, useTheme } from '@/contexts/ThemeContext';
import { fontSizes } from '@/theme/tokens';
import { createFieldStyles, Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, style, ...props }: TextFieldProps) {
  const colors = useTheme();
  const styles = useStyles(createFieldStyles);
  const isInvalid = error !== undefined;
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        placeholderTextColor={colors.textMuted}
        {...props}
        style={[
          styles.control,
          isInvalid && styles.invalid,
          { fontSize: fontSizes.body, color: colors.text },
          style,
        ]}
      />
    </Field>
  );
}
