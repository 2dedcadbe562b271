import type { ReactNode } from 'react';
import { LocationGate } from '../../../services/location';
import { usePrayerDay, type PrayerDay } from './use-prayer-day';

/** Obtains a location, and then renders `children` with its prayer times. */
export function PrayerDayGate({
  children,
}: {
  children: (prayerDay: PrayerDay) => ReactNode;
}): ReactNode {
  const prayerDay = usePrayerDay();
  return <LocationGate>{() => prayerDay && children(prayerDay)}</LocationGate>;
}
