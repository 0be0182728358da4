import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAdminSession } from '@/contexts/AdminSessionContext';
import { useSignIn } from '@/hooks/admin/use-sign-in';

/** Renews the session without leaving the screen, so that an open form keeps its text. */
export function SessionBanner() {
  const { t } = useTranslation();
  const isExpired = useAdminSession().tokenStatus === 'expired';
  const { startSignIn, problem, isBusy } = useSignIn();
  return (
    <Banner
      isError={isExpired}
      message={problem ?? (isExpired ? t('errors.unauthorized') : t('signIn.expiring'))}
    >
      <Button variant="primary" label={t('signIn.again')} isBusy={isBusy} onPress={startSignIn} />
    </Banner>
  );
}
