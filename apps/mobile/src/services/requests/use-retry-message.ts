import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

const MINUTE_MS = 60_000;
const TICK_INTERVAL_MS = 1000;
/** A longer wait is given in hours. */
const MAX_MINUTE_COUNT = 90;

/** Says how long remains until `retryTime`, rounded up, and counts down. */
export function useRetryMessage(retryTime: number | undefined): string | undefined {
  const { t } = useTranslation('requests');
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (retryTime === undefined) return;
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [retryTime]);

  if (retryTime === undefined) return undefined;
  const minuteCount = Math.ceil((retryTime - now) / MINUTE_MS);
  if (minuteCount <= 0) return t('retry.now');
  if (minuteCount === 1) return t('retry.withinMinute');
  if (minuteCount <= MAX_MINUTE_COUNT) return t('retry.inMinutes', { minutes: minuteCount });
  return t('retry.inHours', { hours: Math.ceil(minuteCount / 60) });
}
