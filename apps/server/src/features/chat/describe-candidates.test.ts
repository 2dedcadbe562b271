import { describe, expect, it } from 'vitest';
import { describeCandidates, needsExplanation } from './describe-candidates';

const HADITH = { ref: 'tirmidhi:9999', text: 'Synthetic row', grade: 'sahih', speaker: 'prophet' };

function getNotes(overrides) {
  const candidates = { quran: [], hadith: [{ ...HADITH, ...overrides }], topics: [] };
  return describeCandidates({}, candidates).sources[0].notes.join(' ');
}

describe('describeCandidates', () => {
  it('tells the models that a ruling is abrogated', () => {
    expect(getNotes({ ref: 'tirmidhi:1444' })).toMatch(/A ruling in it is abrogated\. .*repealed/);
  });

  it.each([
    ['prophet', true, 'It quotes the Prophet'],
    ['prophet', false, 'The speaker is unconfirmed'],
    ['companion', true, 'not of the Prophet'],
    ['companionOrSuccessor', false, 'The speaker is unconfirmed'],
  ])('describes the speaker %s with isSpeakerCertain %s', (speaker, isSpeakerCertain, expected) => {
    expect(getNotes({ speaker, isSpeakerCertain })).toContain(expected);
  });
});

describe('needsExplanation', () => {
  it.each([
    ['fr', {}, true],
    ['fr', { translation: { text: 'Traduction' } }, false],
    ['fr', { summary: { text: 'Résumé' } }, false],
    ['en', {}, false],
  ])('in %s with %j returns %s', (language, overrides, expected) => {
    expect(needsExplanation({ ...HADITH, ...overrides }, language)).toBe(expected);
  });
});
