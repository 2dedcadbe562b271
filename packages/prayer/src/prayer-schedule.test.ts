import { describe, expect, it } from 'vitest';
import { getCalendarDate } from './calendar-date';
import { CALCULATION_METHODS } from './calculation-methods';
import { computeSchedule, findNextPrayer, type ScheduleOptions } from './prayer-schedule';
import type { TimeName } from './solar-times';

function createOptions(
  latitude: number,
  longitude: number,
  overrides: Partial<ScheduleOptions> = {},
): ScheduleOptions {
  return {
    coordinates: { latitude, longitude },
    method: 'MuslimWorldLeague',
    school: 'all',
    hijriAdjustmentDays: 0,
    ...overrides,
  };
}

const LONDON = createOptions(51.5074, -0.1278, { timeZone: 'Europe/London' });
const TROMSO = createOptions(69.6492, 18.9553, { timeZone: 'Europe/Oslo' });

function getSchedule(isoDate: string, options: ScheduleOptions) {
  return computeSchedule(getCalendarDate(new Date(isoDate), 'UTC'), options);
}

function getEntry(name: TimeName, isoDate: string, options: ScheduleOptions) {
  return getSchedule(isoDate, options).find((entry) => entry.name === name);
}

function listEstimatedNames(isoDate: string, options: ScheduleOptions) {
  return getSchedule(isoDate, options).flatMap(({ name, isEstimated }) =>
    isEstimated ? name : [],
  );
}

function isOrdered(isoDate: string, options: ScheduleOptions) {
  const timestamps = getSchedule(isoDate, options).flatMap(({ time }) => time?.getTime() ?? []);
  return timestamps.every((timestamp, index) => timestamp > (timestamps[index - 1] ?? 0));
}

describe('computeSchedule', () => {
  it('applies the high-latitude rule to Fajr in London at midsummer', () => {
    expect(getEntry('fajr', '2027-06-21', LONDON)?.time).toEqual(new Date('2027-06-21T02:40Z'));
  });

  it.each([
    ['London at midsummer', '2027-06-21', LONDON, ['fajr', 'isha']],
    ['London in winter', '2027-01-07', LONDON, []],
    ['Punta Arenas at midsummer', '2026-12-21', createOptions(-53.16, -70.91), ['fajr', 'isha']],
    ['Cairo at midsummer', '2027-06-21', createOptions(30.06, 31.25), []],
  ])('marks the adjusted times of %s', (_description, isoDate, options, expectedNames) => {
    expect(listEstimatedNames(isoDate, options)).toEqual(expectedNames);
  });

  it('marks Maghrib as estimated under the midnight sun', () => {
    expect(listEstimatedNames('2027-06-21', TROMSO)).toContain('maghrib');
  });

  it('keeps the times in order on the Arctic Circle at midsummer', () => {
    expect(isOrdered('2027-06-21', createOptions(66.72, 17.72))).toBe(true);
  });

  it('has no Asr in Tromsø on a day when adhan places it two days late', () => {
    expect(getEntry('asr', '2026-01-19', TROMSO)).toEqual({
      name: 'asr',
      time: undefined,
      isEstimated: false,
    });
  });

  it.each(CALCULATION_METHODS)('keeps the times of %s in order from pole to pole', (method) => {
    const latitudes = Array.from({ length: 61 }, (_, index) => index * 3 - 90);
    const isoDates = ['2026-01-19', '2027-03-20', '2027-06-21', '2027-12-21'];

    const unorderedLatitudes = latitudes.filter((latitude) =>
      isoDates.some((isoDate) => !isOrdered(isoDate, createOptions(latitude, 18, { method }))),
    );

    expect(unorderedLatitudes).toEqual([]);
  });

  it.each([
    ['all', ['asr', 'asrHanafi']],
    ['hanafi', ['asrHanafi']],
    ['maliki', ['asr']],
  ] as const)('lists the Asr times for school "%s"', (school, expectedNames) => {
    const names = getSchedule('2027-01-07', { ...LONDON, school }).map(({ name }) => name);

    expect(names.filter((name) => name.startsWith('asr'))).toEqual(expectedNames);
  });

  it.each([
    ['2027-01-07', 90],
    ['2027-02-20', 120],
  ])('on %s puts the Umm al-Qura Isha %i minutes after Maghrib', (isoDate, expectedMinutes) => {
    const mecca = createOptions(21.42, 39.83, { method: 'UmmAlQura', timeZone: 'Asia/Riyadh' });

    const intervalMs =
      Number(getEntry('isha', isoDate, mecca)?.time) -
      Number(getEntry('maghrib', isoDate, mecca)?.time);

    expect(intervalMs / 60_000).toBe(expectedMinutes);
  });

  it('returns the requested civil day in a zone across the date line', () => {
    const apia = createOptions(-13.83, -171.77, { timeZone: 'Pacific/Apia' });

    expect(getEntry('dhuhr', '2027-01-07', apia)?.time?.toISOString()).toMatch(/^2027-01-06T23/);
  });
});

describe('findNextPrayer', () => {
  it('skips sunrise', () => {
    expect(findNextPrayer(new Date('2027-01-07T07:00Z'), LONDON)?.name).toBe('dhuhr');
  });

  it('returns the next Fajr after Isha', () => {
    const prayer = findNextPrayer(new Date('2027-01-07T22:00Z'), LONDON);

    expect(prayer).toEqual(getEntry('fajr', '2027-01-08', LONDON));
  });

  it('returns an Isha that falls after midnight', () => {
    const reykjavik = createOptions(64.14, -21.9, { timeZone: 'Atlantic/Reykjavik' });

    const prayer = findNextPrayer(new Date('2027-06-22T00:15Z'), reykjavik);

    expect(prayer).toEqual(getEntry('isha', '2027-06-21', reykjavik));
  });
});
