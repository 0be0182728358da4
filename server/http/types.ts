import type { Admin } from '@/server/auth/admins';

/** The Hono environment of routes behind the admin guard. */
export interface AdminEnv {
  Variables: { admin: Admin };
}
