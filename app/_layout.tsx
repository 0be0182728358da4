import { AppNavigator } from '@/components/app/AppNavigator';
import { AppProviders } from '@/components/app/AppProviders';

export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';

/** Puts the tabs beneath any screen that a link opens, so that Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <AppProviders>
      <AppNavigator />
    </AppProviders>
  );
}
