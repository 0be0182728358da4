import { useTranslation } from 'react-i18next';
import { useShowToast } from '@/contexts/ToastContext';
import { useObservable } from '@/contexts/use-observable';
import type { Preference } from '@/services/preferences/preference';

/** The returned function resolves to whether the value was stored, and reports a failure. */
export function useUpdatePreference<Value>(preference: Preference<Value>) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return async (transform: (value: Value) => Value): Promise<boolean> => {
    try {
      await preference.updateValue(transform);
      return true;
    } catch {
      showToast({ message: t('common.storageFailed') });
      return false;
    }
  };
}

export function usePreference<Value>(preference: Preference<Value>) {
  return [useObservable(preference), useUpdatePreference(preference)] as const;
}
