import { getCalendarDate, type CalendarDate } from '@companion/prayer/calendar-date';
import { computePrayerStatus, type PrayerStatus } from '@companion/prayer/prayer-status';
import { useMemo } from 'react';
import { useCurrentMinute } from '../../../ui/use-current-minute';
import { useScheduleOptions, type LocatedScheduleOptions } from './schedule-options';

export interface PrayerDay extends PrayerStatus {
  now: Date;
  today: CalendarDate;
  options: LocatedScheduleOptions;
}

/** The current and next prayer, updated each minute. Undefined until a location is known. */
export function usePrayerDay(): PrayerDay | undefined {
  const now = useCurrentMinute();
  const options = useScheduleOptions();
  return useMemo(
    () =>
      options && {
        ...computePrayerStatus(now, options),
        now,
        today: getCalendarDate(now, options.timeZone),
        options,
      },
    [now, options],
  );
}

/** The date at the user's location, or on the device when no location is known. */
export function useToday(): CalendarDate {
  return getCalendarDate(useCurrentMinute(), useScheduleOptions()?.timeZone);
}

/** The day whose Hijri date applies now. Without a location it changes at midnight, not at Maghrib. */
export function useIslamicDay(): CalendarDate {
  const today = useToday();
  return usePrayerDay()?.islamicDay ?? today;
}
