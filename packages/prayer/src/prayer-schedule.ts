import type { AsrRule } from './asr-rule';
import {
  getMethodDefinition,
  type CalculationMethod,
  type MethodDefinition,
} from './calculation-methods';
import { addDays, countDaysBetween, getCalendarDate, type CalendarDate } from './calendar-date';
import { HOUR_MS, MINUTE_MS } from './durations';
import type { Coordinates } from './geodesy';
import { isRamadan } from './hijri-date';
import { TIME_NAMES, type TimeName } from './prayer-names';
import { computeNoon } from './solar-position';
import {
  computeSunEvents,
  getEffectiveLatitude,
  type SolarDay,
  type SunEvents,
  type Twilight,
} from './sun-events';
import { applyTwilightRule, type TwilightRule } from './twilight-rules';

export interface ScheduleOptions {
  coordinates: Coordinates;
  /** Undefined selects the device's time zone. */
  timeZone?: string;
  method: CalculationMethod;
  asrRule: AsrRule;
  hijriAdjustmentDays: number;
  /** Replaces the method's rule. */
  twilightRule?: TwilightRule;
  /** Each replaces the method's angle, together with its rule or fixed delay. */
  customAngles?: Partial<Record<Twilight, number>>;
  /** Added to the method's own offsets. */
  offsetMinutes?: Partial<Record<TimeName, number>>;
}

export type EstimationRule = TwilightRule | 'nearestLatitude';

export interface ScheduleEntry {
  /** Undefined when no reliable time exists on this day. */
  time: Date | undefined;
  /** Undefined when the time follows from the sun's local position. */
  estimationRule?: EstimationRule;
}

/** The times that are available are in the order of TIME_NAMES. */
export type Schedule = Record<TimeName, ScheduleEntry>;

/** Before offsets and rounding. `timestamp` is NaN when the time does not exist. */
interface RawEntry {
  timestamp: number;
  estimationRule?: EstimationRule;
}

/** Half a day, plus the longest delay between Maghrib and Isha. */
const MAX_OFFSET_FROM_DHUHR_MS = 14 * HOUR_MS;

function getDefinition({ method, coordinates }: ScheduleOptions): MethodDefinition {
  return getMethodDefinition(method, coordinates.latitude);
}

export function getAngles(options: ScheduleOptions): Record<Twilight, number> {
  const { fajrAngle, ishaAngle } = getDefinition(options);
  return { dawn: fajrAngle, dusk: ishaAngle, ...options.customAngles };
}

export function getTwilightRule(options: ScheduleOptions, twilight: Twilight): TwilightRule {
  const methodRule = options.customAngles?.[twilight]
    ? undefined
    : getDefinition(options).twilightRule;
  return options.twilightRule ?? methodRule ?? 'gradual';
}

/** In zones across the date line, such as Samoa's, the civil date is a day off the solar date. */
function getSolarDate(
  date: CalendarDate,
  { coordinates, timeZone }: ScheduleOptions,
): CalendarDate {
  const noon = new Date(computeNoon(date, coordinates.longitude));
  return addDays(date, countDaysBetween(getCalendarDate(noon, timeZone), date));
}

function computeTwilightEntry(
  day: SolarDay,
  events: SunEvents,
  twilight: Twilight,
  options: ScheduleOptions,
): RawEntry {
  const rule = getTwilightRule(options, twilight);
  const timestamp = applyTwilightRule(rule, day, events, twilight);
  // The Moonsighting Committee's times come from observations, so they differ from its angle all year.
  const isEstimated =
    rule === 'moonsighting' ? Number.isNaN(events[twilight]) : timestamp !== events[twilight];
  return { timestamp, estimationRule: isEstimated ? rule : undefined };
}

function getIshaDelayMinutes(date: CalendarDate, options: ScheduleOptions): number | undefined {
  const { ishaDelay } = getDefinition(options);
  if (!ishaDelay || options.customAngles?.dusk) return undefined;
  // An evening belongs to the Hijri date of the following day.
  return isRamadan(addDays(date, 1), options.hijriAdjustmentDays)
    ? ishaDelay.ramadan
    : ishaDelay.usual;
}

/** An invalid date fails both comparisons. */
function filterEntry(entry: ScheduleEntry, start: Date, end: Date): ScheduleEntry {
  return entry.time && entry.time > start && entry.time < end ? entry : { time: undefined };
}

/** Near the poles, offsets can put times out of order. Dhuhr is reliable everywhere on every day. */
function discardUnorderedTimes(schedule: Schedule): Schedule {
  const noon = new Date(schedule.dhuhr.time ?? NaN);
  const dayStart = new Date(noon.getTime() - MAX_OFFSET_FROM_DHUHR_MS);
  const dayEnd = new Date(noon.getTime() + MAX_OFFSET_FROM_DHUHR_MS);

  const sunrise = filterEntry(schedule.sunrise, dayStart, noon);
  const fajr = filterEntry(schedule.fajr, dayStart, sunrise.time ?? noon);
  const maghrib = filterEntry(schedule.maghrib, noon, dayEnd);
  const isha = filterEntry(schedule.isha, maghrib.time ?? noon, dayEnd);
  const asr = filterEntry(schedule.asr, noon, maghrib.time ?? isha.time ?? dayEnd);
  return { fajr, sunrise, dhuhr: schedule.dhuhr, asr, maghrib, isha };
}

/** The five prayers and sunrise of `date`, rounded to the nearest minute. */
export function computeSchedule(date: CalendarDate, options: ScheduleOptions): Schedule {
  const { coordinates, asrRule } = options;
  const day = {
    coordinates,
    asrRule,
    date: getSolarDate(date, options),
    angles: getAngles(options),
  };
  const events = computeSunEvents(day);
  const ishaDelayMinutes = getIshaDelayMinutes(date, options);
  const rawEntries: Record<TimeName, RawEntry> = {
    fajr: computeTwilightEntry(day, events, 'dawn', options),
    sunrise: { timestamp: events.sunrise },
    dhuhr: { timestamp: events.noon },
    asr: { timestamp: events.asr },
    maghrib: { timestamp: events.sunset },
    isha: ishaDelayMinutes
      ? { timestamp: events.sunset + ishaDelayMinutes * MINUTE_MS }
      : computeTwilightEntry(day, events, 'dusk', options),
  };

  const isPolarDay =
    getEffectiveLatitude(coordinates.latitude, events.noon) !== coordinates.latitude;
  const polarRule = isPolarDay ? 'nearestLatitude' : undefined;
  const entries = TIME_NAMES.map((name): [TimeName, ScheduleEntry] => {
    const { timestamp, estimationRule = polarRule } = rawEntries[name];
    const offsetMinutes =
      (getDefinition(options).offsetMinutes[name] ?? 0) + (options.offsetMinutes?.[name] ?? 0);
    const time = new Date(Math.round(timestamp / MINUTE_MS + offsetMinutes) * MINUTE_MS);
    return [name, { time, estimationRule }];
  });
  return discardUnorderedTimes(Object.fromEntries(entries) as Schedule);
}
