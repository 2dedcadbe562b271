import { HOUR_MS } from '@companion/prayer/durations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../../ui';
import type { PrayerDay } from '../prayer-times';
import { useSetStatus } from './counter/use-set-progress';
import { OCCASION_ICONS } from './occasion-icons';

type DueSetId = 'morning' | 'evening' | 'sleep';

const SET_IDS_BY_PERIOD: Partial<Record<PrayerDay['periodStart']['name'], DueSetId>> = {
  fajr: 'morning',
  sunrise: 'morning',
  asr: 'evening',
  maghrib: 'evening',
  isha: 'sleep',
};

/** This close to Fajr the user has probably just woken, as for suhoor. */
const WAKING_WINDOW_MS = 2 * HOUR_MS;

function findDueSetId({ periodStart, periodEnd, now }: PrayerDay): DueSetId | undefined {
  const isNearFajr =
    periodEnd.name === 'fajr' && periodEnd.time.getTime() - now.getTime() < WAKING_WINDOW_MS;
  return isNearFajr ? undefined : SET_IDS_BY_PERIOD[periodStart.name];
}

function DueSetCard({ setId }: { setId: DueSetId }): ReactNode {
  const { t } = useTranslation('worship/adhkar');
  const { isLoading, isComplete, label } = useSetStatus(setId);
  if (isLoading || isComplete) return null;
  return (
    <Card isPadded={false}>
      <ListRow
        icon={OCCASION_ICONS[setId]}
        title={t(`due.${setId}`)}
        subtitle={label}
        onPress={() => router.push(`/adhkar/${setId}/counter`)}
      />
    </Card>
  );
}

/** The daily set of the current part of the day, until it is complete. */
export function DueAdhkarCard({ prayerDay }: { prayerDay: PrayerDay }): ReactNode {
  const setId = findDueSetId(prayerDay);
  return setId && <DueSetCard setId={setId} />;
}
