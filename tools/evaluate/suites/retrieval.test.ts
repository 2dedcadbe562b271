import { describe, expect, it } from 'vitest';
import { suite } from './retrieval';

function createResult(expectedRef, prediction) {
  return {
    record: { expectedRefs: [expectedRef] },
    prediction: { quranRefs: [], hadithRefs: [], ...prediction },
  };
}

describe('retrieval scores', () => {
  it.each([
    ['quran:2:1-5', 1],
    ['quran:2:6-10', 0],
    ['quran:3:5', 0],
  ])('scores %s against the label quran:2:5 as %i', (ref, expectedScore) => {
    const scores = suite.computeScores([createResult('quran:2:5', { quranRefs: [ref] })]);

    expect(scores['Qur’an hit@10']).toBe(expectedScore);
  });

  it.each([
    ['muslim:7c', 1],
    ['muslim:70', 0],
    ['bukhari:7', 0],
  ])('scores %s against the label muslim:7 as %i', (ref, expectedScore) => {
    const scores = suite.computeScores([createResult('muslim:7', { hadithRefs: [ref] })]);

    expect(scores['hadith hit@10']).toBe(expectedScore);
  });

  it('counts for each list only the records with a label of its kind', () => {
    const scores = suite.computeScores([
      createResult('quran:2:5', { quranRefs: ['quran:2:5'] }),
      createResult('muslim:7', {}),
    ]);

    expect(scores).toEqual({ 'Qur’an hit@10': 1, 'hadith hit@10': 0 });
  });
});
