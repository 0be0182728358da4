import { parseAudioLink } from '@/domain/links';
import type { AudioEngine, AudioHandle } from '@/lib/audio/audio-engine';
import { createObservable } from '@/lib/observable';

const POLL_INTERVAL_MS = 250;
const BUFFERING_THRESHOLD_MS = 750;
const STALL_TIMEOUT_MS = 12_000;
const SLOW_PLAYBACK_RATE = 0.75;
const END_TOLERANCE_SECONDS = 0.25;

export interface AudioTrack {
  hymnId: string;
  title: string;
  /** Such as "SB 12". */
  reference: string;
  link: string;
}

export interface AudioOptions {
  isLooping: boolean;
  isSlow: boolean;
}

export interface AudioState extends AudioOptions {
  track: AudioTrack | null;
  status: 'paused' | 'buffering' | 'playing' | 'failed';
  /** Seconds. */
  position: number;
  /** Seconds, or 0 until the track has loaded. */
  duration: number;
}

export const UNLOADED_AUDIO = { track: null, status: 'paused', position: 0, duration: 0 } as const;

export function isSameTrack(left: AudioTrack | null, right: AudioTrack): boolean {
  return left?.hymnId === right.hymnId && left.link === right.link;
}

/** Platforms report buffering and errors differently, so both are read off the position's progress. */
export function createAudioPlayer(engine: AudioEngine) {
  const state = createObservable<AudioState>({
    ...UNLOADED_AUDIO,
    isLooping: false,
    isSlow: false,
  });
  let handle: AudioHandle | undefined;
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let stalledMs = 0;

  function updateState(changes: Partial<AudioState>) {
    state.setValue({ ...state.getSnapshot(), ...changes });
  }

  function releaseHandle(finalState: Partial<AudioState>) {
    clearInterval(pollTimer);
    handle?.release();
    handle = undefined;
    updateState(finalState);
  }

  function pollHandle(polledHandle: AudioHandle) {
    const previous = state.getSnapshot();
    const { position, duration, isPaused, hasFailed } = polledHandle.readStatus();
    const hasAdvanced = position !== previous.position;
    const hasJustLoaded = previous.duration === 0 && duration > 0;
    if (previous.status === 'paused' && !hasAdvanced && !hasJustLoaded) return;

    stalledMs = hasAdvanced ? 0 : stalledMs + POLL_INTERVAL_MS;
    if (hasFailed || stalledMs >= STALL_TIMEOUT_MS) return releaseHandle({ status: 'failed' });

    let { status } = previous;
    // A source that is downloaded first drops the `play` call that preceded it.
    if (hasJustLoaded && status === 'buffering') polledHandle.play();
    else if (isPaused && duration > 0) status = 'paused';
    else if (hasAdvanced) status = 'playing';
    else if (stalledMs >= BUFFERING_THRESHOLD_MS) status = 'buffering';
    updateState({ status, position, duration });
  }

  function setOptions(changes: Partial<AudioOptions>) {
    updateState(changes);
    const { isLooping, isSlow } = state.getSnapshot();
    handle?.setOptions({ isLooping, playbackRate: isSlow ? SLOW_PLAYBACK_RATE : 1 });
  }

  function openTrack(track: AudioTrack) {
    releaseHandle({ ...UNLOADED_AUDIO, track });
    const source = parseAudioLink(track.link);
    if (!source) return;
    const openedHandle = engine.openSource(source, { title: track.title, artist: track.reference });
    handle = openedHandle;
    pollTimer = setInterval(() => pollHandle(openedHandle), POLL_INTERVAL_MS);
    setOptions({});
  }

  function seekTo(position: number) {
    handle?.seekTo(position);
    updateState({ position });
  }

  /** Resumes `track` if it is the loaded one, and otherwise loads it. */
  function playTrack(track: AudioTrack) {
    const { track: loadedTrack, position, duration } = state.getSnapshot();
    if (!handle || !isSameTrack(loadedTrack, track)) openTrack(track);
    else if (duration > 0 && position >= duration - END_TOLERANCE_SECONDS) seekTo(0);
    stalledMs = 0;
    handle?.play();
    updateState({ status: handle ? 'buffering' : 'failed' });
  }

  function pauseTrack() {
    if (!handle) return;
    handle.pause();
    updateState({ status: 'paused' });
  }

  const closeTrack = () => releaseHandle(UNLOADED_AUDIO);
  return { state, playTrack, pauseTrack, closeTrack, seekTo, setOptions };
}
