import { LazyAdminScreen } from '@/components/app/LazyAdminScreen';

export default function HistoryRoute() {
  return <LazyAdminScreen name="HistoryScreen" />;
}
