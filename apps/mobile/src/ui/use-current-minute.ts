import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useIsScreenActive } from './use-is-screen-active';

const MINUTE_MS = 60_000;
const POLL_INTERVAL_MS = 1000;

function getMinuteTimestamp(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** The start of the current minute. The caller renders again each minute while its screen is active. */
export function useCurrentMinute(): Date {
  const isActive = useIsScreenActive();
  const subscribe = useCallback(
    (listener: () => void) => {
      const timer = isActive ? setInterval(listener, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isActive],
  );
  const timestamp = useSyncExternalStore(subscribe, getMinuteTimestamp);
  return useMemo(() => new Date(timestamp), [timestamp]);
}
