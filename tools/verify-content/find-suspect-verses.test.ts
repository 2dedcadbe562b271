import { expect, it } from 'vitest';
import { findSuspectVerses } from './find-suspect-verses';

const SOUND_VERSES = [...'abcdefghijklmnopqrst'].map((prefix) =>
  [...'abcdefghijkl'].map((suffix) => `${prefix}word${suffix}`).join(' '),
);

function findWithSecondVerse(text: string) {
  return findSuspectVerses(SOUND_VERSES.with(1, text), SOUND_VERSES, [SOUND_VERSES]);
}

it.each([
  ['duplicate', SOUND_VERSES[5]],
  ['short', 'bworda'],
  ['long', `${SOUND_VERSES[1]} `.repeat(4)],
  ['stray character', `${SOUND_VERSES[1]}>`],
])('reports a verse as %s', (reason, text) => {
  expect(findWithSecondVerse(text)).toContainEqual({ verseId: 2, reason });
});

it.each([
  ['a sound verse', SOUND_VERSES[1]],
  ['a withheld verse', ''],
  ['a long gloss', `${SOUND_VERSES[1]} (${'gloss '.repeat(40)})`],
])('accepts %s', (_, text) => {
  expect(findWithSecondVerse(text)).toEqual([]);
});

it('accepts a repeated translation of a repeated verse', () => {
  const verses = SOUND_VERSES.with(1, SOUND_VERSES[5]);

  expect(findSuspectVerses(verses, verses, [verses])).toEqual([]);
});
