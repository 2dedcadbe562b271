import { addDays, listWeekDates } from '@companion/prayer/calendar-date';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { Chip, ListGroup, Row, Screen, Text } from '../../../ui';
import { formatCalendarDate, formatDateRange, PeriodHeader, useToday } from '../prayer-times';
import { MakeUpCounts } from './make-up-counts';
import { MonthOverview } from './month-overview';
import { PauseSwitch } from './pause-switch';
import { usePrayerMarks } from './prayer-marks';
import { WeekTable } from './week-table';

const VIEWS = ['week', 'month'] as const;

function WeekOverview(): ReactNode {
  const { t } = useTranslation('worship/tracker');
  const language = useLanguage();
  const [weekOffset, setWeekOffset] = useState(0);
  const dates = listWeekDates(addDays(useToday(), 7 * weekOffset));
  const { listPrayedNames } = usePrayerMarks(dates);
  return (
    <ListGroup>
      <PeriodHeader
        unit="week"
        title={formatDateRange(dates, (date) => formatCalendarDate(date, language, 'dayAndMonth'))}
        subtitle={t('markedCount', { total: dates.flatMap(listPrayedNames).length })}
        isLastPeriod={weekOffset === 0}
        onStep={(step) => setWeekOffset(weekOffset + step)}
      />
      <WeekTable dates={dates} />
    </ListGroup>
  );
}

export function TrackerScreen(): ReactNode {
  const { t } = useTranslation('worship/tracker');
  const [selectedView, setSelectedView] = useState<(typeof VIEWS)[number]>('week');
  return (
    <Screen title={t('title')}>
      <Row role="radiogroup" gap="sm">
        {VIEWS.map((view) => (
          <Chip
            key={view}
            label={t(`views.${view}`)}
            isSelected={view === selectedView}
            onPress={() => setSelectedView(view)}
          />
        ))}
      </Row>
      {selectedView === 'week' ? <WeekOverview /> : <MonthOverview />}
      <PauseSwitch />
      <MakeUpCounts />
      <Text variant="caption" color="textMuted" isCentered>
        {t('privacy')}
      </Text>
    </Screen>
  );
}
