import type { AudioSource } from '@/domain/links';

/** Times are in seconds. */
export interface AudioReading {
  position: number;
  /** 0 until the source has loaded. */
  duration: number;
  isPaused: boolean;
  hasFailed: boolean;
}

export interface AudioHandle {
  readStatus(): AudioReading;
  play(): void;
  pause(): void;
  seekTo(position: number): void;
  setOptions(options: { isLooping: boolean; playbackRate: number }): void;
  release(): void;
}

export interface AudioEngine {
  /** Starts loading `source`. The lock screen shows `metadata`. */
  openSource(source: AudioSource, metadata: { title: string; artist: string }): AudioHandle;
}
