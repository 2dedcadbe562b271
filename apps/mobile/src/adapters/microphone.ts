import { CALL_SAMPLE_RATE } from '@companion/contracts/calls';
import {
  AudioStudioModule,
  type RecordingConfig,
  type RecordingInterruptionEvent,
} from '@siteed/audio-studio';
import { Platform } from 'react-native';
import type { Microphone } from '../ports/microphone';

interface Subscription {
  remove(): void;
}

/** The package exports its native module without a type. */
interface NativeRecorder {
  requestPermissionsAsync(): Promise<{ granted: boolean }>;
  startRecording(config: RecordingConfig): Promise<unknown>;
  stopRecording(): Promise<unknown>;
  /** These two are synchronous on iOS only. */
  pauseRecording(): void;
  resumeRecording(): void;
  addListener(name: 'AudioData', listener: (event: { encoded: string }) => void): Subscription;
  addListener(
    name: 'onRecordingInterrupted',
    listener: (event: RecordingInterruptionEvent) => void,
  ): Subscription;
}

const recorder = AudioStudioModule as NativeRecorder;

const WAV_HEADER_BYTES = 44;
const STALL_CHECK_INTERVAL_MS = 1000;
const MAX_STALLED_CHECK_COUNT = 3;

const RECORDING_CONFIG: RecordingConfig = {
  sampleRate: CALL_SAMPLE_RATE,
  channels: 1,
  encoding: 'pcm_16bit',
  interval: 100,
  // By default the recorder also writes a WAV file.
  output: { primary: { enabled: false } },
  // This option means recording in the background.
  keepAwake: false,
  autoResumeAfterInterruption: false,
  // Without READ_PHONE_STATE, only this strategy reports an incoming phone call.
  android: { audioFocusStrategy: 'interactive' },
  ios: {
    audioSession: {
      category: 'PlayAndRecord',
      mode: 'Default',
      // Without DefaultToSpeaker this category plays replies through the earpiece.
      categoryOptions: ['DefaultToSpeaker', 'AllowBluetooth'],
    },
  },
};

function decodeSamples(base64: string): Int16Array {
  const binaryText = atob(base64);
  // Android puts a WAV header before the first chunk, even when it writes no file.
  const pcm = binaryText.startsWith('RIFF') ? binaryText.slice(WAV_HEADER_BYTES) : binaryText;
  return new Int16Array(Uint8Array.from(pcm, (character) => character.charCodeAt(0)).buffer);
}

/**
 * iOS stops the audio engine without an event when the input changes, as when a headset connects.
 * Resuming starts it in the new input's format, and keeps the session in which a reply may be playing.
 */
function restartAudioEngine(): void {
  recorder.pauseRecording();
  recorder.resumeRecording();
}

export function createMicrophone(): Microphone {
  return {
    requestPermission: async () => (await recorder.requestPermissionsAsync()).granted,

    async startCapture(listener, signal) {
      await recorder.startRecording(RECORDING_CONFIG);
      let hasReceivedAudio = false;
      let stalledCheckCount = 0;
      const subscriptions = [
        recorder.addListener('AudioData', ({ encoded }) => {
          hasReceivedAudio = true;
          listener.onSamples(decodeSamples(encoded));
        }),
        recorder.addListener('onRecordingInterrupted', ({ isPaused, reason }) => {
          // The library's type omits "userPaused", which `restartAudioEngine` causes.
          if (isPaused && (reason as string) !== 'userPaused') listener.onInterruption();
        }),
      ];
      const stallTimer = setInterval(() => {
        stalledCheckCount = hasReceivedAudio ? 0 : stalledCheckCount + 1;
        hasReceivedAudio = false;
        if (stalledCheckCount === MAX_STALLED_CHECK_COUNT) listener.onInterruption();
        else if (stalledCheckCount === 1 && Platform.OS === 'ios') restartAudioEngine();
      }, STALL_CHECK_INTERVAL_MS);

      function stopCapture(): void {
        clearInterval(stallTimer);
        for (const subscription of subscriptions) subscription.remove();
        // Rejects when the system has already stopped the recorder.
        recorder.stopRecording().catch(console.warn);
      }

      if (signal.aborted) stopCapture();
      else signal.addEventListener('abort', stopCapture);
    },
  };
}
