import { useEffect, useState } from 'react';
import { useIsScreenActive } from '../../../ui/use-is-screen-active';

/** Counts the seconds during which `isRunning` holds and the player can see the screen. */
export function useElapsedSeconds(isRunning: boolean): number {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isCounting = useIsScreenActive() && isRunning;

  useEffect(() => {
    if (!isCounting) return;
    const timer = setInterval(() => setElapsedSeconds((seconds) => seconds + 1), 1000);
    return () => clearInterval(timer);
  }, [isCounting]);

  return elapsedSeconds;
}
