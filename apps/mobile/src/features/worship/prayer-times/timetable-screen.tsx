import { listMonthDates } from '@companion/prayer/calendar-date';
import Share from 'lucide-react-native/icons/share-2';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../../i18n/language-context';
import { useDependencies } from '../../../ports/dependencies';
import { Button, Column, Screen, useFailureToast } from '../../../ui';
import { formatCalendarDate, formatDateRange } from './format-time';
import { PeriodHeader } from './period-header';
import { PrayerDayGate } from './prayer-day-gate';
import { useScheduleOptions } from './schedule-options';
import { Timetable } from './timetable';
import { useHijriLabels } from './use-hijri-labels';
import { useToday } from './use-prayer-day';

const IMAGE_PATH = 'prayer-times/timetable.png';

export function TimetableScreen(): ReactNode {
  const { t } = useTranslation(['worship/prayer-times', 'common']);
  const language = useLanguage();
  const { fileStore, sharing, viewCapture } = useDependencies();
  const showFailure = useFailureToast();
  const { formatHijriMonth } = useHijriLabels();
  const hasLocation = useScheduleOptions() !== undefined;
  const timetableRef = useRef<View>(null);
  const [monthOffset, setMonthOffset] = useState(0);
  const dates = listMonthDates(useToday(), monthOffset);
  const title = formatDateRange(dates, (date) =>
    formatCalendarDate(date, language, 'monthAndYear'),
  );

  async function shareTimetable(): Promise<void> {
    await fileStore.writeFile(IMAGE_PATH, await viewCapture.captureView(timetableRef));
    await sharing.shareFile(fileStore.getUri(IMAGE_PATH), 'image/png');
  }

  return (
    <Screen
      title={t('timetable.title')}
      footer={
        hasLocation && (
          <Button
            icon={Share}
            label={t('common:share')}
            onPress={() => void shareTimetable().catch(showFailure)}
          />
        )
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
