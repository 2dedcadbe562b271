import { formatVerseKey, getVerseId } from '@companion/scripture/verse-ids';
import { advanceCursor, createCursor, moveCursor } from './cursor';

const RANGE = { firstVerseId: 2, lastVerseId: 3, versePlayCount: 1, rangePlayCount: 1 };

function listTracks(firstCursor, { isContinuous = false, maxCount = 10 } = {}) {
  const tracks = [];
  let cursor = firstCursor;
  while (cursor && tracks.length < maxCount) {
    tracks.push(cursor.isBasmala ? 'basmala' : formatVerseKey(cursor.verseId));
    cursor = advanceCursor(cursor, isContinuous);
  }
  return tracks.join(' ');
}

it('ends with the surah', () => {
  expect(listTracks(createCursor(6))).toBe('1:6 1:7');
});

it.each([
  [1, 1, '1:1 1:2 1:3'],
  [1, 7, '1:7 basmala 2:1'],
  [8, 75, '8:75 9:1 9:2'],
  [114, 6, '114:6'],
])('continues from %i:%i as %s', (surahNumber, verseNumber, expectedTracks) => {
  const cursor = createCursor(getVerseId({ surahNumber, verseNumber }));

  expect(listTracks(cursor, { isContinuous: true, maxCount: 3 })).toBe(expectedTracks);
});

it.each([
  [1, 1, '1:2 1:3'],
  [2, 1, '1:2 1:2 1:3 1:3'],
  [2, 2, '1:2 1:2 1:3 1:3 1:2 1:2 1:3 1:3'],
  [1, Infinity, '1:2 1:3 1:2 1:3 1:2 1:3 1:2 1:3 1:2 1:3'],
])(
  'plays each verse %d times and the range %d times',
  (versePlayCount, rangePlayCount, expectedTracks) => {
    const cursor = createCursor(2, { ...RANGE, versePlayCount, rangePlayCount });

    expect(listTracks(cursor, { isContinuous: true })).toBe(expectedTracks);
  },
);

it.each([
  [2, -1],
  [3, 1],
])('does not skip out of the range from verse %i', (verseId, offset) => {
  expect(moveCursor(createCursor(verseId, RANGE), offset)).toBeUndefined();
});
