import * as ExpoAudio from 'expo-audio';
import { createTrackPlayer } from './track-player';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
  preload: jest.fn(async () => {}),
  clearPreloadedSource: jest.fn(async () => {}),
}));

const listener = { onProgress: jest.fn(), onTrackEnd: jest.fn(), onError: jest.fn() };
const nativePlayer = {
  play: jest.fn(),
  pause: jest.fn(),
  replace: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
  setPlaybackRate: jest.fn(),
  setActiveForLockScreen: jest.fn(),
  updateLockScreenMetadata: jest.fn(),
  clearLockScreenControls: jest.fn(),
  addListener: jest.fn(() => ({ remove() {} })),
};
let session;

beforeEach(() => {
  jest.clearAllMocks();
  ExpoAudio.createAudioPlayer.mockReturnValue(nativePlayer);
  session = createTrackPlayer().openSession(listener);
});

function playTrack(number) {
  session.playTrack({
    uri: `file:///${number}.mp3`,
    nextUri: `file:///${number + 1}.mp3`,
    title: `Verse ${number}`,
    artist: 'Reciter',
  });
  return new Promise((resolve) => setTimeout(resolve));
}

function emitStatus(status) {
  nativePlayer.addListener.mock.lastCall[1]({
    isLoaded: true,
    currentTime: 1,
    duration: 5,
    playbackRate: 1,
    ...status,
  });
}

it('keeps the audio session in the background and between tracks', () => {
  expect(ExpoAudio.setAudioModeAsync.mock.lastCall[0]).toMatchObject({
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  expect(ExpoAudio.createAudioPlayer.mock.lastCall[1].keepAudioSessionActive).toBe(true);
});

it('activates the lock screen once and then updates its title', async () => {
  await playTrack(1);
  await playTrack(2);

  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  expect(nativePlayer.updateLockScreenMetadata.mock.lastCall[0].title).toBe('Verse 2');
});

it('frees each preloaded source after its track', async () => {
  await playTrack(1);
  await playTrack(2);

  expect(ExpoAudio.preload).toHaveBeenLastCalledWith({ uri: 'file:///3.mp3' });
  expect(ExpoAudio.clearPreloadedSource.mock.calls).toEqual([[{ uri: 'file:///1.mp3' }]]);
});

it.each([
  [{ playing: true }, 'playing'],
  [{ playing: false }, 'paused'],
  [{ playing: false, currentTime: 5 }, 'playing'],
  [{ playing: false, isBuffering: true }, 'loading'],
  [{ playing: false, isLoaded: false }, 'loading'],
])('reports %j as %s', (status, expectedStatus) => {
  emitStatus(status);

  expect(listener.onProgress.mock.lastCall[0]).toBe(expectedStatus);
});

it('restores the rate after an interruption', async () => {
  session.setRate(0.75);
  await playTrack(1);
  nativePlayer.setPlaybackRate.mockClear();

  emitStatus({ playing: true, playbackRate: 1 });

  expect(nativePlayer.setPlaybackRate).toHaveBeenCalledWith(0.75);
});

it('reports an audio session that cannot be activated', async () => {
  nativePlayer.play.mockImplementationOnce(() => {
    throw new Error('session activation failed');
  });

  await playTrack(1);

  expect(listener.onError).toHaveBeenCalledTimes(1);
});

it('plays nothing when it is closed before the mode is set', async () => {
  const playback = playTrack(1);
  session.close();
  await playback;

  expect(nativePlayer.play).not.toHaveBeenCalled();
});
