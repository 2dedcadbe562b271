import { MINUTE_MS } from '@companion/prayer/durations';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { formatTime } from './format-time';
import { hasMosqueAdjustments } from './prayer-settings';
import type { PrayerDay } from './use-prayer-day';

interface TimeLabels {
  formatClockTime: (time: Date) => string;
  /** Returns "1 h 8 min". */
  formatTimeUntil: (time: Date) => string;
  methodLabel: string;
  /** Undefined when the phone's clock shows the location's time. */
  timeZoneLabel: string | undefined;
}

export function useTimeLabels({ now, options }: PrayerDay): TimeLabels {
  const { t } = useTranslation('worship/prayer-times');
  const language = useLanguage();
  const formatClockTime = (time: Date): string => formatTime(time, language, options.timeZone);

  function formatTimeUntil(time: Date): string {
    const totalMinutes = Math.ceil((time.getTime() - now.getTime()) / MINUTE_MS);
    const hours = Math.floor(totalMinutes / 60);
    return t(hours > 0 ? 'duration.hours' : 'duration.minutes', {
      hours,
      minutes: totalMinutes % 60,
    });
  }

  const method = t(`methods.${options.method}`);
  const timeZone = options.location.timeZone?.replaceAll('_', ' ');
  const isPhoneTime = formatClockTime(now) === formatTime(now, language, undefined);
  return {
    formatClockTime,
    formatTimeUntil,
    methodLabel: hasMosqueAdjustments(options) ? t('adjustedMethod', { method }) : method,
    timeZoneLabel: isPhoneTime ? undefined : t('timeZone', { timeZone }),
  };
}
