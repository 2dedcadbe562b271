import type { SchoolPreference } from '@companion/contracts/school';
import type { CalculationMethod } from './calculation-methods';
import { addDays, countDaysBetween, getCalendarDate, type CalendarDate } from './calendar-date';
import type { Coordinates } from './geodesy';
import { computeHijriDate } from './hijri-date';
import {
  computeSolarTimes,
  listEstimatedNames,
  TIME_NAMES,
  type SolarDayOptions,
  type SolarTimes,
  type TimeName,
} from './solar-times';

export interface ScheduleOptions {
  coordinates: Coordinates;
  /** Undefined selects the device's time zone. */
  timeZone?: string;
  method: CalculationMethod;
  school: SchoolPreference;
  hijriAdjustmentDays: number;
}

export interface ScheduleEntry {
  name: TimeName;
  /** Undefined when no reliable time exists on this day. */
  time: Date | undefined;
  isEstimated: boolean;
}

export interface UpcomingPrayer extends ScheduleEntry {
  time: Date;
}

const RAMADAN = 9;
/** Half a day, plus the longest interval between Maghrib and Isha. */
const MAX_OFFSET_FROM_DHUHR_MS = 14 * 3_600_000;

/** An invalid date fails both comparisons. */
function filterTimeInRange(time: Date, start: Date, end: Date): Date | undefined {
  return time > start && time < end ? time : undefined;
}

/** Works outwards from Dhuhr, which is defined everywhere on every day. */
function discardUnorderedTimes(times: SolarTimes): Record<TimeName, Date | undefined> {
  const { dhuhr } = times;
  const dayStart = new Date(dhuhr.getTime() - MAX_OFFSET_FROM_DHUHR_MS);
  const dayEnd = new Date(dhuhr.getTime() + MAX_OFFSET_FROM_DHUHR_MS);

  const sunrise = filterTimeInRange(times.sunrise, dayStart, dhuhr);
  const fajr = filterTimeInRange(times.fajr, dayStart, sunrise ?? dhuhr);
  const maghrib = filterTimeInRange(times.maghrib, dhuhr, dayEnd);
  const isha = filterTimeInRange(times.isha, maghrib ?? dhuhr, dayEnd);
  const afternoonEnd = maghrib ?? isha ?? dayEnd;
  const asr = filterTimeInRange(times.asr, dhuhr, afternoonEnd);
  const asrHanafi = filterTimeInRange(times.asrHanafi, asr ?? dhuhr, afternoonEnd);
  return { fajr, sunrise, dhuhr, asr, asrHanafi, maghrib, isha };
}

function listTimeNames(school: SchoolPreference): readonly TimeName[] {
  if (school === 'all') return TIME_NAMES;
  const omittedName = school === 'hanafi' ? 'asr' : 'asrHanafi';
  return TIME_NAMES.filter((name) => name !== omittedName);
}

function createSolarDayOptions(date: CalendarDate, options: ScheduleOptions): SolarDayOptions {
  const { coordinates, method, timeZone, hijriAdjustmentDays } = options;
  // An evening belongs to the Hijri date of the following day.
  const isRamadanEvening =
    computeHijriDate(addDays(date, 1), hijriAdjustmentDays)?.month === RAMADAN;
  const solarDay = { coordinates, date, method, isRamadanEvening };

  // In zones across the date line, such as Samoa's, the civil date is a day off the solar date.
  const dhuhrDate = getCalendarDate(computeSolarTimes(solarDay).dhuhr, timeZone);
  return { ...solarDay, date: addDays(date, countDaysBetween(dhuhrDate, date)) };
}

/** The five prayers and sunrise of `date`. The times that are available are in ascending order. */
export function computeSchedule(date: CalendarDate, options: ScheduleOptions): ScheduleEntry[] {
  const solarDay = createSolarDayOptions(date, options);
  const solarTimes = computeSolarTimes(solarDay);
  const estimatedNames = listEstimatedNames(solarDay, solarTimes);
  const times = discardUnorderedTimes(solarTimes);
  return listTimeNames(options.school).map((name) => ({
    name,
    time: times[name],
    isEstimated: times[name] !== undefined && estimatedNames.includes(name),
  }));
}

/** Includes the previous day, whose Isha can fall after midnight. Sunrise is not a prayer. */
export function findNextPrayer(now: Date, options: ScheduleOptions): UpcomingPrayer | undefined {
  const today = getCalendarDate(now, options.timeZone);
  return [-1, 0, 1]
    .flatMap((dayOffset) => computeSchedule(addDays(today, dayOffset), options))
    .filter((entry): entry is UpcomingPrayer => entry.time !== undefined && entry.time > now)
    .sort((left, right) => left.time.getTime() - right.time.getTime())
    .find(({ name }) => name !== 'sunrise');
}

export function isSamePrayer(entry: ScheduleEntry, prayer: UpcomingPrayer | undefined): boolean {
  return entry.name === prayer?.name && entry.time?.getTime() === prayer.time.getTime();
}
