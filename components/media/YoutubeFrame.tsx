import Constants from 'expo-constants';
import { useState } from 'react';
import YoutubeIframe from 'react-native-youtube-iframe';
import { useAppStateChange } from '@/hooks/app/use-app-state-change';

export interface YoutubeFrameProps {
  /** Must come from `parseYoutubeVideoId`, because the library writes it into HTML unescaped. */
  videoId: string;
  title: string;
  width: number;
  height: number;
  onReady(): void;
  onError(): void;
}

// YouTube refuses a player without a Referer, and asks apps to send their id as one.
const REFERER = `https://${Constants.expoConfig?.android?.package}`.toLowerCase();

// The library's page is fixed at 16:9, and on Android it listens for commands on the wrong target.
// Delete this once react-native-youtube-iframe fixes both.
const PAGE_SCRIPT = `
  document.querySelector('.container').style.cssText = 'height: 100vh; padding: 0';
  document.addEventListener('message', ({ data }) => window.dispatchEvent(new MessageEvent('message', { data })));
  true;`;

export function YoutubeFrame({ videoId, title, ...props }: YoutubeFrameProps) {
  const [isInBackground, setIsInBackground] = useState(false);
  const [shouldAutoplay, setShouldAutoplay] = useState(true);
  useAppStateChange((status) => {
    setIsInBackground(status === 'background');
    // Unlocking the phone must not restart the video aloud.
    if (status === 'background') setShouldAutoplay(false);
  });
  // YouTube forbids hidden playback, and only unmounting stops the player reliably.
  if (isInBackground) return null;
  return (
    <YoutubeIframe
      {...props}
      videoId={videoId}
      play={shouldAutoplay}
      // Without both of these, the library loads its page from its author's site.
      useLocalHTML
      baseUrlOverride={REFERER}
      initialPlayerParams={{ rel: false }}
      webViewProps={{ accessibilityLabel: title, injectedJavaScript: PAGE_SCRIPT }}
    />
  );
}
