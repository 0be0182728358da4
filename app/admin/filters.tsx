import { LazyAdminScreen } from '@/components/app/LazyAdminScreen';

export default function FiltersRoute() {
  return <LazyAdminScreen name="FiltersScreen" />;
}
