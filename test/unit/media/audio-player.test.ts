import { jest } from '@jest/globals';
import { createAudioPlayer } from '@/services/media/audio-player';

const TRACK = {
  hymnId: 'sb-1',
  title: 'Title',
  reference: 'SB 1',
  link: 'https://example.org/a.mp3',
};

let player;
let handles;

function createFakeHandle() {
  const reading = { position: 0, duration: 0, isPaused: true, hasFailed: false };
  return {
    reading,
    readStatus: () => ({ ...reading }),
    play: () => Object.assign(reading, { isPaused: false }),
    pause: () => Object.assign(reading, { isPaused: true }),
    seekTo: (position) => Object.assign(reading, { position }),
    setOptions: jest.fn(),
    release: jest.fn(),
  };
}

function reportReading(changes) {
  Object.assign(handles.at(-1).reading, changes);
  jest.advanceTimersByTime(250);
}

const getStatus = () => player.state.getSnapshot().status;

beforeEach(() => {
  jest.useFakeTimers();
  handles = [];
  player = createAudioPlayer({
    openSource() {
      handles.push(createFakeHandle());
      return handles.at(-1);
    },
  });
  player.playTrack(TRACK);
});

afterEach(() => jest.useRealTimers());

test('a load that hangs fails within 15 seconds', () => {
  jest.advanceTimersByTime(15_000);
  expect(getStatus()).toBe('failed');
});

test('a retry after a failure loads the source again', () => {
  reportReading({ hasFailed: true });
  player.playTrack(TRACK);
  expect(handles).toHaveLength(2);
});

test('a source that loads paused is started', () => {
  reportReading({ duration: 90, isPaused: true });
  expect(handles[0].reading.isPaused).toBe(false);
});

test('a source that was paused while loading stays paused', () => {
  player.pauseTrack();
  reportReading({ duration: 90 });
  expect(handles[0].reading.isPaused).toBe(true);
});

describe('while playing at 0:42', () => {
  beforeEach(() => {
    reportReading({ duration: 90 });
    reportReading({ position: 42 });
  });

  test('a long pause resumes at 0:42', () => {
    player.pauseTrack();
    jest.advanceTimersByTime(600_000);
    player.playTrack(TRACK);
    expect(handles.at(-1).reading).toMatchObject({ position: 42, isPaused: false });
  });

  test('a stalled position shows as buffering', () => {
    jest.advanceTimersByTime(1_000);
    expect(getStatus()).toBe('buffering');
  });

  test('a pause from the lock screen shows as paused', () => {
    reportReading({ isPaused: true });
    expect(getStatus()).toBe('paused');
  });

  test('playing after the end starts from the beginning', () => {
    reportReading({ position: 90, isPaused: true });
    player.playTrack(TRACK);
    expect(handles[0].reading.position).toBe(0);
  });

  test('another track releases this one', () => {
    player.playTrack({ ...TRACK, hymnId: 'sb-2' });
    expect(handles[0].release).toHaveBeenCalledTimes(1);
  });

  test('repeat and slow speed carry over to the next track', () => {
    player.setOptions({ isLooping: true, isSlow: true });
    player.playTrack({ ...TRACK, hymnId: 'sb-2' });
    expect(handles[1].setOptions).toHaveBeenCalledWith({ isLooping: true, playbackRate: 0.75 });
  });

  test('closing stops the polling', () => {
    player.closeTrack();
    expect(jest.getTimerCount()).toBe(0);
  });
});
