import { expect, it } from 'vitest';
import { WEEKDAYS } from './calendar-date';
import { isFastRecommended } from './observances';

it.each([
  ['Ashura', 1, 10, 'friday', true],
  ['a white day', 2, 14, 'friday', true],
  ['a Monday', 2, 3, 'monday', true],
  ['an ordinary day', 2, 3, 'friday', false],
  ['a Monday just before Ramadan', 8, 29, 'monday', false],
  ['a Monday in Ramadan', 9, 5, 'monday', false],
  ['Eid on a Monday', 10, 1, 'monday', false],
  ['the white day that is a day of Tashriq', 12, 13, 'thursday', false],
])('decides whether to recommend a fast on %s', (_description, month, day, weekday, isExpected) => {
  expect(isFastRecommended({ year: 1448, month, day }, WEEKDAYS[weekday])).toBe(isExpected);
});
