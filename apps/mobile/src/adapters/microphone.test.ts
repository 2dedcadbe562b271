import { AudioStudioModule } from '@siteed/audio-studio';
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { createSilentWav } from '../../dev/fakes/silent-wav';
import { createMicrophone } from './microphone';

jest.mock('@siteed/audio-studio', () => ({ AudioStudioModule: {} }));

const emitter = new EventEmitter();
let isFirstChunk: boolean;

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: false });
  emitter.removeAllListeners();
  isFirstChunk = true;
  Object.assign(AudioStudioModule, {
    requestPermissionsAsync: jest.fn(),
    startRecording: jest.fn().mockResolvedValue({}),
    stopRecording: jest.fn().mockResolvedValue({}),
    pauseRecording: () =>
      emitter.emit('onRecordingInterrupted', { reason: 'userPaused', isPaused: true }),
    resumeRecording: jest.fn(),
    addListener(name, listener) {
      emitter.on(name, listener);
      return { remove: () => emitter.off(name, listener) };
    },
  });
});

afterEach(() => jest.useRealTimers());

/** Emits base64 PCM. Android's first chunk starts with a WAV header. */
function emitSamples(...samples: number[]) {
  const header = Platform.OS === 'android' && isFirstChunk ? createSilentWav(0) : new Uint8Array();
  isFirstChunk = false;
  const bytes = Buffer.concat([header, new Uint8Array(Int16Array.from(samples).buffer)]);
  emitter.emit('AudioData', { encoded: bytes.toString('base64') });
}

async function startCapture(abortController = new AbortController()) {
  const listener = { onSamples: jest.fn(), onInterruption: jest.fn() };
  await createMicrophone().startCapture(listener, abortController.signal);
  return { ...listener, abortController };
}

it.each([true, false])('reports a permission with granted = %s', async (granted) => {
  AudioStudioModule.requestPermissionsAsync.mockResolvedValue({ granted });

  expect(await createMicrophone().requestPermission()).toBe(granted);
});

it('records 16 kHz mono PCM without writing a file', async () => {
  await startCapture();

  expect(AudioStudioModule.startRecording.mock.lastCall[0]).toMatchObject({
    sampleRate: 16_000,
    channels: 1,
    encoding: 'pcm_16bit',
    output: { primary: { enabled: false } },
  });
});

it('delivers exactly the recorded samples', async () => {
  const { onSamples } = await startCapture();

  emitSamples(0, -32_768);
  emitSamples(32_767, -1);

  expect(onSamples.mock.calls).toEqual([[Int16Array.of(0, -32_768)], [Int16Array.of(32_767, -1)]]);
});

it.each([
  ['audioFocusLoss', true, 1],
  ['deviceDisconnected', true, 1],
  ['deviceChanged', false, 0],
])('on %s with isPaused = %s reports %i interruptions', async (reason, isPaused, expectedCount) => {
  const { onInterruption } = await startCapture();

  emitter.emit('onRecordingInterrupted', { reason, isPaused });

  expect(onInterruption).toHaveBeenCalledTimes(expectedCount);
});

it('restarts on iOS an audio engine that a headset has stopped', async () => {
  const { onInterruption } = await startCapture();

  jest.advanceTimersByTime(2000);
  emitSamples(1);
  jest.advanceTimersByTime(1000);

  expect(AudioStudioModule.resumeRecording).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  expect(onInterruption).not.toHaveBeenCalled();
});

it('reports an interruption after three seconds without audio', async () => {
  const { onInterruption } = await startCapture();

  jest.advanceTimersByTime(3000);

  expect(onInterruption).toHaveBeenCalledTimes(1);
});

it('stops the recorder and delivers nothing after an abort', async () => {
  const { onSamples, abortController } = await startCapture();

  abortController.abort();
  emitSamples(1);

  expect(AudioStudioModule.stopRecording).toHaveBeenCalledTimes(1);
  expect(onSamples).not.toHaveBeenCalled();
});

it('stops a recorder that was still starting at the abort', async () => {
  const abortController = new AbortController();
  const capture = startCapture(abortController);

  abortController.abort();
  await capture;

  expect(AudioStudioModule.stopRecording).toHaveBeenCalledTimes(1);
});

it('rejects when the recorder cannot start', async () => {
  AudioStudioModule.startRecording.mockRejectedValue(new Error('Failed to obtain audio focus'));

  await expect(startCapture()).rejects.toThrow('audio focus');
});
