import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStyles } from '@/contexts/ThemeContext';
import { layout } from '@/theme/layout';
import { AppText } from './AppText';
import { createFieldStyles, Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { type OptionListProps, OptionSheet } from './OptionSheet';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps, OptionListProps {
  testID?: string;
}

export function SelectField({ label, hint, error, testID, ...listProps }: SelectFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles(createFieldStyles);
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabels = listProps.options
    .filter((option) => listProps.selectedIds.includes(option.id))
    .map((option) => option.label);
  const valueText = selectedLabels.join(', ') || t('common.choose');

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        testID={testID}
        label={`${label}: ${valueText}`}
        onPress={() => setIsOpen(true)}
        style={[styles.control, layout.row, error !== undefined && styles.invalid]}
      >
        <AppText color={selectedLabels.length > 0 ? 'text' : 'textMuted'} style={layout.fill}>
          {valueText}
        </AppText>
        <Icon name="chevron-down" color="textMuted" size={18} />
      </Touchable>
      {isOpen && <OptionSheet {...listProps} title={label} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}
