import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import type { AudioEngine } from './audio-engine';

/** expo-audio 55 has no error field. Delete this once `AudioStatus` has one. */
function isFailureStatus(status: AudioStatus, previousStatus: AudioStatus | undefined): boolean {
  if (Platform.OS === 'web') return !status.isLoaded;
  if (Platform.OS === 'ios') return status.playbackState === 'failed';
  // ExoPlayer returns to its idle state only after an error.
  return status.playbackState === 'idle' && (previousStatus?.playbackState ?? 'idle') !== 'idle';
}

/** Phones block cleartext HTTP. Browsers upgrade it themselves where they must. */
function getPlayableUrl(url: string): string {
  return Platform.OS === 'web' ? url : url.replace(/^http:/, 'https:');
}

export const deviceAudioEngine: AudioEngine = {
  openSource(source, metadata) {
    let hasFailed = false;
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
    const player = createAudioPlayer(getPlayableUrl(source.url), {
      // iOS can refuse to stream an address that has no file extension.
      downloadFirst: Platform.OS === 'ios' && source.provider === 'drive',
    });
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (isFailureStatus(status, previousStatus)) recordFailure();
      previousStatus = status;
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
      seekTo: (position) => player.seekTo(position).catch(recordFailure),
      setOptions({ isLooping, playbackRate }) {
        player.loop = isLooping;
        player.shouldCorrectPitch = true;
        player.setPlaybackRate(playbackRate, 'high');
      },
      release() {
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
