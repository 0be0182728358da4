import { LazyAdminScreen } from '@/components/app/LazyAdminScreen';

export default function PublicationRoute() {
  return <LazyAdminScreen name="PublicationScreen" />;
}
