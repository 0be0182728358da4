import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useShowToast } from '@/contexts/ToastContext';

/** Returns a function that opens a URL outside the app. */
export function useOpenLink() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (url: string) =>
    Linking.openURL(url).catch(() => showToast({ message: t('common.linkFailed') }));
}
