import { router } from 'expo-router';
import Sunset from 'lucide-react-native/icons/sunset';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../ui';
import type { PrayerDay } from './use-prayer-day';
import { useTimeLabels } from './use-time-labels';

/** In Ramadan, counts down to the end of suhoor or to iftar. */
export function FastingCard({ prayerDay }: { prayerDay: PrayerDay }): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  const { formatClockTime, formatTimeUntil } = useTimeLabels(prayerDay);
  if (!prayerDay.nextFastingEvent) return null;

  const { name, time } = prayerDay.nextFastingEvent;
  return (
    <ListGroup>
      <ListRow
        icon={name === 'iftar' ? Sunset : Utensils}
        tone="accent"
        title={t(`fasting.${name}`, { duration: formatTimeUntil(time) })}
        subtitle={t('eventAt', {
          name: t(name === 'iftar' ? 'names.maghrib' : 'names.fajr'),
          time: formatClockTime(time),
        })}
        onPress={() => router.push('/prayer-times/month')}
      />
    </ListGroup>
  );
}
