import { expect, it } from 'vitest';
import { citesVerse } from './catalog';

it.each([
  [2, 183, true],
  [2, 185, true],
  [2, 186, false],
  [3, 184, false],
])('reports whether 2:183-185 includes %i:%i', (surahNumber, verseNumber, expected) => {
  expect(citesVerse({ quranRefs: ['quran:2:183-185'] }, surahNumber, verseNumber)).toBe(expected);
});
