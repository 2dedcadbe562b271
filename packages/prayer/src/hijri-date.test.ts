import { describe, expect, it } from 'vitest';
import { computeHijriDate } from './hijri-date';

const FIRST_OF_RAMADAN = { year: 2027, month: 2, day: 8 };

describe('computeHijriDate', () => {
  it.each([
    [0, { year: 1448, month: 9, day: 1 }],
    [2, { year: 1448, month: 9, day: 3 }],
    [-2, { year: 1448, month: 8, day: 29 }],
  ])('applies an adjustment of %i days', (adjustmentDays, expectedDate) => {
    expect(computeHijriDate(FIRST_OF_RAMADAN, adjustmentDays)).toEqual(expectedDate);
  });

  it('returns undefined after the end of the Umm al-Qura table', () => {
    expect(computeHijriDate({ year: 2099, month: 1, day: 1 }, 0)).toBeUndefined();
  });
});
