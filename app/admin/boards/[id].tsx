import { LazyAdminScreen } from '@/components/app/LazyAdminScreen';

export default function BoardEditorRoute() {
  return <LazyAdminScreen name="BoardEditorScreen" />;
}
