import { CALL_SAMPLE_RATE } from '@companion/contracts/calls';
import { describe, expect, it } from 'vitest';
import { createSilence } from '../../../dev/harness/call-audio';
import { concatenateSamples, createUtteranceDetector } from './utterance-detector';

const createSound = (durationMs: number) => createSilence(durationMs).fill(1);

/** Uses a model that scores every non-zero sample as speech. */
async function detectUtteranceSeconds(...chunks: Int16Array[]) {
  const detector = createUtteranceDetector({ createScorer: () => async (window) => window[0] });
  const utterance = await detector.addSamples(concatenateSamples(chunks));
  return utterance && utterance.length / CALL_SAMPLE_RATE;
}

describe('createUtteranceDetector', () => {
  it('ignores a click', async () => {
    expect(await detectUtteranceSeconds(createSound(50), createSilence(2000))).toBeUndefined();
  });

  it('waits through a pause of 600 ms', async () => {
    expect(await detectUtteranceSeconds(createSound(1000), createSilence(600))).toBeUndefined();
  });

  it('keeps only the end of a long silence before the speech', async () => {
    const chunks = [createSilence(20_000), createSound(1000), createSilence(2000)];

    expect(await detectUtteranceSeconds(...chunks)).toBeCloseTo(2.1, 1);
  });

  it('cuts an utterance at 30 seconds', async () => {
    expect(await detectUtteranceSeconds(createSound(45_000))).toBeCloseTo(30, 1);
  });
});
