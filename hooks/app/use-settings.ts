import { useRuntime } from '@/contexts/RuntimeContext';
import type { Settings } from '@/services/preferences/schemas';
import { usePreference } from './use-preference';

export function useSettings() {
  const [settings, updateValue] = usePreference(useRuntime().preferences.settings);
  const updateSettings = (changes: Partial<Settings>) =>
    updateValue((current) => ({ ...current, ...changes }));
  return { settings, updateSettings };
}
