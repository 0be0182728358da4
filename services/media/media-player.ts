import type { AudioEngine } from '@/lib/audio/audio-engine';
import { createObservable, type Observable } from '@/lib/observable';
import { type AudioState, type AudioTrack, createAudioPlayer } from './audio-player';

export interface Video {
  hymnId: string;
  title: string;
  videoId: string;
  placement: 'embedded' | 'mini';
}

/** The app's one audio track and one video. Starting either stops the other. */
export function createMediaPlayer(engine: AudioEngine) {
  const { state, ...audioControls } = createAudioPlayer(engine);
  const video = createObservable<Video | null>(null);
  const audioState: Observable<AudioState> = state;
  const videoState: Observable<Video | null> = video;
  return {
    ...audioControls,
    audioState,
    videoState,
    playTrack(track: AudioTrack) {
      video.setValue(null);
      audioControls.playTrack(track);
    },
    openVideo(openedVideo: Video) {
      audioControls.pauseTrack();
      video.setValue(openedVideo);
    },
    closeVideo: () => video.setValue(null),
  };
}
