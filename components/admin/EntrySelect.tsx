import type { FieldProps } from '@/components/ui/Field';
import { NO_OPTION_ID } from '@/components/ui/OptionSheet';
import { SelectField } from '@/components/ui/SelectField';
import type { FilterEntry } from '@/domain/filters';

interface EntrySelectProps extends FieldProps {
  entries: FilterEntry[];
  value: string | null | undefined;
  /** Adds a first option that selects no entry, with the id `NO_OPTION_ID`. */
  emptyLabel?: string;
  testID?: string;
  onChange(id: string): void;
}

/** Picks one songbook, language or category. */
export function EntrySelect({ entries, value, emptyLabel, onChange, ...props }: EntrySelectProps) {
  const options = entries.map(({ id, name, abbr }) => ({ id, label: name, abbr }));
  return (
    <SelectField
      {...props}
      options={emptyLabel ? [{ id: NO_OPTION_ID, label: emptyLabel }, ...options] : options}
      selectedIds={[value ?? NO_OPTION_ID]}
      onSelect={onChange}
    />
  );
}
