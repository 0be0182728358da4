import { jwtDecode } from 'jwt-decode';
import { createContext, type PropsWithChildren, useEffect, useState } from 'react';
import type { AdminSession } from '@/domain/auth-api';
import { useRequiredContext } from './use-required-context';

const EXPIRY_WARNING_MS = 5 * 60_000;

interface SessionState {
  /** Held in memory only. It outlives its token, so that open forms stay mounted. */
  session: AdminSession | null;
  tokenStatus: 'valid' | 'expiring' | 'expired';
}

interface AdminSessionValue extends SessionState {
  setSession(session: AdminSession | null): void;
  markTokenExpired(): void;
}

const AdminSessionContext = createContext<AdminSessionValue | null>(null);
AdminSessionContext.displayName = 'AdminSessionContext';

/** Uses `exp - iat` rather than `exp` alone, because the device's clock may be wrong. */
function getTokenLifetimeMs(token: string): number {
  const { exp = 0, iat = Date.now() / 1000 } = jwtDecode(token);
  return (exp - iat) * 1000;
}

export function AdminSessionProvider({ children }: PropsWithChildren) {
  const [state, setState] = useState<SessionState>({ session: null, tokenStatus: 'valid' });
  const { session } = state;

  useEffect(() => {
    if (!session) return;
    const lifetimeMs = getTokenLifetimeMs(session.token);
    const warningTimer = setTimeout(
      () => setState({ session, tokenStatus: 'expiring' }),
      lifetimeMs - EXPIRY_WARNING_MS
    );
    const expiryTimer = setTimeout(() => setState({ session, tokenStatus: 'expired' }), lifetimeMs);
    return () => {
      clearTimeout(warningTimer);
      clearTimeout(expiryTimer);
    };
  }, [session]);

  const value: AdminSessionValue = {
    ...state,
    setSession: (nextSession) => setState({ session: nextSession, tokenStatus: 'valid' }),
    markTokenExpired: () => setState((current) => ({ ...current, tokenStatus: 'expired' })),
  };
  return <AdminSessionContext value={value}>{children}</AdminSessionContext>;
}

export function useAdminSession(): AdminSessionValue {
  return useRequiredContext(AdminSessionContext);
}
