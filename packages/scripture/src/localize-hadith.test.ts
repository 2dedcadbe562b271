import { describe, expect, it } from 'vitest';
import { getHadithSummary, getHadithSummaryEvidence } from './hadith-summaries';
import { localizeHadith } from './localize-hadith';

describe('localizeHadith', () => {
  it('adds the summary in the requested language', () => {
    const { summary } = localizeHadith({ ref: 'bukhari:2236', text: 'Synthetic row' }, 'ur');

    expect(summary).toEqual({ language: 'ur', text: getHadithSummary('bukhari:2236').summary.ur });
  });

  it('does not repeat a text that is already the summary', () => {
    expect(localizeHadith(getHadithSummaryEvidence('bukhari:2236'), 'en').summary).toBeUndefined();
  });

  it.each([
    ['tirmidhi:1444', 'abudawud:4485'],
    ['bukhari:5117', 'muslim:1406d'],
    ['bukhari:3323', 'muslim:1572'],
    ['muslim:352', 'abudawud:192'],
    ['bukhari:5573', 'muslim:1977a'],
    ['muslim:343a', 'abudawud:215'],
  ])('marks %s as abrogated, citing %s', (ref, sourceRef) => {
    expect(localizeHadith({ ref }, 'fr').note).toMatchObject({
      status: 'abrogated',
      language: 'fr',
      sourceRefs: expect.arrayContaining([sourceRef]),
    });
  });

  it('keeps a note that only a newer server knows', () => {
    const note = { status: 'restricted', language: 'en', text: 'Synthetic note', sourceRefs: [] };

    expect(localizeHadith({ ref: 'bukhari:9999', note }, 'en').note).toEqual(note);
  });
});
