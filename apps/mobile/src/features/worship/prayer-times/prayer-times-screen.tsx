import { router } from 'expo-router';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationGate, type SavedLocation } from '../../../services/location';
import { Column, IconButton, ListGroup, ListRow, Screen, Text } from '../../../ui';
import { DaySchedule } from './day-schedule';
import { NextPrayer } from './next-prayer';
import { SkyPanel } from './sky-panel';
import { getSkyPhase } from './sky-phase';
import { usePrayerDay } from './use-prayer-day';

function openPrayerSettings(): void {
  router.push('/prayer-times/settings');
}

function PrayerTimes({ location }: { location: SavedLocation }): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  const prayerDay = usePrayerDay(location);
  const { method, timeZone } = prayerDay.options;
  return (
    <>
      <SkyPanel phase={getSkyPhase(prayerDay.schedule, prayerDay.now)}>
        <NextPrayer prayerDay={prayerDay} />
      </SkyPanel>
      <DaySchedule prayerDay={prayerDay} />
      <ListGroup>
        <ListRow
          title={t('settings.method')}
          subtitle={t(`methods.${method}`)}
          onPress={openPrayerSettings}
        />
      </ListGroup>
      <Column gap="xs">
        {timeZone !== undefined && (
          <Text variant="caption" isCentered>
            {t('timeZone', { timeZone: timeZone.replaceAll('_', ' ') })}
          </Text>
        )}
        <Text variant="caption" color="textMuted" isCentered>
          {t('calculatedNote')}
        </Text>
      </Column>
    </>
  );
}

export function PrayerTimesScreen(): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  return (
    <Screen
      title={t('title')}
      headerAction={
        <IconButton icon={Settings2} label={t('settings.title')} onPress={openPrayerSettings} />
      }
    >
      <LocationGate>{(location) => <PrayerTimes location={location} />}</LocationGate>
    </Screen>
  );
}
