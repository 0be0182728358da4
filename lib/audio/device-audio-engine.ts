import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import type { AudioSource } from '@/domain/links';
import type { AudioEngine } from './audio-engine';

/** expo-audio 55 has no error field. Delete this once `AudioStatus` has one. */
function isFailureStatus(status: AudioStatus, previousStatus: AudioStatus | undefined): boolean {
  if (Platform.OS === 'web') return !status.isLoaded;
  if (Platform.OS === 'ios') return status.playbackState === 'failed';
  // ExoPlayer returns to its idle state only after an error.
  return status.playbackState === 'idle' && (previousStatus?.playbackState ?? 'idle') !== 'idle';
}

/** expo-asset caches a download by URL for good, even an error page. A new key bypasses that. */
let downloadCacheKey = Date.now();

function createPlayer({ provider, url }: AudioSource) {
  if (Platform.OS === 'web') return createAudioPlayer(url);
  // iOS can refuse to stream an address that has no file extension.
  if (Platform.OS === 'ios' && provider === 'drive') {
    return createAudioPlayer(`${url}&cache=${downloadCacheKey}`, { downloadFirst: true });
  }
  // Phones block cleartext HTTP.
  return createAudioPlayer(url.replace(/^http:/, 'https:'));
}

export const deviceAudioEngine: AudioEngine = {
  openSource(source, metadata) {
    let hasFailed = false;
    let selectedRate = 1;
    let previousStatus: AudioStatus | undefined;
    const recordFailure = () => {
      hasFailed = true;
    };

    // Lock-screen controls require the `doNotMix` interruption mode.
    setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    }).catch(recordFailure);
    const player = createPlayer(source);
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (isFailureStatus(status, previousStatus)) recordFailure();
      previousStatus = status;
      // iOS resets the rate on each repeat, and ignores one that is set while buffering.
      if (status.playing && status.playbackRate !== selectedRate)
        player.setPlaybackRate(selectedRate, 'high');
    });
    player.setActiveForLockScreen(true, metadata, {
      showSeekBackward: true,
      showSeekForward: true,
    });

    return {
      readStatus: () => ({
        position: player.currentTime || 0,
        duration: Math.max(0, player.duration || 0),
        // Android reports a buffering player as paused.
        isPaused: player.paused && !player.isBuffering,
        hasFailed,
      }),
      play: () => player.play(),
      pause: () => player.pause(),
      // Without tolerances of 0, iOS may land far from `position`.
      seekTo: (position) => player.seekTo(position, 0, 0).catch(recordFailure),
      setOptions({ isLooping, playbackRate }) {
        selectedRate = playbackRate;
        player.loop = isLooping;
        player.shouldCorrectPitch = true;
        player.setPlaybackRate(playbackRate, 'high');
      },
      release() {
        if (!player.isLoaded) downloadCacheKey = Date.now();
        subscription.remove();
        player.pause();
        player.clearLockScreenControls();
        // `remove` only unregisters the player; `release` frees the native object.
        player.remove();
        player.release();
      },
    };
  },
};
