import { useTranslation } from 'react-i18next';
import { useShowToast } from '@/contexts/ToastContext';
import { useObservable } from '@/contexts/use-observable';
import type { Preference } from '@/services/preferences/preference';

/** Like `useState`. The setter resolves to whether the value was stored, and reports a failure. */
export function usePreference<Value>(preference: Preference<Value>) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const value = useObservable(preference);

  async function updateValue(transform: (value: Value) => Value): Promise<boolean> {
    try {
      await preference.updateValue(transform);
      return true;
    } catch {
      showToast({ message: t('common.storageFailed') });
      return false;
    }
  }

  return [value, updateValue] as const;
}
