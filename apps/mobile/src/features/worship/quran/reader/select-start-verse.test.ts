import { getPagination } from '@companion/scripture/quran-structure';
import { getSurah } from '@companion/scripture/surahs';
import { getVerseId } from '@companion/scripture/verse-ids';
import { selectStartVerse } from './select-start-verse';

const getKahfVerseId = (verseNumber) => getVerseId({ surahNumber: 18, verseNumber });

it.each([
  ['its newest position', [1, getKahfVerseId(50), getKahfVerseId(20)], 50],
  ['its start without a position', [1, 6000], 1],
  ['its start after its last page was reached', [getKahfVerseId(107)], 1],
])('opens Al-Kahf at %s', (_, savedVerseIds, expectedVerseNumber) => {
  expect(selectStartVerse(getSurah(18), savedVerseIds, getPagination('madani'))).toBe(
    getKahfVerseId(expectedVerseNumber),
  );
});
