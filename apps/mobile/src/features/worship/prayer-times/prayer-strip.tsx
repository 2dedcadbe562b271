import { isSamePrayer } from '@companion/prayer/prayer-schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLanguage } from '../../../i18n/language-context';
import { Column, Text } from '../../../ui';
import { formatShortTime } from './format-time';
import type { PrayerDay } from './use-prayer-day';

/** Today's prayers in one row, for the footer of a `SkyPanel`. */
export function PrayerStrip({ prayerDay }: { prayerDay: PrayerDay }): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  const language = useLanguage();
  const { schedule, nextPrayer, options } = prayerDay;
  const prayers = schedule.filter(({ name }) => name !== 'sunrise');
  // "Asr (Hanafi)" is too wide for a row of six on a small phone.
  const hanafiAsrLabel = t(options.school === 'all' ? 'hanafi' : 'names.asr');
  return (
    <View style={styles.strip}>
      {prayers.map((entry) => {
        const isNext = isSamePrayer(entry, nextPrayer);
        return (
          <Column key={entry.name} gap="none" align="center">
            <Text variant="micro" color={isNext ? 'ornament' : 'onHeroMuted'}>
              {entry.name === 'asrHanafi' ? hanafiAsrLabel : t(`names.${entry.name}`)}
            </Text>
            <Text variant="label" scale={0.94} color={isNext ? 'ornament' : 'onHero'}>
              {entry.time ? formatShortTime(entry.time, language, options.timeZone) : '–'}
            </Text>
          </Column>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.sm,
    paddingBottom: theme.spacing.md,
  },
}));
