import {
  addDays,
  formatIsoDate,
  getCalendarDate,
  listDates,
  getWeekday,
  parseIsoDate,
  WEEKDAYS,
  type CalendarDate,
} from './calendar-date';
import { addMinutes } from './durations';
import { isRamadan } from './hijri-date';
import { PRAYER_NAMES, type PrayerName } from './prayer-names';
import { computeSchedule, type ScheduleOptions } from './prayer-schedule';
import { CANDIDATE_DAY_COUNT, type ReminderTiming } from './select-reminders';

export const PRAYER_ALERTS = ['adhan', 'plain', 'silent', 'off'] as const;
export type PrayerAlert = (typeof PRAYER_ALERTS)[number];

export const EXTRA_REMINDER_TYPES = ['suhoor', 'friday', 'morningAdhkar', 'eveningAdhkar'] as const;
export type ExtraReminderType = (typeof EXTRA_REMINDER_TYPES)[number];

export interface PrayerPreference {
  alert: PrayerAlert;
  /** 0 means no earlier reminder. */
  leadMinutes: number;
}

export interface ReminderPreferences {
  prayers: Record<PrayerName, PrayerPreference>;
  extras: Record<ExtraReminderType, boolean>;
}

interface ReminderRule {
  type: 'prayer' | 'early' | ExtraReminderType;
  prayerName: PrayerName;
  /** From the time of `prayerName`. */
  offsetMinutes: number;
  kind: ReminderTiming['kind'];
  sound: Exclude<PrayerAlert, 'off'>;
}

export interface PrayerReminder extends ReminderRule, ReminderTiming {
  id: string;
  prayerTime: Date;
}

export const EXTRA_REMINDER_RULES: Record<
  ExtraReminderType,
  Omit<ReminderRule, 'type' | 'sound'>
> = {
  suhoor: { prayerName: 'fajr', offsetMinutes: -45, kind: 'essential' },
  friday: { prayerName: 'dhuhr', offsetMinutes: -90, kind: 'optional' },
  morningAdhkar: { prayerName: 'fajr', offsetMinutes: 30, kind: 'optional' },
  eveningAdhkar: { prayerName: 'asr', offsetMinutes: 30, kind: 'optional' },
};

function listPrayerRules(
  prayerName: PrayerName,
  { alert, leadMinutes }: PrayerPreference,
): ReminderRule[] {
  if (alert === 'off') return [];
  const rule: ReminderRule = {
    type: 'prayer',
    prayerName,
    offsetMinutes: 0,
    kind: 'essential',
    sound: alert,
  };
  if (leadMinutes === 0) return [rule];
  const sound = alert === 'silent' ? 'silent' : 'plain';
  return [
    { type: 'early', prayerName, offsetMinutes: -leadMinutes, kind: 'optional', sound },
    rule,
  ];
}

function occursOnDate(
  type: ExtraReminderType,
  date: CalendarDate,
  options: ScheduleOptions,
): boolean {
  if (type === 'suhoor') return isRamadan(date, options.hijriAdjustmentDays);
  if (type === 'friday') return getWeekday(date) === WEEKDAYS.friday;
  return true;
}

/** The reminders that belong to the schedule of `date`. A prayer with no time has none. */
function listDayReminders(
  date: CalendarDate,
  options: ScheduleOptions,
  { prayers, extras }: ReminderPreferences,
): PrayerReminder[] {
  const prayerRules = PRAYER_NAMES.flatMap((name) => listPrayerRules(name, prayers[name]));
  const extraRules = EXTRA_REMINDER_TYPES.filter(
    (type) => extras[type] && occursOnDate(type, date, options),
  ).map((type): ReminderRule => ({ ...EXTRA_REMINDER_RULES[type], type, sound: 'plain' }));

  const schedule = computeSchedule(date, options);
  return [...prayerRules, ...extraRules].flatMap((rule) => {
    const prayerTime = schedule[rule.prayerName].time;
    if (!prayerTime) return [];
    const id = `${rule.type}.${rule.prayerName}.${formatIsoDate(date)}`;
    return { ...rule, id, prayerTime, time: addMinutes(prayerTime, rule.offsetMinutes) };
  });
}

/** Starts with the previous day, whose Isha can fall after midnight. */
export function listUpcomingReminders(
  now: Date,
  options: ScheduleOptions,
  preferences: ReminderPreferences,
): PrayerReminder[] {
  const yesterday = addDays(getCalendarDate(now, options.timeZone), -1);
  return listDates(yesterday, CANDIDATE_DAY_COUNT + 1)
    .flatMap((date) => listDayReminders(date, options, preferences))
    .filter(({ time }) => time > now);
}

/** Returns undefined for an ID that `listUpcomingReminders` did not create. */
export function parseReminderId(id: string): { name: PrayerName; date: CalendarDate } | undefined {
  const [, prayerName, isoDate] = id.split('.');
  const name = PRAYER_NAMES.find((candidate) => candidate === prayerName);
  return name && isoDate ? { name, date: parseIsoDate(isoDate) } : undefined;
}
