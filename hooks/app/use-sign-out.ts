import { useAdminSession } from '@/contexts/AdminSessionContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { usePreference } from './use-preference';

export function useSignOut() {
  const { setSession } = useAdminSession();
  const [, updateUndoOperation] = usePreference(useRuntime().preferences.undoOperation);
  return () => {
    setSession(null);
    updateUndoOperation(() => null);
  };
}
