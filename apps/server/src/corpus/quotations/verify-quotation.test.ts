import { LANGUAGES } from '@companion/contracts/language';
import { normalizeArabic } from '@companion/text/arabic-normalization';
import { getImlaiVerses } from '@companion/scripture/quran-imlai-text';
import { getQuranEvidence } from '@companion/scripture/quran-text';
import { describe, expect, it } from 'vitest';
import { createQuotationVerifier } from '.';
import { createVerseMatcher } from '../verse-matching';

const { verifyQuotation } = createQuotationVerifier(
  [
    {
      ref: 'muslim:9001a',
      arabicText: 'هَذَا نَصٌّ مُصْطَنَعٌ لَا يَصْلُحُ إِلَّا لِلِاخْتِبَارِ',
      englishText: "A synthetic row (ﷺ) that isn't used outside tests.",
      isAdmitted: true,
    },
    {
      ref: 'tirmidhi:9002',
      arabicText: '',
      englishText: 'Another row, graded weak.',
      isAdmitted: false,
    },
  ],
  createVerseMatcher(),
);

function getText(ref: string) {
  return getQuranEvidence(ref, 'en').arabicText;
}

describe("Qur'an", () => {
  const words = normalizeArabic(getImlaiVerses(2)[254] ?? '').split(/ +/);

  it.each([
    ['Uthmani script', getText('quran:2:255')],
    ["unvocalized imla'i script", words.join(' ')],
    ['a fragment', words.slice(7, 12).join(' ')],
    ['an ellipsis', [...words.slice(7, 12), '…', ...words.slice(-6)].join(' ')],
  ])('accepts %s', (_, text) => {
    expect(verifyQuotation({ text }).refs).toEqual(['quran:2:255']);
  });

  it.each(LANGUAGES)('accepts the published %s translation of two verses', (language) => {
    const { ref, text } = getQuranEvidence('quran:2:152-153', language);

    expect(verifyQuotation({ text }).refs).toEqual([ref]);
  });

  it.each([
    ['a missing word', words.filter((_, index) => index !== 7).join(' ')],
    ['a word that differs by an alef', words.join(' ').replace(' الا ', ' لا ')],
    ['a cut-off word', words.join(' ').slice(0, -1)],
    ['added English words', `${words.join(' ')} and so on`],
    ['two distant verses', `${getText('quran:2:153')} ${getText('quran:13:28')}`],
    ['an ellipsis between surahs', `${getText('quran:2:153')} ... ${getText('quran:13:28')}`],
    ['no words', ' … '],
  ])('rejects a quotation with %s', (_, text) => {
    expect(verifyQuotation({ text }).isVerified).toBe(false);
  });

  it.each([
    ['quran:52:48', true],
    ['quran:52:47-49', true],
    ['quran:68:48', false],
    ['quran:52:49', false],
    ['bukhari:1', false],
  ])('verifies the wording of 52:48 labelled %s: %s', (claimedRef, expected) => {
    expect(verifyQuotation({ text: getText('quran:52:48'), claimedRef }).isVerified).toBe(expected);
  });
});

describe('hadith', () => {
  it.each([
    ['unvocalized Arabic', 'هذا نص مصطنع'],
    ['Urdu keyboard letters', 'ہذا نص مصطنع لا یصلح'],
    ['English with other case, quotes and honorifics', '“a SYNTHETIC row that isn’t used”'],
  ])('accepts %s', (_, text) => {
    expect(verifyQuotation({ text, kind: 'hadith' }).refs).toEqual(['muslim:9001a']);
  });

  it.each([
    ['a missing negation', 'هذا نص مصطنع يصلح إلا للاختبار'],
    ['the end of one hadith and the start of the next', 'outside tests. Another row'],
  ])('rejects a quotation with %s', (_, text) => {
    expect(verifyQuotation({ text }).hasMatchingWording).toBe(false);
  });

  it('never verifies a weak hadith whose wording matches', () => {
    expect(verifyQuotation({ text: 'Another row, graded weak' })).toEqual({
      isVerified: false,
      refs: [],
      hasMatchingWording: true,
    });
  });

  it("rejects a hadith that is attributed to the Qur'an", () => {
    expect(verifyQuotation({ text: 'هذا نص مصطنع', kind: 'quran' }).isVerified).toBe(false);
  });

  it.each([
    ['muslim:9001', true],
    ['muslim:9001b', false],
    ['muslim:900', false],
  ])('verifies the wording of muslim:9001a labelled %s: %s', (claimedRef, expected) => {
    expect(verifyQuotation({ text: 'هذا نص مصطنع', claimedRef }).isVerified).toBe(expected);
  });
});
