import { LazyAdminScreen } from '@/components/app/LazyAdminScreen';

export default function ImportRoute() {
  return <LazyAdminScreen name="ImportScreen" />;
}
