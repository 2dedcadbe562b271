import { describe, expect, it } from 'vitest';
import { computeSourceHash, computeTopicHash } from '../generate/library/source-hash';
import { verifySummaryTranslations, verifyTopicTranslation } from './verify-translations';

const topic = { title: 'Rate', questions: ['How much?'], summary: 'Pay 2.5% of 1,000.' };

function listFailures(changes) {
  return verifyTopicTranslation(topic, {
    ...topic,
    sourceHash: computeTopicHash(topic),
    ...changes,
  });
}

describe('verifyTopicTranslation', () => {
  it.each([
    ['Bengali digits in another order', '১,০০০ এর ২.৫%'],
    ['Urdu digits', '۱۰۰۰ کا ۲٫۵ فیصد'],
    ['a decimal comma and a group space', '2,5 % de 1 000.'],
  ])('accepts %s', (_, summary) => {
    expect(listFailures({ summary })).toEqual([]);
  });

  it('reports a different number', () => {
    expect(listFailures({ summary: '25 % de 1 000.' })).toEqual([
      'numbers must be [1000, 2.5], received [1000, 25]',
    ]);
  });

  it('reports a translation of an earlier English text', () => {
    const sourceHash = computeTopicHash({ ...topic, title: 'Earlier title' });

    expect(listFailures({ sourceHash })).toEqual([expect.stringContaining('older than')]);
  });

  it('reports positions that the English lacks', () => {
    const positions = { hanafi: 'a', maliki: 'b', shafii: 'c', hanbali: 'd' };

    expect(listFailures({ positions })).toEqual([expect.stringContaining('positions')]);
  });
});

describe('verifySummaryTranslations', () => {
  it('reports a translation of an earlier English summary', () => {
    const record = {
      ref: 'bukhari:1',
      summary: { en: 'New', fr: 'Ancien' },
      sourceHash: computeSourceHash('Old'),
    };

    expect(verifySummaryTranslations(record)).toEqual([expect.stringContaining('older than')]);
  });
});
