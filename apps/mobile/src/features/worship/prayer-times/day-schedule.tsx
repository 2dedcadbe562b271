import { addDays } from '@companion/prayer/calendar-date';
import { computeSchedule, isSamePrayer } from '@companion/prayer/prayer-schedule';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { Button, Column, IconButton, ListGroup, Notice, Row, spacing, Text } from '../../../ui';
import { formatCalendarDate } from './format-time';
import { ScheduleRow } from './schedule-row';
import { useHijriLabel } from './use-hijri-label';
import type { PrayerDay } from './use-prayer-day';

/** The times of one day, with controls that step through the days. */
export function DaySchedule({ prayerDay }: { prayerDay: PrayerDay }): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  const language = useLanguage();
  const [dayOffset, setDayOffset] = useState(0);
  const { today, options, nextPrayer } = prayerDay;
  const date = addDays(today, dayOffset);
  const hijriLabel = useHijriLabel(date);
  const schedule = computeSchedule(date, options);
  return (
    <>
      <ListGroup>
        <Row gap="none" style={{ paddingVertical: spacing.sm }}>
          <IconButton
            icon={ChevronLeft}
            isDirectional
            label={t('previousDay')}
            onPress={() => setDayOffset(dayOffset - 1)}
          />
          <Column gap="none" fills>
            <Text variant="label" isCentered>
              {formatCalendarDate(date, language)}
            </Text>
            <Text variant="caption" color="textMuted" isCentered>
              {hijriLabel}
            </Text>
          </Column>
          <IconButton
            icon={ChevronRight}
            isDirectional
            label={t('nextDay')}
            onPress={() => setDayOffset(dayOffset + 1)}
          />
        </Row>
        {schedule.map((entry) => (
          <ScheduleRow
            key={entry.name}
            entry={entry}
            timeZone={options.timeZone}
            isNext={isSamePrayer(entry, nextPrayer)}
          />
        ))}
        {dayOffset !== 0 && (
          <Button variant="plain" label={t('backToToday')} onPress={() => setDayOffset(0)} />
        )}
      </ListGroup>
      {schedule.some(({ time }) => time === undefined) && (
        <Notice tone="warning" message={t('unavailableNote')} />
      )}
      {schedule.some(({ isEstimated }) => isEstimated) && <Notice message={t('estimatedNote')} />}
    </>
  );
}
