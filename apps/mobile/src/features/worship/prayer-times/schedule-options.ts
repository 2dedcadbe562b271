import type { SchoolPreference } from '@companion/contracts/school';
import { getDefaultAsrRule } from '@companion/prayer/asr-rule';
import { getDefaultMethod, type CalculationMethod } from '@companion/prayer/calculation-methods';
import type { ScheduleOptions } from '@companion/prayer/prayer-schedule';
import { useMemo } from 'react';
import type { RxDatabase } from 'rxdb/plugins/core';
import { locationSetting, resolveTimeZone, type SavedLocation } from '../../../services/location';
import { readSetting, schoolSetting, useSettingValue } from '../../../services/preferences';
import {
  adjustmentsSetting,
  hijriAdjustmentSetting,
  methodSetting,
  type PrayerAdjustments,
} from './prayer-settings';

interface PrayerSettings {
  location: SavedLocation | null;
  method: CalculationMethod | null;
  school: SchoolPreference;
  hijriAdjustmentDays: number;
  adjustments: PrayerAdjustments;
}

export interface LocatedScheduleOptions extends ScheduleOptions {
  location: SavedLocation;
}

function createScheduleOptions({
  location,
  method,
  school,
  hijriAdjustmentDays,
  adjustments,
}: PrayerSettings): LocatedScheduleOptions | undefined {
  if (!location) return undefined;
  return {
    ...adjustments,
    location,
    coordinates: location,
    timeZone: location.timeZone && resolveTimeZone(location.timeZone),
    method: method ?? getDefaultMethod(location.countryCode),
    asrRule: adjustments.asrRule ?? getDefaultAsrRule(school, location.countryCode),
    hijriAdjustmentDays,
  };
}

/** Undefined until a location is known. */
export function useScheduleOptions(): LocatedScheduleOptions | undefined {
  const location = useSettingValue(locationSetting);
  const method = useSettingValue(methodSetting);
  const school = useSettingValue(schoolSetting);
  const hijriAdjustmentDays = useSettingValue(hijriAdjustmentSetting);
  const adjustments = useSettingValue(adjustmentsSetting);
  return useMemo(
    () => createScheduleOptions({ location, method, school, hijriAdjustmentDays, adjustments }),
    [location, method, school, hijriAdjustmentDays, adjustments],
  );
}

export async function readScheduleOptions(
  database: RxDatabase,
): Promise<LocatedScheduleOptions | undefined> {
  return createScheduleOptions({
    location: await readSetting(database, locationSetting),
    method: await readSetting(database, methodSetting),
    school: await readSetting(database, schoolSetting),
    hijriAdjustmentDays: await readSetting(database, hijriAdjustmentSetting),
    adjustments: await readSetting(database, adjustmentsSetting),
  });
}
