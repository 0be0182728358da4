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
const REFERER = `https://${Constants.expoConfig?.android?.package}`;

export function YoutubeFrame({ videoId, title, ...props }: YoutubeFrameProps) {
  const [isInBackground, setIsInBackground] = useState(false);
  useAppStateChange((status) => setIsInBackground(status === 'background'));
  // YouTube forbids hidden playback, and `play={false}` has no effect on Android.
  if (isInBackground) return null;
  return (
    <YoutubeIframe
      {...props}
      videoId={videoId}
      play
      // Without both of these, the library loads its page from its author's site.
      useLocalHTML
      baseUrlOverride={REFERER}
      initialPlayerParams={{ rel: false }}
      webViewProps={{ accessibilityLabel: title }}
    />
  );
}
