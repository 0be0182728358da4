import { LazyAdminScreen } from '@/components/app/LazyAdminScreen';

export default function ExportRoute() {
  return <LazyAdminScreen name="ExportScreen" />;
}
