import { LazyAdminScreen } from '@/components/app/LazyAdminScreen';

export default function CatalogRoute() {
  return <LazyAdminScreen name="CatalogScreen" />;
}
