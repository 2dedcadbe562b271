import { expect, it } from 'vitest';
import { convertSegments } from './convert-segments';

it('divides a segment among its words', () => {
  expect(convertSegments([[0, 2, 100, 500]], 2)).toEqual([
    [0, 100],
    [1, 300],
  ]);
});

it('drops a segment without a positive duration', () => {
  expect(
    convertSegments(
      [
        [0, 1, 90, 90],
        [1, 2, 100, 500],
      ],
      2,
    ),
  ).toEqual([[1, 100]]);
});

it.each([1, 3])(
  'returns no timings when two words were aligned and the verse has %i',
  (wordCount) => {
    expect(convertSegments([[0, 2, 100, 500]], wordCount)).toEqual([]);
  },
);
