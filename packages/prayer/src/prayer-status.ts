import { addDays, getCalendarDate, listDates, type CalendarDate } from './calendar-date';
import { isRamadan } from './hijri-date';
import { TIME_NAMES, type PrayerName, type TimeName } from './prayer-names';
import { computeSchedule, type ScheduleOptions } from './prayer-schedule';

export interface ScheduleEvent<Name extends TimeName = TimeName> {
  name: Name;
  /** The day whose schedule holds the event. An Isha after midnight belongs to the previous day. */
  date: CalendarDate;
  time: Date;
}

export interface FastingEvent {
  name: 'suhoorEnd' | 'iftar';
  time: Date;
}

export interface PrayerStatus {
  /** The event that began the current period. After sunrise no prayer is current. */
  periodStart: ScheduleEvent;
  periodEnd: ScheduleEvent;
  /** The current prayer, or Fajr between sunrise and Dhuhr. */
  latestPrayer: ScheduleEvent<PrayerName>;
  nextPrayer: ScheduleEvent<PrayerName>;
  /** The day whose Hijri date applies now. From Maghrib it is the following day. */
  islamicDay: CalendarDate;
  /** Undefined outside Ramadan. */
  nextFastingEvent: FastingEvent | undefined;
}

function listEvents(date: CalendarDate, options: ScheduleOptions): ScheduleEvent[] {
  const schedule = computeSchedule(date, options);
  return TIME_NAMES.flatMap((name) => {
    const { time } = schedule[name];
    return time ? { name, date, time } : [];
  });
}

function isPrayer(event: ScheduleEvent): event is ScheduleEvent<PrayerName> {
  return event.name !== 'sunrise';
}

function findFastingEvent(futureEvents: ScheduleEvent[]): FastingEvent | undefined {
  const event = futureEvents.find(({ name }) => name === 'fajr' || name === 'maghrib');
  return event && { name: event.name === 'fajr' ? 'suhoorEnd' : 'iftar', time: event.time };
}

export function computePrayerStatus(now: Date, options: ScheduleOptions): PrayerStatus {
  const yesterday = addDays(getCalendarDate(now, options.timeZone), -1);
  const events = listDates(yesterday, 3).flatMap((date) => listEvents(date, options));
  const pastEvents = events.filter(({ time }) => time <= now);
  const futureEvents = events.filter(({ time }) => time > now);

  const periodStart = pastEvents.at(-1);
  const [periodEnd] = futureEvents;
  const latestPrayer = pastEvents.filter(isPrayer).at(-1);
  const nextPrayer = futureEvents.find(isPrayer);
  if (!periodStart || !periodEnd || !latestPrayer || !nextPrayer) {
    throw new RangeError(`now must lie between two Dhuhr times, received ${now.toISOString()}`);
  }

  const isNight = periodStart.name === 'maghrib' || periodStart.name === 'isha';
  const islamicDay = addDays(periodStart.date, isNight ? 1 : 0);
  const nextFastingEvent = isRamadan(islamicDay, options.hijriAdjustmentDays)
    ? findFastingEvent(futureEvents)
    : undefined;
  return { periodStart, periodEnd, latestPrayer, nextPrayer, islamicDay, nextFastingEvent };
}
