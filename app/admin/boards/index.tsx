import { LazyAdminScreen } from '@/components/app/LazyAdminScreen';

export default function BoardListRoute() {
  return <LazyAdminScreen name="BoardListScreen" />;
}
