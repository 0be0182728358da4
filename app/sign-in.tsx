import { LazyAdminScreen } from '@/components/app/LazyAdminScreen';

export default function SignInRoute() {
  return <LazyAdminScreen name="SignInScreen" />;
}
