import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { CALL_SAMPLE_RATE } from '@companion/contracts/calls';
import wavefile from 'wavefile';
import { concatenateSamples } from '../../src/features/calls/utterance-detector';

export function decodeWav(wav: Uint8Array): Int16Array {
  return Int16Array.from(new wavefile.WaveFile(wav).getSamples());
}

/** One short question, synthesized with eSpeak NG and resampled to 16 kHz with SoX. */
export function readSpeech(language: 'en' | 'fr' | 'ur' = 'en'): Int16Array {
  return decodeWav(
    readFileSync(new URL(`speech-fixtures/question-${language}.wav`, import.meta.url)),
  );
}

export function createSilence(durationMs: number): Int16Array {
  return new Int16Array((durationMs * CALL_SAMPLE_RATE) / 1000);
}

/** `speech` with a lead-in, and a pause after it that is long enough to end an utterance. */
export function createUtterance(speech = readSpeech()): Int16Array {
  return concatenateSamples([createSilence(500), speech, createSilence(1200)]);
}

/** Adds the same white noise on every run, `snrDecibels` below the level of the English fixture. */
export function addNoise(samples: Int16Array, snrDecibels: number): Int16Array {
  const computeRms = (values: Int16Array): number =>
    Math.sqrt(values.reduce((total, value) => total + value ** 2, 0) / values.length);
  const bytes = createHash('shake256', { outputLength: samples.byteLength })
    .update('seed')
    .digest();
  const noise = new Int16Array(new Uint8Array(bytes).buffer);
  const gain = computeRms(readSpeech()) / computeRms(noise) / 10 ** (snrDecibels / 20);
  return samples.map((sample, index) => sample + gain * (noise[index] ?? 0));
}
