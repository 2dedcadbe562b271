import * as adhan from 'adhan';
import { describe, expect, it } from 'vitest';
import { APIA, createOptions, LONDON, TROMSO } from '../test/schedule-options';
import { CALCULATION_METHODS } from './calculation-methods';
import { addDays, listDates, parseIsoDate } from './calendar-date';
import { DAY_MS, MINUTE_MS } from './durations';
import { TIME_NAMES } from './prayer-names';
import { computeSchedule } from './prayer-schedule';

const YEAR_DATES = listDates({ year: 2027, month: 1, day: 1 }, 365);
const SEASON_DATES = YEAR_DATES.filter(({ month, day }) => day === 21 && month % 3 === 0);

function getSchedule(isoDate, options) {
  return computeSchedule(parseIsoDate(isoDate), options);
}

function countMinutes(start, end) {
  return (end - start) / MINUTE_MS;
}

describe('ordinary days', () => {
  it.each([
    'MuslimWorldLeague',
    'Egyptian',
    'Karachi',
    'NorthAmerica',
    'Singapore',
    'Turkey',
    'Dubai',
    'Kuwait',
    'Qatar',
    'MoonsightingCommittee',
  ])('agrees with adhan on %s within two minutes over a grid', (method) => {
    const points = [-40, -20, 0, 20, 40].flatMap((latitude) =>
      [-150, -60, 30, 120].map((longitude) => [latitude, longitude]),
    );

    const errors = points.flatMap((point) =>
      SEASON_DATES.flatMap((date) => {
        const schedule = computeSchedule(date, createOptions(...point, { method }));
        const expectedTimes = new adhan.PrayerTimes(
          new adhan.Coordinates(...point),
          new Date(date.year, date.month - 1, date.day),
          adhan.CalculationMethod[method](),
        );
        return TIME_NAMES.map((name) =>
          Math.round(Math.abs(countMinutes(expectedTimes[name], schedule[name].time))),
        );
      }),
    );

    expect(Math.max(...errors)).toBeLessThanOrEqual(2);
  });

  it.each([
    ['2027-01-07', 90],
    ['2027-02-20', 120],
  ])('on %s puts the Umm al-Qura Isha %i minutes after Maghrib', (isoDate, expectedMinutes) => {
    const { maghrib, isha } = getSchedule(
      isoDate,
      createOptions(21.42, 39.83, { method: 'UmmAlQura' }),
    );

    expect(countMinutes(maghrib.time, isha.time)).toBe(expectedMinutes);
  });

  it('returns the requested civil day in a zone across the date line', () => {
    expect(getSchedule('2027-01-07', APIA).dhuhr.time.toISOString()).toMatch(/^2027-01-06T23/);
  });

  it('adds a minute offset', () => {
    const { maghrib } = getSchedule('2027-01-07', { ...LONDON, offsetMinutes: { maghrib: 4 } });

    expect(maghrib.time).toEqual(new Date('2027-01-07T16:13Z'));
  });

  it.each(['MoonsightingCommittee', 'UmmAlQura'])(
    'lets custom angles replace the rules of %s',
    (method) => {
      const { fajr, isha } = getSchedule('2027-06-21', { ...LONDON, method: 'France12' });

      const schedule = getSchedule('2027-06-21', {
        ...LONDON,
        method,
        customAngles: { dawn: 12, dusk: 12 },
      });

      expect(schedule).toMatchObject({ fajr, isha });
    },
  );
});

describe('short summer nights', () => {
  it('gives the true Fajr of 02:31 in London on 10 May', () => {
    expect(getSchedule('2027-05-10', LONDON).fajr).toEqual({
      time: new Date('2027-05-10T02:31+01:00'),
    });
  });

  it('estimates only on the nights on which the sun stays above 18°', () => {
    const dates = YEAR_DATES.filter((date) => computeSchedule(date, LONDON).fajr.estimationRule);

    expect([dates[0], dates.at(-1)]).toMatchObject([
      { month: 5, day: 24 },
      { month: 7, day: 21 },
    ]);
  });

  it.each([49, 51.5, 55.75, 59.3, 61.75, -53.2])(
    'moves an estimate by under 10 minutes a day at latitude %d',
    (latitude) => {
      const options = createOptions(latitude, 10);

      const steps = YEAR_DATES.flatMap((date) => {
        const [today, tomorrow] = [date, addDays(date, 1)].map((day) =>
          computeSchedule(day, options),
        );
        return ['fajr', 'isha']
          .filter((name) => today[name].estimationRule || tomorrow[name].estimationRule)
          .map((name) => Math.abs(countMinutes(today[name].time, tomorrow[name].time - DAY_MS)));
      });

      expect(steps).not.toEqual([]);
      expect(Math.max(...steps)).toBeLessThan(10);
    },
  );

  it('applies and names the rule that the user chose', () => {
    const { fajr } = getSchedule('2027-06-21', { ...LONDON, twilightRule: 'seventhOfNight' });

    expect(fajr).toEqual({ time: new Date('2027-06-21T02:40Z'), estimationRule: 'seventhOfNight' });
  });

  it("gives Diyanet's published Fajr of 04:04 in Zwolle on 31 July", () => {
    const { fajr } = getSchedule('2026-07-31', createOptions(52.51, 6.09, { method: 'Turkey' }));

    expect(fajr).toEqual({ time: new Date('2026-07-31T04:04+02:00'), estimationRule: 'diyanet' });
  });
});

describe('polar days', () => {
  it('takes Maghrib from the nearest latitude under the midnight sun', () => {
    expect(getSchedule('2027-06-21', TROMSO).maghrib.estimationRule).toBe('nearestLatitude');
  });

  it('has every time on every day in Tromsø', () => {
    const incompleteDates = YEAR_DATES.filter((date) =>
      Object.values(computeSchedule(date, TROMSO)).some(({ time }) => !time),
    );

    expect(incompleteDates).toEqual([]);
  });

  it.each(CALCULATION_METHODS)('keeps the times of %s in order from pole to pole', (method) => {
    const latitudes = Array.from({ length: 61 }, (_, index) => index * 3 - 90);

    const unorderedLatitudes = latitudes.filter((latitude) =>
      SEASON_DATES.some((date) => {
        const schedule = computeSchedule(date, createOptions(latitude, 18, { method }));
        const times = TIME_NAMES.flatMap((name) => schedule[name].time ?? []);
        return times.some((time, index) => time <= times[index - 1]);
      }),
    );

    expect(unorderedLatitudes).toEqual([]);
  });
});
