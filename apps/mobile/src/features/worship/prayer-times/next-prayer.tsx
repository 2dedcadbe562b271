import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { Column, Text } from '../../../ui';
import { formatTime } from './format-time';
import type { PrayerDay } from './use-prayer-day';

/** The name, time and countdown of the next prayer, for use on a `SkyPanel`. */
export function NextPrayer({ prayerDay }: { prayerDay: PrayerDay }): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  const language = useLanguage();
  const { now, nextPrayer, options } = prayerDay;
  if (!nextPrayer) return null;

  const remainingMinutes = Math.ceil((nextPrayer.time.getTime() - now.getTime()) / 60_000);
  const hours = Math.floor(remainingMinutes / 60);
  const countdown = t(hours > 0 ? 'countdown.hours' : 'countdown.minutes', {
    hours,
    minutes: remainingMinutes % 60,
  });
  return (
    <Column gap="none" align="flex-start">
      <Text variant="caption" color="onHero">
        {nextPrayer.isEstimated ? `${t('nextPrayer')} · ${t('estimated')}` : t('nextPrayer')}
      </Text>
      <Text variant="display" color="onHero">
        {t(`names.${nextPrayer.name}`)}
      </Text>
      <Text variant="heading" color="onHero">
        {formatTime(nextPrayer.time, language, options.timeZone)}
      </Text>
      <Text variant="caption" color="onHero">
        {countdown}
      </Text>
    </Column>
  );
}
