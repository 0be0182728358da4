import { useAdminSession } from '@/contexts/AdminSessionContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useUpdatePreference } from './use-preference';

export function useSignOut() {
  const { setSession } = useAdminSession();
  const updateUndoOperation = useUpdatePreference(useRuntime().preferences.undoOperation);
  return () => {
    setSession(null);
    updateUndoOperation(() => null);
  };
}
