import { countDaysBetween, isSameDate } from '@companion/prayer/calendar-date';
import { PRAYER_NAMES, type PrayerName } from '@companion/prayer/prayer-names';
import { computeSchedule } from '@companion/prayer/prayer-schedule';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLanguage } from '../../../i18n/language-context';
import { Icon, Row, Text, Touchable } from '../../../ui';
import { formatTableTime } from './format-time';
import type { PrayerDay } from './use-prayer-day';
import { useTimeLabels } from './use-time-labels';

/** Five columns share the width of a small phone. */
const MAX_FONT_SCALE = 1.25;

interface PrayerStripProps {
  prayerDay: PrayerDay;
  /** Of the day of the next prayer. */
  prayedNames: PrayerName[];
}

/** The day of the next prayer in one row, for the footer of a `SkyPanel`. It opens the prayer times. */
export function PrayerStrip({ prayerDay, prayedNames }: PrayerStripProps): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  const language = useLanguage();
  const { timeZoneLabel } = useTimeLabels(prayerDay);
  const { today, periodStart, nextPrayer, options } = prayerDay;
  const schedule = computeSchedule(nextPrayer.date, options);
  const isCurrentListed =
    periodStart.name !== 'sunrise' && isSameDate(periodStart.date, nextPrayer.date);
  const highlightedName = isCurrentListed ? periodStart.name : nextPrayer.name;
  const notes = [
    countDaysBetween(today, nextPrayer.date) > 0 && t('tomorrow'),
    PRAYER_NAMES.some((name) => schedule[name].estimationRule) && `* ${t('estimated')}`,
    timeZoneLabel,
  ].filter(Boolean);
  return (
    <Touchable
      accessibilityHint={t('title')}
      onPress={() => router.push('/prayer-times')}
      style={styles.strip}
    >
      {notes.length > 0 && (
        <Text variant="micro" color="onHeroMuted" isCentered>
          {notes.join(' · ')}
        </Text>
      )}
      <Row gap="none" align="stretch">
        {PRAYER_NAMES.map((name) => {
          const isHighlighted = name === highlightedName;
          return (
            <View key={name} style={styles.cell(isHighlighted)}>
              <Row gap="none">
                <Text
                  variant="micro"
                  color={isHighlighted ? 'ornament' : 'onHeroMuted'}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {t(`names.${name}`)}
                </Text>
                {prayedNames.includes(name) && <Icon icon={Check} size={13} color="ornament" />}
              </Row>
              <Text
                variant="label"
                color={isHighlighted ? 'ornament' : 'onHero'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {formatTableTime(schedule[name], language, options.timeZone)}
              </Text>
            </View>
          );
        })}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: { gap: theme.spacing.xs, padding: theme.spacing.sm },
  cell: (isHighlighted: boolean) => ({
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: theme.radius.md,
    backgroundColor: isHighlighted ? '#FFFFFF14' : 'transparent',
  }),
}));
