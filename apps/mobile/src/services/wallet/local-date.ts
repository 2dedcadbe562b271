import { formatIsoDate, getCalendarDate } from '@companion/prayer/calendar-date';

/** Today in the device's time zone, as YYYY-MM-DD. */
export function getLocalDate(): string {
  return formatIsoDate(getCalendarDate(new Date()));
}
