import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { parseAudioLink } from '@/domain/links';
import { deviceAudioEngine } from '@/lib/audio/device-audio-engine';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
}));

const METADATA = { title: 'The Lantern', artist: 'SB 1' };
const DRIVE_LINK = 'https://drive.google.com/file/d/file-id/view';

function openLink(link = 'https://media.example.org/tune.mp3') {
  const player = {
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls: jest.fn(),
    setPlaybackRate: jest.fn(),
    seekTo: jest.fn(async () => {}),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player);
  const handle = deviceAudioEngine.openSource(parseAudioLink(link), METADATA);
  const [url, { downloadFirst = false } = {}] = jest.mocked(createAudioPlayer).mock.lastCall;
  const [, emitStatus] = player.addListener.mock.lastCall;
  return { handle, player, url, downloadFirst, emitStatus };
}

test('plays the https form of an http link', () => {
  const { url } = openLink('http://media.example.org/tune.mp3');

  expect(url).toBe('https://media.example.org/tune.mp3');
});

test('plays with the ring switch off and in the background', () => {
  openLink();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
});

test('shows the hymn on the lock screen', () => {
  const { player } = openLink();

  expect(player.setActiveForLockScreen).toHaveBeenCalledWith(true, METADATA, expect.anything());
});

test('clears the lock screen and frees the native player on release', () => {
  const { handle, player } = openLink();

  handle.release();

  expect(player.clearLockScreenControls).toHaveBeenCalled();
  expect(player.release).toHaveBeenCalled();
});

test('downloads a Drive file first only on iOS', () => {
  expect(openLink(DRIVE_LINK).downloadFirst).toBe(Platform.OS === 'ios');
});

test('reports no failure while a source loads', () => {
  const { handle, emitStatus } = openLink();

  emitStatus({ playbackState: Platform.select({ ios: 'unknown', android: 'idle' }) });

  expect(handle.readStatus().hasFailed).toBe(false);
});

test('reports a failed load', () => {
  const { handle, emitStatus } = openLink();
  const states = Platform.select({ ios: ['unknown', 'failed'], android: ['buffering', 'idle'] });

  for (const playbackState of states) emitStatus({ playbackState });

  expect(handle.readStatus().hasFailed).toBe(true);
});

test('does not report a buffering player as paused', () => {
  const { handle, player } = openLink();

  Object.assign(player, { paused: true, isBuffering: true });

  expect(handle.readStatus().isPaused).toBe(false);
});

test('seeks with no tolerance', () => {
  const { handle, player } = openLink();

  handle.seekTo(42);

  expect(player.seekTo).toHaveBeenCalledWith(42, 0, 0);
});

test('restores the slower rate after the player resets it', () => {
  const { handle, player, emitStatus } = openLink();
  handle.setOptions({ isLooping: true, playbackRate: 0.75 });
  player.setPlaybackRate.mockClear();

  emitStatus({ playing: true, playbackRate: 1 });

  expect(player.setPlaybackRate).toHaveBeenCalledWith(0.75, 'high');
});
