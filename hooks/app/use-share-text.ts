import { useTranslation } from 'react-i18next';
import { useShowToast } from '@/contexts/ToastContext';
import { shareText } from '@/lib/share-text';

export function useShareText() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return async (text: string) => {
    try {
      if ((await shareText(text)) === 'clipboard') showToast({ message: t('common.copied') });
    } catch {
      showToast({ message: t('common.shareFailed') });
    }
  };
}
