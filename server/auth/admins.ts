import type { Queryable } from '@/server/database/pool';
import type { GoogleAccount } from './google';

export interface Admin {
  id: string;
  email: string;
}

export interface AdminListing {
  email: string;
  isBound: boolean;
  unconfirmedSignIns: { googleSub: string; attemptedAt: string }[];
}

/** Returns false if `email` is already listed. Addresses are stored and passed in lower case. */
export async function addAdmin(database: Queryable, email: string): Promise<boolean> {
  const { rowCount } = await database.query(
    'INSERT INTO admins (email) VALUES ($1) ON CONFLICT DO NOTHING',
    [email]
  );
  return rowCount === 1;
}

/** Returns false if `email` is not listed. */
export async function removeAdmin(database: Queryable, email: string): Promise<boolean> {
  const { rowCount } = await database.query('DELETE FROM admins WHERE email = $1', [email]);
  return rowCount === 1;
}

/** Binds `email` to a Google account. Returns false unless that account has tried to sign in. */
export async function confirmAdmin(database: Queryable, email: string, googleSub: string) {
  const { rowCount } = await database.query(
    `UPDATE admins SET google_sub = $2
     WHERE email = $1 AND google_sub IS NULL
       AND id IN (SELECT admin_id FROM unconfirmed_sign_ins WHERE google_sub = $2)`,
    [email, googleSub]
  );
  return rowCount === 1;
}

export async function listAdmins(database: Queryable): Promise<AdminListing[]> {
  const { rows } = await database.query<AdminListing>(
    `SELECT email, google_sub IS NOT NULL AS "isBound",
       ARRAY(
         SELECT json_build_object('googleSub', google_sub, 'attemptedAt', attempted_at)
         FROM unconfirmed_sign_ins WHERE admin_id = admins.id ORDER BY attempted_at
       ) AS "unconfirmedSignIns"
     FROM admins ORDER BY email`
  );
  return rows;
}

export async function findAdmin(database: Queryable, id: string): Promise<Admin | null> {
  const { rows } = await database.query<Admin>('SELECT id, email FROM admins WHERE id = $1', [id]);
  return rows[0] ?? null;
}

/**
 * Returns the admin that `account` is bound to, or null. A listed address that is not yet bound
 * binds now if Google is authoritative for it; otherwise the attempt is recorded for the operator.
 */
export async function resolveAdmin(
  database: Queryable,
  account: GoogleAccount
): Promise<Admin | null> {
  const bindStatement = `
    UPDATE admins SET google_sub = $2
    WHERE email = $1 AND google_sub IS NULL
      AND NOT EXISTS (SELECT FROM admins WHERE google_sub = $2)`;
  const recordStatement = `
    INSERT INTO unconfirmed_sign_ins (admin_id, google_sub)
    SELECT id, $2 FROM admins WHERE email = $1 AND google_sub IS NULL
    ON CONFLICT (admin_id, google_sub) DO UPDATE SET attempted_at = now()`;
  const statement = account.isEmailAuthoritative ? bindStatement : recordStatement;
  await database.query(statement, [account.email, account.sub]);

  const { rows } = await database.query<Admin>(
    'SELECT id, email FROM admins WHERE google_sub = $1',
    [account.sub]
  );
  return rows[0] ?? null;
}
