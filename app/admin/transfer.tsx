import { LazyAdminScreen } from '@/components/app/LazyAdminScreen';

export default function TransferRoute() {
  return <LazyAdminScreen name="TransferScreen" />;
}
