import { LazyAdminScreen } from '@/components/app/LazyAdminScreen';

export default function SwapRoute() {
  return <LazyAdminScreen name="SwapScreen" />;
}
