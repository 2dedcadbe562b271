import { useEffect, useState } from 'react';

const RESULT_DELAY_MS = 1000;

/** Becomes true shortly after `isComplete`, so that the player sees the finished board. */
export function useIsResultVisible(isComplete: boolean): boolean {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    if (!isComplete) return;
    const timer = setTimeout(() => setIsVisible(true), RESULT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isComplete]);

  return isVisible;
}
