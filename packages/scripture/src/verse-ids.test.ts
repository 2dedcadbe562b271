import { describe, expect, it } from 'vitest';
import { getVerseId, getVerseKey } from './verse-ids';

describe.each([
  [1, 1, 1],
  [8, 2, 1],
  [262, 2, 255],
  [6236, 114, 6],
])('verse ID %i', (verseId, surahNumber, verseNumber) => {
  it(`is ${surahNumber}:${verseNumber}`, () => {
    expect(getVerseKey(verseId)).toEqual({ surahNumber, verseNumber });
  });

  it('is computed from its key', () => {
    expect(getVerseId({ surahNumber, verseNumber })).toBe(verseId);
  });
});

it.each([0, 6237])('throws for verse ID %i', (verseId) => {
  expect(() => getVerseKey(verseId)).toThrow(RangeError);
});
