import * as ExpoAudio from 'expo-audio';
import { Platform } from 'react-native';
import { createAudioPlayer } from './audio-player';

const mockFiles = new Map<string, Uint8Array>();
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'clip' }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (directory, name) {
    const uri = `${directory}/${name}`;
    return {
      uri,
      get exists() {
        return mockFiles.has(uri);
      },
      create: () => mockFiles.set(uri, new Uint8Array()),
      write: (bytes) => mockFiles.set(uri, bytes),
      delete: () => mockFiles.delete(uri),
    };
  },
}));

const WAV = Uint8Array.of(1, 2);
const { createAudioPlayer: createNativePlayer, setAudioModeAsync } = jest.mocked(ExpoAudio);
const listener = { onFinish: jest.fn(), onError: jest.fn(), onPlayingChange: jest.fn() };
const nativePlayer = {
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
  addListener: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
  createNativePlayer.mockReturnValue(nativePlayer);
});

function emitStatus(status: Partial<ExpoAudio.AudioStatus>) {
  nativePlayer.addListener.mock.lastCall[1]({ playing: false, didJustFinish: false, ...status });
}

function waitUntilLoaded() {
  return new Promise((resolve) => setTimeout(resolve));
}

async function playClip() {
  const playback = createAudioPlayer().playClip(WAV, listener);
  await waitUntilLoaded();
  return playback;
}

describe('playClip', () => {
  it("plays the clip without deactivating the microphone's audio session", async () => {
    await playClip();

    const [{ uri }, options] = createNativePlayer.mock.lastCall;
    expect(mockFiles.get(uri)).toBe(WAV);
    expect(options).toEqual({ keepAudioSessionActive: true });
  });

  it('takes no audio focus on Android and sets no category on iOS', async () => {
    await playClip();

    const modes = setAudioModeAsync.mock.calls.map(([mode]) => mode.interruptionMode);
    expect(modes).toEqual(Platform.OS === 'android' ? ['mixWithOthers'] : []);
  });

  it.each([
    ['finishes', () => emitStatus({ didJustFinish: true })],
    ['fails', () => emitStatus({ error: 'decode failed' })],
    ['is stopped', (playback) => playback.stop()],
  ])('deletes the file and releases the player when playback %s', async (_name, endPlayback) => {
    endPlayback(await playClip());

    expect(mockFiles.size).toBe(0);
    expect(nativePlayer.release).toHaveBeenCalledTimes(1);
  });

  it('reports the end once when the status repeats', async () => {
    await playClip();

    emitStatus({ didJustFinish: true });
    emitStatus({ didJustFinish: true });

    expect(listener.onFinish).toHaveBeenCalledTimes(1);
  });

  it('creates no player when it is stopped while loading', async () => {
    createAudioPlayer().playClip(WAV, listener).stop();
    await waitUntilLoaded();

    expect(createNativePlayer).not.toHaveBeenCalled();
  });

  it('reports an audio session that cannot be activated', async () => {
    nativePlayer.play.mockImplementationOnce(() => {
      throw new Error('session activation failed');
    });

    await playClip();

    expect(listener.onError).toHaveBeenCalledTimes(1);
  });
});

describe('playFile', () => {
  beforeEach(async () => {
    createAudioPlayer().playFile('file:///page.wav', listener);
    await waitUntilLoaded();
  });

  it("plays in silent mode and pauses other apps' audio", () => {
    expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
  });

  it('reports a pause by the system', () => {
    emitStatus({ playing: true });
    emitStatus({ playing: true });
    emitStatus({ playing: false });

    expect(listener.onPlayingChange.mock.calls).toEqual([[true], [false]]);
  });
});
