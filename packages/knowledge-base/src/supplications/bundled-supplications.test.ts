import { getQuranEvidence } from '@companion/scripture/quran-text';
import { normalizeArabic } from '@companion/text/arabic-normalization';
import { expect, it } from 'vitest';
import { getSupplication, localizeOccasions, localizeSupplication } from './bundled-supplications';

it('shows whole verses with their published translation', () => {
  const { text, translator } = getQuranEvidence('quran:2:255', 'fr');

  const supplication = localizeSupplication(getSupplication('ayat-al-kursi'), 'fr');

  expect(supplication).toMatchObject({ translation: text, translator });
});

it('starts an excerpt at the first word of the supplication', () => {
  const { arabicText } = localizeSupplication(getSupplication('knowledge'), 'en');

  expect(normalizeArabic(arabicText)).toBe('رب زدني علما');
});

it('cites both the verses and the hadith that gives their occasion', () => {
  const sleep = localizeOccasions('en').find(({ id }) => id === 'sleep');

  expect(sleep?.entries[0]?.refs).toEqual(['quran:2:255', 'bukhari:5010']);
});
