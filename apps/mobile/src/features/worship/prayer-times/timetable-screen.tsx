import { listMonthDates } from '@companion/prayer/calendar-date';
import Share from 'lucide-react-native/icons/share-2';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../../i18n/language-context';
import { Button, Column, Screen, useShareView } from '../../../ui';
import { formatCalendarDate, formatDateRange } from './format-time';
import { PeriodHeader } from './period-header';
import { PrayerDayGate } from './prayer-day-gate';
import { useScheduleOptions } from './schedule-options';
import { Timetable } from './timetable';
import { useHijriLabels } from './use-hijri-labels';
import { useToday } from './use-prayer-day';

export function TimetableScreen(): ReactNode {
  const { t } = useTranslation(['worship/prayer-times', 'common']);
  const language = useLanguage();
  const { formatHijriMonth } = useHijriLabels();
  const hasLocation = useScheduleOptions() !== undefined;
  const timetableRef = useRef<View>(null);
  const shareTimetable = useShareView(timetableRef, 'timetable.png');
  const [monthOffset, setMonthOffset] = useState(0);
  const dates = listMonthDates(useToday(), monthOffset);
  const title = formatDateRange(dates, (date) =>
    formatCalendarDate(date, language, 'monthAndYear'),
  );

  return (
    <Screen
      title={t('timetable.title')}
      footer={
        hasLocation && <Button icon={Share} label={t('common:share')} onPress={shareTimetable} />
      }
    >
      <PrayerDayGate>
        {(prayerDay) => (
          <Column gap="none">
            <PeriodHeader
              unit="month"
              title={title}
              subtitle={formatDateRange(dates, formatHijriMonth)}
              onStep={(step) => setMonthOffset(monthOffset + step)}
            />
            <View ref={timetableRef} collapsable={false}>
              <Timetable title={title} dates={dates} prayerDay={prayerDay} />
            </View>
          </Column>
        )}
      </PrayerDayGate>
    </Screen>
  );
}
