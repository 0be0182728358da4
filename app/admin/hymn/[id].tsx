import { LazyAdminScreen } from '@/components/app/LazyAdminScreen';

export default function HymnEditorRoute() {
  return <LazyAdminScreen name="HymnEditorScreen" />;
}
