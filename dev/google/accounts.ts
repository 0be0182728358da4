/** The accounts in the stand-in's picker. Only `admin` is put on the allow list. */
export const ACCOUNTS = {
  admin: { sub: 'stand-in-admin', email: 'admin@example.org' },
  visitor: { sub: 'stand-in-visitor', email: 'visitor@example.org' },
};
