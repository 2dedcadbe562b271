import { expect, it } from 'vitest';
import { getArabicVerses } from './quran-text';
import { SURAHS } from './surahs';
import { splitVerseWords } from './verse-words';

const VERSES = SURAHS.flatMap(({ number }) => getArabicVerses(number));

it('loses no character of any verse', () => {
  expect(VERSES.filter((text) => splitVerseWords(text).join(' ') !== text)).toEqual([]);
});

it('counts no sign as a word', () => {
  expect(VERSES.flatMap(splitVerseWords).filter((word) => !/\p{L}/u.test(word))).toEqual([]);
});
