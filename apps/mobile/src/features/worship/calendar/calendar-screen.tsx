import { addDays, isSameDate, type CalendarDate } from '@companion/prayer/calendar-date';
import { listHijriMonthDates } from '@companion/prayer/hijri-date';
import { router } from 'expo-router';
import Library from 'lucide-react-native/icons/library';
import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { useSettingValue } from '../../../services/preferences';
import {
  Button,
  ListGroup,
  ListRow,
  Notice,
  Row,
  Screen,
  spacing,
  StarBadge,
  Text,
} from '../../../ui';
import {
  formatCalendarDate,
  formatDateRange,
  HijriAdjustment,
  hijriAdjustmentSetting,
  PeriodHeader,
  useHijriLabels,
  useIslamicDay,
} from '../prayer-times';
import { CalendarDay, FastMarker } from './calendar-day';
import { MonthGrid } from './month-grid';
import { ObservanceList } from './observance-list';

const LUNAR_MONTH_DAYS = 30;

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row gap="sm">
      {children}
      <Text variant="micro" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation('worship/calendar');
  const language = useLanguage();
  const { formatHijriMonth } = useHijriLabels();
  const islamicDay = useIslamicDay();
  const [browsedDate, setBrowsedDate] = useState<CalendarDate>();
  const shownDate = browsedDate ?? islamicDay;
  const dates = listHijriMonthDates(shownDate, useSettingValue(hijriAdjustmentSetting));
  const middleDate = dates[LUNAR_MONTH_DAYS / 2] ?? shownDate;
  const isToday = (date: CalendarDate): boolean => isSameDate(date, islamicDay);
  return (
    <Screen title={t('title')}>
      <ListGroup>
        <PeriodHeader
          unit="month"
          title={formatHijriMonth(shownDate)}
          subtitle={formatDateRange(dates, (date) =>
            formatCalendarDate(date, language, 'monthAndYear'),
          )}
          onStep={(step) => setBrowsedDate(addDays(middleDate, step * LUNAR_MONTH_DAYS))}
        />
        <MonthGrid
          dates={dates}
          renderDay={(date) => <CalendarDay date={date} isToday={isToday(date)} />}
        />
        <Row gap="lg" justify="center" wraps style={{ padding: spacing.md }}>
          <LegendItem label={t('occasion')}>
            <StarBadge tone="accent" size={18} />
          </LegendItem>
          <LegendItem label={t('recommendedFast')}>
            <FastMarker />
          </LegendItem>
        </Row>
        {!dates.some(isToday) && (
          <Button
            variant="plain"
            label={t('backToToday')}
            onPress={() => setBrowsedDate(undefined)}
          />
        )}
      </ListGroup>
      <Notice icon={Moon} message={t('sightingNote')} />
      <ObservanceList dates={dates} />
      <ListGroup>
        <ListRow
          icon={Library}
          title={t('fastingEvidence')}
          onPress={() => router.push('/topics/fasting-recommended-days')}
        />
      </ListGroup>
      <HijriAdjustment />
    </Screen>
  );
}
