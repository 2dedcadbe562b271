import { isSameDate, listWeeks, type CalendarDate } from '@companion/prayer/calendar-date';
import type { ReactNode } from 'react';
import { useLanguage } from '../../../i18n/language-context';
import { Column, Row, spacing, Text } from '../../../ui';
import { formatCalendarDate } from '../prayer-times';

/** Seven columns share the width of a small phone. */
export const GRID_TEXT_PROPS = { isCentered: true, maxFontSizeMultiplier: 1.15 } as const;

interface MonthGridProps {
  /** Consecutive days. */
  dates: CalendarDate[];
  renderDay: (date: CalendarDate) => ReactNode;
}

export function MonthGrid({ dates, renderDay }: MonthGridProps): ReactNode {
  const language = useLanguage();
  const weeks = listWeeks(dates);
  return (
    <Column gap="xs" style={{ paddingHorizontal: spacing.xs, paddingVertical: spacing.sm }}>
      <Row aria-hidden gap="none">
        {weeks[0]?.map((date) => (
          <Column key={date.day} fills>
            <Text {...GRID_TEXT_PROPS} variant="micro" scale={0.88} color="textMuted">
              {formatCalendarDate(date, language, 'weekday')}
            </Text>
          </Column>
        ))}
      </Row>
      {weeks.map((week, weekIndex) => (
        <Row key={weekIndex} gap="none">
          {week.map((date) => (
            <Column key={date.day} fills>
              {dates.some((monthDate) => isSameDate(monthDate, date)) && renderDay(date)}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
