import { expect, it } from 'vitest';
import { LONDON, REYKJAVIK } from '../test/schedule-options';
import { computePrayerStatus } from './prayer-status';

function getStatus(isoTime, options = LONDON) {
  return computePrayerStatus(new Date(isoTime), options);
}

it('ends Fajr at sunrise', () => {
  expect(getStatus('2027-01-07T07:48Z')).toMatchObject({
    periodStart: { name: 'fajr' },
    periodEnd: { name: 'sunrise' },
    nextPrayer: { name: 'dhuhr' },
  });
});

it("makes tomorrow's Fajr the next prayer after Isha", () => {
  expect(getStatus('2027-01-07T22:00Z').nextPrayer).toMatchObject({
    name: 'fajr',
    date: { day: 8 },
  });
});

it("keeps the previous day's Isha current after midnight", () => {
  expect(getStatus('2027-01-08T01:00Z').latestPrayer).toMatchObject({
    name: 'isha',
    date: { day: 7 },
  });
});

it('awaits an Isha that falls after midnight', () => {
  expect(getStatus('2027-06-22T00:15Z', REYKJAVIK).nextPrayer).toMatchObject({
    name: 'isha',
    date: { day: 21 },
  });
});

it.each([
  ['2027-01-07T16:08Z', 7],
  ['2027-01-07T16:09Z', 8],
  ['2027-01-08T01:00Z', 8],
])('at %s is in the Islamic day of January %i', (isoTime, expectedDay) => {
  expect(getStatus(isoTime).islamicDay.day).toBe(expectedDay);
});

it.each([
  ['on the day before Ramadan', '2027-02-07T12:00Z', undefined],
  ['on its first night', '2027-02-07T20:00Z', 'suhoorEnd'],
  ['on its last day', '2027-03-08T12:00Z', 'iftar'],
  ['on the night of Eid', '2027-03-08T20:00Z', undefined],
])('%s, at %s, counts down to %s', (_description, isoTime, expectedName) => {
  expect(getStatus(isoTime).nextFastingEvent?.name).toBe(expectedName);
});
