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
    },
    {
      ref: 'tirmidhi:9002',
      arabicText: '',
      englishText: 'Another row.',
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
});

describe('hadith', () => {
  it.each([
    ['unvocalized Arabic', 'هذا نص مصطنع'],
    ['an ellipsis', 'هذا نص … إلا للاختبار'],
    ['Urdu keyboard letters', 'ہذا نص مصطنع لا یصلح'],
    ['English with other case, quotes and honorifics', '“a SYNTHETIC row that isn’t used”'],
  ])('accepts %s', (_, text) => {
    expect(verifyQuotation({ text, kind: 'hadith' }).refs).toEqual(['muslim:9001a']);
  });

  it.each([
    ['a missing negation', 'هذا نص مصطنع يصلح إلا للاختبار'],
    ['an ellipsis between two hadith', 'A synthetic row … Another row'],
    ['the end of one hadith and the start of the next', 'outside tests. Another row'],
  ])('rejects a quotation with %s', (_, text) => {
    expect(verifyQuotation({ text }).isVerified).toBe(false);
  });

  it("rejects a hadith that is attributed to the Qur'an", () => {
    expect(verifyQuotation({ text: 'هذا نص مصطنع', kind: 'quran' }).isVerified).toBe(false);
  });
});
