import type { ScheduleEntry } from '@companion/prayer/prayer-schedule';
import type { TimeName } from '@companion/prayer/solar-times';

export type SkyPhase = 'dawn' | 'day' | 'afternoon' | 'dusk' | 'night';

const PHASE_STARTED_BY: Record<TimeName, SkyPhase> = {
  fajr: 'dawn',
  sunrise: 'day',
  dhuhr: 'day',
  asr: 'afternoon',
  asrHanafi: 'afternoon',
  maghrib: 'dusk',
  isha: 'night',
};

export function getSkyPhase(schedule: ScheduleEntry[], now: Date): SkyPhase {
  const latestEntry = schedule.filter(({ time }) => time !== undefined && time <= now).at(-1);
  return latestEntry ? PHASE_STARTED_BY[latestEntry.name] : 'night';
}
