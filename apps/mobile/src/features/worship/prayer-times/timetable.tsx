import {
  getWeekday,
  isSameDate,
  WEEKDAYS,
  type CalendarDate,
} from '@companion/prayer/calendar-date';
import { TIME_NAMES } from '@companion/prayer/prayer-names';
import { computeSchedule, type Schedule } from '@companion/prayer/prayer-schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLanguage } from '../../../i18n/language-context';
import { useLocationLabel } from '../../../services/location';
import { Card, Column, Icon, spacing, Text } from '../../../ui';
import { formatCalendarDate, formatTableTime } from './format-time';
import { TIME_ICONS } from './time-names';
import { useEstimationNote } from './use-estimation-note';
import type { PrayerDay } from './use-prayer-day';
import { useTimeLabels } from './use-time-labels';

/** Seven columns share the width of a small phone. */
const CELL_TEXT_PROPS = { isCentered: true, maxFontSizeMultiplier: 1.1 } as const;

interface TimetableRowProps {
  date: CalendarDate;
  schedule: Schedule;
  prayerDay: PrayerDay;
}

function TimetableRow({
  date,
  schedule,
  prayerDay: { today, options },
}: TimetableRowProps): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  const language = useLanguage();
  const isFriday = getWeekday(date) === WEEKDAYS.friday;
  const cells = TIME_NAMES.map((name) => ({
    name,
    time: formatTableTime(schedule[name], language, options.timeZone),
  }));
  const label = [
    formatCalendarDate(date, language, 'full'),
    ...cells.map(({ name, time }) => `${t(`names.${name}`)} ${time}`),
  ].join(', ');
  const color = isFriday ? 'primary' : 'text';
  return (
    <View accessible aria-label={label} style={styles.row(isSameDate(date, today))}>
      <View style={styles.dateCell}>
        <Text {...CELL_TEXT_PROPS} variant="caption" weight="bold" color={color}>
          {date.day}
        </Text>
        <Text {...CELL_TEXT_PROPS} variant="micro" scale={0.88} color="textMuted" numberOfLines={1}>
          {formatCalendarDate(date, language, 'weekday')}
        </Text>
      </View>
      {cells.map(({ name, time }) => (
        <View key={name} style={styles.cell}>
          <Text
            {...CELL_TEXT_PROPS}
            variant="caption"
            weight={isFriday ? 'bold' : 'regular'}
            color={color}
          >
            {time}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface TimetableProps {
  title: string;
  dates: CalendarDate[];
  prayerDay: PrayerDay;
}

/** It names its place, month and method, because it is also shared as a picture. */
export function Timetable({ title, dates, prayerDay }: TimetableProps): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  const getLocationLabel = useLocationLabel();
  const { methodLabel, timeZoneLabel } = useTimeLabels(prayerDay);
  const rows = dates.map((date) => ({ date, schedule: computeSchedule(date, prayerDay.options) }));
  const estimationNote = useEstimationNote(rows.map(({ schedule }) => schedule));
  const notes = [
    methodLabel,
    timeZoneLabel,
    estimationNote && `* ${estimationNote}`,
    t('calculatedNote'),
  ];
  return (
    <Card isPadded={false}>
      <View style={styles.header}>
        <Text variant="label" color="onHero" isCentered>
          {`${getLocationLabel(prayerDay.options.location)} · ${title}`}
        </Text>
        <View aria-hidden style={styles.columnNames}>
          <View style={styles.dateCell} />
          {TIME_NAMES.map((name) => (
            <View key={name} style={styles.cell}>
              <Icon icon={TIME_ICONS[name]} size={16} color="ornament" />
              <Text {...CELL_TEXT_PROPS} variant="micro" scale={0.88} color="onHero">
                {t(name === 'sunrise' ? 'timetable.sunrise' : `names.${name}`)}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {rows.map((row) => (
        <TimetableRow key={row.date.day} {...row} prayerDay={prayerDay} />
      ))}
      <Column gap="none" style={{ padding: spacing.md }}>
        {notes.filter(Boolean).map((note) => (
          <Text key={note} variant="micro" weight="regular" color="textMuted">
            {note}
          </Text>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    gap: theme.spacing.sm,
    paddingVertical: theme.spacing.md,
    backgroundColor: theme.colors.hero,
  },
  columnNames: { flexDirection: 'row' },
  row: (isToday: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 34,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.border,
    backgroundColor: isToday ? theme.colors.primarySoft : theme.colors.surface,
  }),
  dateCell: {
    width: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingStart: theme.spacing.sm,
  },
  cell: { flex: 1, alignItems: 'center' },
}));
