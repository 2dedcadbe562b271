import { countDaysBetween, isSameDate, type CalendarDate } from '@companion/prayer/calendar-date';
import { PRAYER_NAMES } from '@companion/prayer/prayer-names';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { useLanguage } from '../../../i18n/language-context';
import {
  Column,
  createStarPath,
  Row,
  spacing,
  StarBadge,
  Text,
  TOUCH_TARGET_SIZE,
  Touchable,
} from '../../../ui';
import { GRID_TEXT_PROPS } from '../calendar';
import { formatCalendarDate, translateTimeName, usePrayerDay, useToday } from '../prayer-times';
import { usePrayerMarks, type DatedPrayer } from './prayer-marks';
import { useTrackerPause } from './use-tracker-pause';

const STAR_SIZE = 34;
const STAR_OUTLINE = createStarPath(STAR_SIZE / 2, STAR_SIZE / 2, STAR_SIZE / 2 - 2);

function isAfter(prayer: DatedPrayer, otherPrayer: DatedPrayer): boolean {
  const dayCount = countDaysBetween(otherPrayer.date, prayer.date);
  if (dayCount !== 0) return dayCount > 0;
  return PRAYER_NAMES.indexOf(prayer.name) > PRAYER_NAMES.indexOf(otherPrayer.name);
}

function PrayerStar({ isPrayed, isPaused }: { isPrayed: boolean; isPaused: boolean }): ReactNode {
  const { colors } = useUnistyles().theme;
  if (isPrayed) return <StarBadge icon={Check} size={STAR_SIZE} isSolid />;
  if (isPaused) return <StarBadge icon={Pause} tone="accent" size={STAR_SIZE} />;
  return (
    <Svg width={STAR_SIZE} height={STAR_SIZE}>
      <Path d={STAR_OUTLINE} fill="none" stroke={colors.textMuted} strokeLinejoin="round" />
    </Svg>
  );
}

/** A checkbox for each prayer of `dates` whose time has begun. */
export function WeekTable({ dates }: { dates: CalendarDate[] }): ReactNode {
  const { i18n } = useTranslation('worship/tracker');
  const language = useLanguage();
  const { listPrayedNames, toggleMark } = usePrayerMarks(dates);
  const { isPausedOnDate } = useTrackerPause();
  const today = useToday();
  const latestPrayer: DatedPrayer = usePrayerDay()?.latestPrayer ?? { name: 'isha', date: today };
  return (
    <Column gap="none" style={{ padding: spacing.xs, paddingStart: spacing.lg }}>
      <Row aria-hidden gap="none" justify="flex-end" style={{ paddingTop: spacing.sm }}>
        {PRAYER_NAMES.map((name) => (
          <View key={name} style={styles.column}>
            <Text {...GRID_TEXT_PROPS} variant="micro" scale={0.92} color="textMuted">
              {translateTimeName(name, i18n)}
            </Text>
          </View>
        ))}
      </Row>
      {dates.map((date) => (
        <Row key={date.day} gap="none">
          <Column fills>
            <Text
              variant="caption"
              weight={isSameDate(date, today) ? 'bold' : 'regular'}
              color={isSameDate(date, today) ? 'primary' : 'text'}
              maxFontSizeMultiplier={1}
            >
              {`${formatCalendarDate(date, language, 'weekday')} ${date.day}`}
            </Text>
          </Column>
          {PRAYER_NAMES.map((name) => {
            const isPrayed = listPrayedNames(date).includes(name);
            const isDisabled = !isPrayed && isAfter({ name, date }, latestPrayer);
            return (
              <Touchable
                key={name}
                role="checkbox"
                aria-label={`${translateTimeName(name, i18n)}, ${formatCalendarDate(date, language, 'full')}`}
                aria-checked={isPrayed}
                disabled={isDisabled}
                onPress={() => toggleMark({ name, date })}
                style={[styles.column, styles.checkbox(isDisabled)]}
              >
                <PrayerStar isPrayed={isPrayed} isPaused={isPausedOnDate(date)} />
              </Touchable>
            );
          })}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { width: TOUCH_TARGET_SIZE, alignItems: 'center' },
  checkbox: (isDisabled: boolean) => ({
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    opacity: isDisabled ? 0.3 : 1,
  }),
});
