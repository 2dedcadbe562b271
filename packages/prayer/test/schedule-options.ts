import type { ScheduleOptions } from '../src/prayer-schedule';

export function createOptions(
  latitude: number,
  longitude: number,
  overrides: Partial<ScheduleOptions> = {},
): ScheduleOptions {
  return {
    coordinates: { latitude, longitude },
    timeZone: 'UTC',
    method: 'MuslimWorldLeague',
    asrRule: 'standard',
    hijriAdjustmentDays: 0,
    ...overrides,
  };
}

export const LONDON = createOptions(51.5074, -0.1278, { timeZone: 'Europe/London' });
export const REYKJAVIK = createOptions(64.14, -21.9, { timeZone: 'Atlantic/Reykjavik' });
export const TROMSO = createOptions(69.6492, 18.9553, { timeZone: 'Europe/Oslo' });
export const APIA = createOptions(-13.83, -171.77, { timeZone: 'Pacific/Apia' });
