import { addDays, listDates } from '@companion/prayer/calendar-date';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { Card, Column, Icon, Row, Text } from '../../../ui';
import { GRID_TEXT_PROPS } from '../calendar';
import { formatCalendarDate, useToday } from '../prayer-times';
import { DayRing } from './day-ring';
import { usePrayerMarks } from './prayer-marks';
import { useTrackerPause } from './use-tracker-pause';

/** The last seven days. It opens the tracker. */
export function TrackerSummaryCard(): ReactNode {
  const { t } = useTranslation('worship/tracker');
  const language = useLanguage();
  const dates = listDates(addDays(useToday(), -6), 7);
  const { listPrayedNames } = usePrayerMarks(dates);
  const { isPausedOnDate } = useTrackerPause();
  return (
    <Card aria-label={t('title')} onPress={() => router.push('/tracker')}>
      <Row justify="space-between">
        <Text variant="label">{t('title')}</Text>
        <Icon icon={ChevronRight} size={18} color="textMuted" isDirectional />
      </Row>
      <Row gap="none">
        {dates.map((date) => (
          <Column key={date.day} gap="none" fills>
            <DayRing
              date={date}
              prayedNames={listPrayedNames(date)}
              isPaused={isPausedOnDate(date)}
            />
            <Text {...GRID_TEXT_PROPS} variant="micro" scale={0.88} color="textMuted">
              {formatCalendarDate(date, language, 'weekday')}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
