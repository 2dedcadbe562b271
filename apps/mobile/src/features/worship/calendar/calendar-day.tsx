import { getWeekday, type CalendarDate } from '@companion/prayer/calendar-date';
import { computeHijriDate } from '@companion/prayer/hijri-date';
import { findOccasion, isFastRecommended } from '@companion/prayer/observances';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLanguage } from '../../../i18n/language-context';
import { useSettingValue } from '../../../services/preferences';
import { Row, StarBadge, Text } from '../../../ui';
import { formatCalendarDate, hijriAdjustmentSetting, useHijriLabels } from '../prayer-times';
import { GRID_TEXT_PROPS } from './month-grid';

const NUMBER_SIZE = 34;

export function FastMarker(): ReactNode {
  return <View style={styles.fastMarker} />;
}

export function CalendarDay({
  date,
  isToday,
}: {
  date: CalendarDate;
  isToday: boolean;
}): ReactNode {
  const { t } = useTranslation('worship/calendar');
  const language = useLanguage();
  const { formatHijriDate } = useHijriLabels();
  const hijriDate = computeHijriDate(date, useSettingValue(hijriAdjustmentSetting));
  if (!hijriDate) return null;

  const occasion = findOccasion(hijriDate);
  const isFastDay = isFastRecommended(hijriDate, getWeekday(date));
  const label = [
    isToday && t('today'),
    formatHijriDate(date),
    formatCalendarDate(date, language, 'full'),
    occasion && t(`occasions.${occasion.id}.title`),
    isFastDay && t('recommendedFast'),
  ];
  const dayNumber = (
    <Text {...GRID_TEXT_PROPS} variant="label" color={occasion ? 'accent' : 'text'}>
      {hijriDate.day}
    </Text>
  );
  return (
    <View accessible aria-label={label.filter(Boolean).join(', ')} style={styles.day(isToday)}>
      <View style={styles.number}>
        {occasion ? (
          <StarBadge tone="accent" size={NUMBER_SIZE}>
            {dayNumber}
          </StarBadge>
        ) : (
          dayNumber
        )}
      </View>
      <Row gap="xs">
        <Text {...GRID_TEXT_PROPS} variant="micro" weight="regular" color="textMuted">
          {date.day}
        </Text>
        {isFastDay && <FastMarker />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  day: (isToday: boolean) => ({
    alignItems: 'center',
    marginHorizontal: 2,
    paddingVertical: 1,
    backgroundColor: theme.colors.background,
    borderRadius: theme.radius.md,
    borderWidth: 1.5,
    borderColor: isToday ? theme.colors.primary : 'transparent',
  }),
  number: { minHeight: NUMBER_SIZE, justifyContent: 'center' },
  fastMarker: {
    width: 7,
    height: 7,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.primary,
  },
}));
