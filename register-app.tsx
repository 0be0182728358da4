import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { RuntimeGate } from '@/components/app/RuntimeGate';
import type { AppServices } from '@/services/app-services';

/** Starts the app with the outside services that an entry point supplies. */
export function registerApp(services: AppServices): void {
  preventAutoHideAsync();
  registerRootComponent(() => (
    <RuntimeGate services={services}>
      <ExpoRoot context={require.context('./app')} />
    </RuntimeGate>
  ));
}
