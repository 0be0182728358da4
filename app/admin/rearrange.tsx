import { LazyAdminScreen } from '@/components/app/LazyAdminScreen';

export default function RearrangeRoute() {
  return <LazyAdminScreen name="RearrangeScreen" />;
}
