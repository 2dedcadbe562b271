import { CALL_SAMPLE_RATE } from '@companion/contracts/calls';
import type { Microphone } from '../../src/ports/microphone';
import type { SimulatedDevice } from '../simulated-device';

const FRAME_INTERVAL_MS = 100;
const FRAME_SAMPLE_COUNT = (CALL_SAMPLE_RATE * FRAME_INTERVAL_MS) / 1000;
const LOOP_SAMPLE_COUNT = 20 * CALL_SAMPLE_RATE;
const SPEECH_OFFSET = 2 * CALL_SAMPLE_RATE;

async function createTone(): Promise<Int16Array> {
  return Int16Array.from({ length: CALL_SAMPLE_RATE }, (_, index) => 4000 * Math.sin(index / 10));
}

/** Hears the result of `loadSpeech` two seconds after it starts, and then every 20 seconds. */
export function createFakeMicrophone(device: SimulatedDevice, loadSpeech = createTone): Microphone {
  return {
    requestPermission: async () => device.getState().isMicrophoneAllowed,

    async startCapture(listener, signal) {
      const loop = new Int16Array(LOOP_SAMPLE_COUNT);
      loop.set(await loadSpeech(), SPEECH_OFFSET);
      let offset = 0;

      function emitFrame(): void {
        const { microphoneInput } = device.getState();
        if (microphoneInput === 'phone_call') return listener.onInterruption();
        const frame = loop.slice(offset, offset + FRAME_SAMPLE_COUNT);
        offset = (offset + FRAME_SAMPLE_COUNT) % LOOP_SAMPLE_COUNT;
        listener.onSamples(microphoneInput === 'question' ? frame : frame.fill(0));
      }

      if (signal.aborted) return;
      const frameTimer = setInterval(emitFrame, FRAME_INTERVAL_MS);
      signal.addEventListener('abort', () => clearInterval(frameTimer));
    },
  };
}
