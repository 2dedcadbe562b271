import { listMonthDates } from '@companion/prayer/calendar-date';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { ListGroup } from '../../../ui';
import { MonthGrid } from '../calendar';
import { formatCalendarDate, formatDateRange, PeriodHeader, useToday } from '../prayer-times';
import { DayRing } from './day-ring';
import { usePrayerMarks } from './prayer-marks';
import { useTrackerPause } from './use-tracker-pause';

export function MonthOverview(): ReactNode {
  const { t } = useTranslation('worship/tracker');
  const language = useLanguage();
  const today = useToday();
  const [monthOffset, setMonthOffset] = useState(0);
  const dates = listMonthDates(today, monthOffset);
  const { listPrayedNames } = usePrayerMarks(dates);
  const { isPausedOnDate } = useTrackerPause();
  return (
    <ListGroup>
      <PeriodHeader
        unit="month"
        title={formatDateRange(dates, (date) => formatCalendarDate(date, language, 'monthAndYear'))}
        subtitle={t('markedCount', { total: dates.flatMap(listPrayedNames).length })}
        isLastPeriod={monthOffset === 0}
        onStep={(step) => setMonthOffset(monthOffset + step)}
      />
      <MonthGrid
        dates={dates}
        renderDay={(date) => (
          <DayRing
            date={date}
            prayedNames={listPrayedNames(date)}
            isPaused={isPausedOnDate(date)}
          />
        )}
      />
    </ListGroup>
  );
}
