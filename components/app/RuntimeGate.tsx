import { NotoSerif_400Regular } from '@expo-google-fonts/noto-serif/400Regular';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { ICON_FONTS } from '@/components/ui/Icon';
import { RuntimeContext } from '@/contexts/RuntimeContext';
import '@/lib/i18n/i18n';
import type { AppServices } from '@/services/app-services';
import { type Runtime, startRuntime } from '@/services/runtime';
import { SERIF_FONT_NAME } from '@/theme/tokens';
import { CrashScreen } from './CrashScreen';

type Startup = { status: 'starting' | 'failed' } | { status: 'ready'; runtime: Runtime };

async function startApp(services: AppServices): Promise<Startup> {
  // A font that fails to load leaves the system font in its place.
  const [runtimeResult] = await Promise.allSettled([
    startRuntime(services),
    loadFonts({ [SERIF_FONT_NAME]: NotoSerif_400Regular, ...ICON_FONTS }),
  ]);
  if (runtimeResult.status === 'fulfilled')
    return { status: 'ready', runtime: runtimeResult.value };
  console.error('startRuntime failed:', runtimeResult.reason);
  return { status: 'failed' };
}

/** Holds the splash screen until the device's data is open. */
export function RuntimeGate({ services, children }: PropsWithChildren<{ services: AppServices }>) {
  const [startup, setStartup] = useState<Startup>({ status: 'starting' });

  useEffect(() => {
    if (startup.status === 'starting') startApp(services).then(setStartup);
    else hideSplashScreen();
  }, [services, startup.status]);

  // Android can recreate the activity while the process lives on, which would orphan its audio.
  useEffect(
    () => (startup.status === 'ready' ? startup.runtime.media.closeTrack : undefined),
    [startup]
  );

  if (startup.status === 'ready')
    return <RuntimeContext value={startup.runtime}>{children}</RuntimeContext>;
  if (startup.status === 'failed')
    return <CrashScreen retry={() => setStartup({ status: 'starting' })} />;
  return null;
}
