import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useStyles, useTheme } from '@/contexts/ThemeContext';
import { formatCalendarDate, parseCalendarDate } from '@/domain/calendar-date';
import { useDateFormats } from '@/hooks/app/use-date-formats';
import { AppText } from './AppText';
import { createFieldStyles, Field, type FieldProps } from './Field';
import { Touchable } from './Touchable';

export interface DateFieldProps extends FieldProps {
  /** YYYY-MM-DD. */
  value: string;
  onChange(value: string): void;
}

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps) {
  const { i18n } = useTranslation();
  const colors = useTheme();
  const styles = useStyles(createFieldStyles);
  const { formatDay } = useDateFormats();
  const pickerProps = {
    value: parseCalendarDate(value),
    onChange: (_event: unknown, date?: Date) => date && onChange(formatCalendarDate(date)),
  };
  return (
    <Field {...fieldProps}>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          {...pickerProps}
          accessibilityLabel={fieldProps.label}
          locale={i18n.language}
          accentColor={colors.accentText}
          style={{ alignSelf: 'flex-start' }}
        />
      ) : (
        <Touchable
          label={`${fieldProps.label}: ${formatDay(value)}`}
          onPress={() => DateTimePickerAndroid.open(pickerProps)}
          style={styles.control}
        >
          <AppText>{formatDay(value)}</AppText>
        </Touchable>
      )}
    </Field>
  );
}
