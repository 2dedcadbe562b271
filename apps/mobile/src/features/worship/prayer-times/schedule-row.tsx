import type { ScheduleEntry } from '@companion/prayer/prayer-schedule';
import type { TimeName } from '@companion/prayer/solar-times';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Haze from 'lucide-react-native/icons/haze';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLanguage } from '../../../i18n/language-context';
import { Badge, Icon, Row, Text, type IconGlyph } from '../../../ui';
import { formatTime } from './format-time';

const ICONS: Record<TimeName, IconGlyph> = {
  fajr: Haze,
  sunrise: Sunrise,
  dhuhr: Sun,
  asr: CloudSun,
  asrHanafi: CloudSun,
  maghrib: Sunset,
  isha: MoonStar,
};

interface ScheduleRowProps {
  entry: ScheduleEntry;
  timeZone: string | undefined;
  isNext: boolean;
}

export function ScheduleRow({ entry, timeZone, isNext }: ScheduleRowProps): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  const language = useLanguage();
  const name = t(`names.${entry.name}`);
  const time = entry.time ? formatTime(entry.time, language, timeZone) : t('unavailable');
  const label = [name, time, ...(entry.isEstimated ? [t('estimated')] : [])].join(', ');
  const color = isNext ? 'primary' : 'text';
  const weight = isNext ? 'bold' : 'medium';
  return (
    <View accessible aria-label={label} style={styles.row(isNext)}>
      <Icon icon={ICONS[entry.name]} color={isNext ? 'primary' : 'textMuted'} />
      <Row gap="sm" fills wraps>
        <Text weight={weight} color={color}>
          {name}
        </Text>
        {entry.isEstimated && <Badge tone="warning" label={t('estimated')} />}
      </Row>
      <Text weight={weight} color={entry.time ? color : 'textMuted'}>
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (isNext: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.xs,
    backgroundColor: isNext ? theme.colors.primarySoft : theme.colors.surface,
  }),
}));
