import type { SpeechModel } from '../../src/models/speech-model';
import { encodeWav } from '../../src/models/wav';

const SAMPLE_RATE = 8000;
const CHARACTERS_PER_SECOND = 40;

/** Returns silence whose duration is proportional to the length of the text. */
export function createFakeSpeechModel(): SpeechModel {
  return {
    cacheKey: 'fake',
    synthesizeSpeech({ text }) {
      const samples = new Int16Array((text.length * SAMPLE_RATE) / CHARACTERS_PER_SECOND);
      return Promise.resolve(encodeWav(samples, SAMPLE_RATE));
    },
  };
}
