import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Globe from 'lucide-react-native/icons/globe';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListGroup, ListRow, Notice, Screen, Text } from '../../../ui';
import { CurrentPrayer } from './current-prayer';
import { DaySchedule } from './day-schedule';
import { PrayerDayGate } from './prayer-day-gate';
import { SkyPanel } from './sky-panel';
import type { PrayerDay } from './use-prayer-day';
import { useTimeLabels } from './use-time-labels';

function openPrayerSettings(): void {
  router.push('/prayer-times/settings');
}

function PrayerTimes({ prayerDay }: { prayerDay: PrayerDay }): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  const { methodLabel, timeZoneLabel } = useTimeLabels(prayerDay);
  return (
    <>
      <SkyPanel period={prayerDay.periodStart.name}>
        <CurrentPrayer prayerDay={prayerDay} />
      </SkyPanel>
      {timeZoneLabel !== undefined && (
        <Notice tone="warning" icon={Globe} message={timeZoneLabel} />
      )}
      <DaySchedule prayerDay={prayerDay} />
      <ListGroup>
        <ListRow icon={Bell} title={t('reminders')} onPress={() => router.push('/reminders')} />
        <ListRow
          icon={Table}
          title={t('timetable.title')}
          onPress={() => router.push('/prayer-times/month')}
        />
        <ListRow
          icon={CalendarDays}
          title={t('calendar')}
          onPress={() => router.push('/calendar')}
        />
        <ListRow
          icon={Settings2}
          title={t('settings.method')}
          subtitle={methodLabel}
          onPress={openPrayerSettings}
        />
      </ListGroup>
      <Text variant="caption" color="textMuted" isCentered>
        {t('calculatedNote')}
      </Text>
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
      <PrayerDayGate>{(prayerDay) => <PrayerTimes prayerDay={prayerDay} />}</PrayerDayGate>
    </Screen>
  );
}
