import { countRepeat, isProgressExpired } from './set-progress';

it.each([
  [1, { entryIndex: 0, repeatCount: 2 }],
  [2, { entryIndex: 1, repeatCount: 0 }],
])('counts one more after %i of 3 repeats', (repeatCount, expected) => {
  expect(countRepeat({ entryIndex: 0, entryCount: 5, repeatCount }, 3)).toMatchObject(expected);
});

it.each([
  ['morning', '2027-01-08T06:00Z', '2027-01-08T11:30Z', false],
  ['morning', '2027-01-08T11:30Z', '2027-01-09T03:00Z', true],
  ['sleep', '2027-01-08T23:50Z', '2027-01-09T00:10Z', false],
  ['after-prayer', '2027-01-08T18:10Z', '2027-01-08T19:20Z', true],
  ['evening', '2028-01-08T17:00Z', '2027-01-08T17:00Z', true],
] as const)('%s progress from %s is expired at %s: %s', (setId, updatedAt, now, expected) => {
  expect(isProgressExpired(setId, updatedAt, new Date(now))).toBe(expected);
});
