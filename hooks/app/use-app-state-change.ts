import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

export function useAppStateChange(handleChange: (status: AppStateStatus) => void): void {
  const onChange = useEffectEvent(handleChange);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => onChange(status));
    return () => subscription.remove();
  }, []);
}
