import { expect, it } from 'vitest';
import { getJuzNumber, getPageNumber, getPagination, isSajdaVerse } from './quran-structure';
import { getArabicVerses } from './quran-text';
import { SURAHS } from './surahs';
import { getVerseId } from './verse-ids';

it.each([
  [1, 1, 1, 1],
  [2, 141, 21, 1],
  [2, 142, 22, 2],
  [18, 1, 293, 15],
  [114, 6, 604, 30],
])('has %i:%i on Madani page %i in juz %i', (surahNumber, verseNumber, pageNumber, juzNumber) => {
  const pagination = getPagination('madani');
  const verseId = getVerseId({ surahNumber, verseNumber });

  expect(getPageNumber(pagination, verseId)).toBe(pageNumber);
  expect(getJuzNumber(pagination, verseId)).toBe(juzNumber);
});

it('lists exactly the verses that carry the prostration sign', () => {
  const verses = SURAHS.flatMap(({ number }) => getArabicVerses(number));

  const mismatches = verses.filter((text, index) => text.includes('۩') !== isSajdaVerse(index + 1));

  expect(mismatches).toEqual([]);
});
