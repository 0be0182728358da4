import { LazyAdminScreen } from '@/components/app/LazyAdminScreen';

export default function RetireRoute() {
  return <LazyAdminScreen name="RetireScreen" />;
}
