import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { APIA, createOptions, LONDON, REYKJAVIK, TROMSO } from '../test/schedule-options';
import { CALCULATION_METHODS } from './calculation-methods';
import { DAY_MS } from './durations';
import { PRAYER_NAMES } from './prayer-names';
import { EXTRA_REMINDER_TYPES, listUpcomingReminders, parseReminderId } from './prayer-reminders';
import { computeSchedule } from './prayer-schedule';
import { computePrayerStatus } from './prayer-status';
import { selectReminders } from './select-reminders';

const IOS_LIMIT = 64;
const NOW = new Date('2027-02-01T00:00Z');
const LOCATIONS = [
  LONDON,
  REYKJAVIK,
  TROMSO,
  APIA,
  ...[
    [40.71, -74.01, 'America/New_York'],
    [61.22, -149.9, 'America/Anchorage'],
    [-33.45, -70.67, 'America/Santiago'],
    [30.06, 31.25, 'Africa/Cairo'],
    [2.04, 45.34, 'Africa/Mogadishu'],
    [27.7, 85.32, 'Asia/Kathmandu'],
    [39.47, 75.99, 'Asia/Shanghai'],
    [-31.55, 159.08, 'Australia/Lord_Howe'],
    [1.87, -157.43, 'Pacific/Kiritimati'],
  ].map(([latitude, longitude, timeZone]) => createOptions(latitude, longitude, { timeZone })),
];

function createPreferences({ alert = 'adhan', leadMinutes = 0, extras = [] } = {}) {
  return {
    prayers: Object.fromEntries(PRAYER_NAMES.map((name) => [name, { alert, leadMinutes }])),
    extras: Object.fromEntries(EXTRA_REMINDER_TYPES.map((type) => [type, extras.includes(type)])),
  };
}

function listTypeReminders(type, preferences) {
  return listUpcomingReminders(NOW, LONDON, createPreferences(preferences)).filter(
    (reminder) => reminder.type === type,
  );
}

describe('at any moment of a year, in any zone', () => {
  const scenarios = fc
    .record({
      now: fc.date({
        min: new Date('2027-01-01'),
        max: new Date('2028-01-01'),
        noInvalidDate: true,
      }),
      location: fc.constantFrom(...LOCATIONS),
      method: fc.constantFrom(...CALCULATION_METHODS),
      leadMinutes: fc.constantFrom(0, 10, 30),
      extras: fc.subarray([...EXTRA_REMINDER_TYPES]),
    })
    .map(({ now, location, method, ...preferences }) => {
      const options = { ...location, method };
      const candidates = listUpcomingReminders(now, options, createPreferences(preferences));
      return { now, options, ...selectReminders(candidates, now, IOS_LIMIT) };
    });

  function assertProperty(assertion) {
    fc.assert(fc.property(scenarios, assertion), { numRuns: 200, unbiased: true });
  }

  it('leaves room for the renewal notice after the last reminder', () => {
    assertProperty(({ reminders, renewalTime }) => {
      expect(reminders.length).toBeLessThan(IOS_LIMIT);
      expect(renewalTime > reminders.at(-1).time).toBe(true);
    });
  });

  it('has only future reminders, each with its own ID', () => {
    assertProperty(({ now, reminders }) => {
      const futureIds = reminders.filter(({ time }) => time > now).map(({ id }) => id);

      expect(new Set(futureIds).size).toBe(reminders.length);
    });
  });

  it('calls each prayer at the time in its timetable', () => {
    assertProperty(({ options, reminders }) => {
      const prayerReminders = reminders.filter(({ type }) => type === 'prayer');
      const prayers = prayerReminders.map(({ id }) => parseReminderId(id));

      expect(prayerReminders.map(({ time }) => time)).toEqual(
        prayers.map(({ name, date }) => computeSchedule(date, options)[name].time),
      );
    });
  });

  it('includes the next prayer', () => {
    assertProperty(({ now, options, reminders }) => {
      const { name, time } = computePrayerStatus(now, options).nextPrayer;

      expect(reminders).toContainEqual(
        expect.objectContaining({ type: 'prayer', prayerName: name, time }),
      );
    });
  });

  it('covers a week of prayers within the iOS limit', () => {
    assertProperty(({ reminders }) => {
      const dhuhrReminders = reminders.filter(({ id }) => id.startsWith('prayer.dhuhr'));

      expect(dhuhrReminders.length).toBeGreaterThanOrEqual(7);
    });
  });
});

describe('listUpcomingReminders', () => {
  it('starts suhoor on the first night of Ramadan', () => {
    expect(listTypeReminders('suhoor', { extras: ['suhoor'] })[0].id).toBe(
      'suhoor.fajr.2027-02-08',
    );
  });

  it('sets the Friday reminder on Fridays', () => {
    const reminders = listTypeReminders('friday', { extras: ['friday'] });

    expect(reminders.map(({ time }) => time.getUTCDate())).toEqual([5, 12, 19]);
  });

  it('does not play the adhan before the time', () => {
    expect(listTypeReminders('early', { leadMinutes: 10 })[0].sound).toBe('plain');
  });

  it('has no earlier reminder for a prayer that is off', () => {
    expect(listTypeReminders('early', { alert: 'off', leadMinutes: 10 })).toEqual([]);
  });
});

describe('selectReminders', () => {
  const oneOff = { kind: 'oneOff', time: new Date(NOW.getTime() + 354 * DAY_MS) };

  it('keeps a distant one-off reminder when the limit is reached', () => {
    const candidates = [...listTypeReminders('prayer'), oneOff];

    expect(selectReminders(candidates, NOW, IOS_LIMIT).reminders).toContain(oneOff);
  });

  it('asks for no renewal when nothing was left out', () => {
    expect(selectReminders([oneOff], NOW, IOS_LIMIT).renewalTime).toBeUndefined();
  });
});
