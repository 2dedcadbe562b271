import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Text } from '../../../ui';
import type { PrayerDay } from './use-prayer-day';
import { useTimeLabels } from './use-time-labels';

/** The current prayer and its end, or after sunrise the next prayer, for use on a `SkyPanel`. */
export function CurrentPrayer({ prayerDay }: { prayerDay: PrayerDay }): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  const { formatClockTime, formatTimeUntil } = useTimeLabels(prayerDay);
  const { periodStart, periodEnd } = prayerDay;
  const isPrayerTime = periodStart.name !== 'sunrise';
  const duration = formatTimeUntil(periodEnd.time);
  const time = formatClockTime(periodEnd.time);
  const endName = t(`names.${periodEnd.name}`);
  return (
    <Column accessible gap="none" align="flex-start">
      <Text variant="caption" color="onHero">
        {t(isPrayerTime ? 'currentPrayer' : 'nextPrayer')}
      </Text>
      <Text variant="display" color="onHero" maxFontSizeMultiplier={1}>
        {isPrayerTime ? t(`names.${periodStart.name}`) : endName}
      </Text>
      <Text variant="label" weight="bold" color="onHero">
        {t(isPrayerTime ? 'endsIn' : 'startsIn', { duration })}
      </Text>
      <Text variant="caption" color="onHero">
        {isPrayerTime ? t('eventAt', { name: endName, time }) : time}
      </Text>
    </Column>
  );
}
