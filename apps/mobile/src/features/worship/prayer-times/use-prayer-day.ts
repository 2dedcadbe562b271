import { getDefaultMethod } from '@companion/prayer/calculation-methods';
import { getCalendarDate, type CalendarDate } from '@companion/prayer/calendar-date';
import {
  computeSchedule,
  findNextPrayer,
  type ScheduleEntry,
  type ScheduleOptions,
  type UpcomingPrayer,
} from '@companion/prayer/prayer-schedule';
import { useMemo } from 'react';
import type { SavedLocation } from '../../../services/location';
import { schoolSetting, useSettingValue } from '../../../services/preferences';
import { useCurrentMinute } from '../../../ui/use-current-minute';
import { hijriAdjustmentSetting, methodSetting } from './prayer-settings';

export interface PrayerDay {
  now: Date;
  today: CalendarDate;
  options: ScheduleOptions;
  schedule: ScheduleEntry[];
  nextPrayer: UpcomingPrayer | undefined;
}

/** Today's times at `location` under the user's settings, updated each minute. */
export function usePrayerDay(location: SavedLocation): PrayerDay {
  const now = useCurrentMinute();
  const school = useSettingValue(schoolSetting);
  const method = useSettingValue(methodSetting) ?? getDefaultMethod(location.countryCode);
  const hijriAdjustmentDays = useSettingValue(hijriAdjustmentSetting);

  return useMemo(() => {
    const options = {
      coordinates: location,
      timeZone: location.timeZone,
      method,
      school,
      hijriAdjustmentDays,
    };
    const today = getCalendarDate(now, location.timeZone);
    return {
      now,
      today,
      options,
      schedule: computeSchedule(today, options),
      nextPrayer: findNextPrayer(now, options),
    };
  }, [now, location, method, school, hijriAdjustmentDays]);
}
