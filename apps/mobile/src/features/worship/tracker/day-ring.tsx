import type { CalendarDate } from '@companion/prayer/calendar-date';
import { PRAYER_NAMES, type PrayerName } from '@companion/prayer/prayer-names';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import { useLanguage } from '../../../i18n/language-context';
import { Column, Text } from '../../../ui';
import { GRID_TEXT_PROPS } from '../calendar';
import { formatCalendarDate } from '../prayer-times';

interface DayRingProps {
  date: CalendarDate;
  prayedNames: PrayerName[];
  isPaused: boolean;
}

const RING_SIZE = 40;
const RING_RADIUS = 16;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const ARC_GAP = 3;
const ARC_LENGTH = CIRCUMFERENCE / PRAYER_NAMES.length - ARC_GAP;

/** One arc for each prayer, clockwise from the top. A paused day is a filled disc. */
function PrayerArcs({ prayedNames, isPaused }: Omit<DayRingProps, 'date'>): ReactNode {
  const { colors } = useUnistyles().theme;
  const unmarkedColor = isPaused ? colors.accentSoft : colors.border;
  return (
    <View style={{ position: 'absolute' }}>
      <Svg width={RING_SIZE} height={RING_SIZE} viewBox="-20 -20 40 40">
        {isPaused && <Circle r={RING_RADIUS + 1.5} fill={colors.accentSoft} />}
        {PRAYER_NAMES.map((name, index) => (
          <Circle
            key={name}
            r={RING_RADIUS}
            fill="none"
            stroke={prayedNames.includes(name) ? colors.primary : unmarkedColor}
            strokeWidth={3}
            strokeDasharray={[ARC_LENGTH, CIRCUMFERENCE]}
            transform={`rotate(${(index * 360) / PRAYER_NAMES.length - 85})`}
          />
        ))}
      </Svg>
    </View>
  );
}

export function DayRing({ date, prayedNames, isPaused }: DayRingProps): ReactNode {
  const { t } = useTranslation('worship/tracker');
  const dateLabel = formatCalendarDate(date, useLanguage(), 'full');
  const status = isPaused ? t('paused') : t('markedCount', { total: prayedNames.length });
  return (
    <Column
      accessible
      aria-label={`${dateLabel}, ${status}`}
      align="center"
      justify="center"
      style={{ height: RING_SIZE }}
    >
      <PrayerArcs prayedNames={prayedNames} isPaused={isPaused} />
      <Text {...GRID_TEXT_PROPS} variant="caption">
        {date.day}
      </Text>
    </Column>
  );
}
