import { useTheme } from '@/contexts/ThemeContext';
import { fontFamilies, fontSizes, radii, spacing } from '@/theme/tokens';
import type { DateFieldProps } from './DateField';
import { Field } from './Field';

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps) {
  const colors = useTheme();
  return (
    <Field {...fieldProps}>
      <input
        type="date"
        aria-label={fieldProps.label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          padding: spacing.md,
          border: `1px solid ${colors.fieldBorder}`,
          borderRadius: radii.field,
          font: `${fontSizes.body}px ${fontFamilies.sans}`,
          color: colors.text,
          backgroundColor: colors.card,
        }}
      />
    </Field>
  );
}
