import { SIGN_IN_APP_RETURN_URL } from '@/domain/auth-api';

/** On Android the router also receives the sign-in redirect, which is not a screen. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!path.startsWith(SIGN_IN_APP_RETURN_URL)) return path;
  return initial ? '/' : null;
}
