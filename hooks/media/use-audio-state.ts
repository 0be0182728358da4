import { useRuntime } from '@/contexts/RuntimeContext';
import { useObservable } from '@/contexts/use-observable';
import {
  type AudioState,
  type AudioTrack,
  isSameTrack,
  UNLOADED_AUDIO,
} from '@/services/media/audio-player';

/** The player's state as it concerns `track`: unloaded, unless that track is the loaded one. */
export function useAudioState(track: AudioTrack): AudioState {
  const state = useObservable(useRuntime().media.audioState);
  return isSameTrack(state.track, track) ? state : { ...state, ...UNLOADED_AUDIO };
}
