import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { useState } from 'react';

export interface LeavePrompt {
  cancel(): void;
  confirm(): void;
}

/** Holds back leaving the screen while `hasUnsavedWork`, and returns the open question, if any. */
export function useLeavePrompt(
  hasUnsavedWork: boolean,
  discardWork?: () => Promise<unknown>
): LeavePrompt | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedWork, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  return {
    cancel: () => setBlockedAction(null),
    async confirm() {
      await discardWork?.();
      navigation.dispatch(blockedAction);
    },
  };
}
