import { useTranslation } from 'react-i18next';
import { IMPORT_FIELDS, type ImportField, type ImportMessage } from '@/domain/import-api';

/** The import fields that the editor labels under another name. */
const FIELD_LABEL_KEYS: Partial<Record<ImportField, string>> = {
  categories: 'categoryIds',
  language: 'languageId',
  languageTag: 'tag',
  songbook: 'songbookId',
};

export function useImportText() {
  const { t } = useTranslation();
  const describeField = (field: ImportField) =>
    t(`fields.${FIELD_LABEL_KEYS[field] ?? field}`, { defaultValue: field });

  function describeMessage({ code, params, message }: ImportMessage): string {
    const field = IMPORT_FIELDS.find((name) => name === params.field);
    return t(`import.messages.${code}`, {
      replace: { ...params, field: field && describeField(field) },
      defaultValue: message,
    });
  }

  return { describeField, describeMessage };
}
