import { describe, expect, it } from 'vitest';
import { addDays, listDates } from './calendar-date';
import { addHijriYear, computeHijriDate, listHijriMonthDates } from './hijri-date';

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

describe('listHijriMonthDates', () => {
  it('lists the 29 days of Ramadan 1448 from any of them', () => {
    expect(listHijriMonthDates(addDays(FIRST_OF_RAMADAN, 20), 0)).toEqual(
      listDates(FIRST_OF_RAMADAN, 29),
    );
  });
});

describe('addHijriYear', () => {
  it('keeps the Hijri day and month', () => {
    expect(computeHijriDate(addHijriYear(FIRST_OF_RAMADAN), 0)).toEqual({
      year: 1449,
      month: 9,
      day: 1,
    });
  });

  it('moves 30 Ramadan 1447 to the 29th, because Ramadan 1448 is shorter', () => {
    const date = addHijriYear({ year: 2026, month: 3, day: 19 });

    expect(computeHijriDate(date, 0)).toEqual({ year: 1448, month: 9, day: 29 });
  });
});
