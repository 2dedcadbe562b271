import { useEffect } from 'react';
import { useDependencies } from '../../../ports/dependencies';
import type { HapticEffect } from '../../../ports/haptics';

/** Plays `effect` each time `eventCount`, which starts at 0, increases. */
export function useHapticCounter(eventCount: number, effect: HapticEffect): void {
  const { haptics } = useDependencies();
  useEffect(() => {
    if (eventCount > 0) haptics.playEffect(effect);
  }, [effect, eventCount, haptics]);
}
