import type { CalendarDate } from '@companion/prayer/calendar-date';
import type { PrayerName } from '@companion/prayer/prayer-names';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationLabel } from '../../../services/location';
import {
  Button,
  Column,
  Icon,
  Row,
  spacing,
  Text,
  TOUCH_TARGET_SIZE,
  Touchable,
} from '../../../ui';
import { CurrentPrayer } from './current-prayer';
import { PrayerStrip } from './prayer-strip';
import { SkyPanel } from './sky-panel';
import { useHijriLabels } from './use-hijri-labels';
import { usePrayerDay, useToday } from './use-prayer-day';

/** The negative margins keep a full-size touch target from adding height. */
const LINK_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  flexShrink: 1,
  gap: spacing.xs,
  minHeight: TOUCH_TARGET_SIZE,
  marginVertical: -spacing.md,
} as const;

function HijriDateLink({ date }: { date: CalendarDate }): ReactNode {
  const { formatHijriDate } = useHijriLabels();
  return (
    <Touchable onPress={() => router.push('/calendar')} style={LINK_STYLE}>
      <Text variant="caption" weight="medium" color="onHero">
        {formatHijriDate(date)}
      </Text>
    </Touchable>
  );
}

function LocationPrompt(): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  return (
    <SkyPanel period="maghrib">
      <HijriDateLink date={useToday()} />
      <Column align="flex-start">
        <Text variant="title" color="onHero">
          {t('title')}
        </Text>
        <Button
          variant="secondary"
          icon={MapPin}
          label={t('setLocation')}
          onPress={() => router.push('/prayer-times')}
        />
      </Column>
    </SkyPanel>
  );
}

interface PrayerSummaryCardProps {
  /** Of the day of the next prayer. */
  prayedNames?: PrayerName[];
  /** Drawn below the current prayer. */
  action?: ReactNode;
}

/** The Hijri date, the current prayer and the day's times, or a request for a location. */
export function PrayerSummaryCard({ prayedNames = [], action }: PrayerSummaryCardProps): ReactNode {
  const getLocationLabel = useLocationLabel();
  const prayerDay = usePrayerDay();
  if (!prayerDay) return <LocationPrompt />;
  return (
    <SkyPanel
      period={prayerDay.periodStart.name}
      footer={<PrayerStrip prayerDay={prayerDay} prayedNames={prayedNames} />}
    >
      <Row justify="space-between">
        <HijriDateLink date={prayerDay.islamicDay} />
        <Touchable onPress={() => router.push('/location')} style={LINK_STYLE}>
          <Icon icon={MapPin} size={14} color="onHero" />
          <Text variant="caption" color="onHero">
            {getLocationLabel(prayerDay.options.location)}
          </Text>
        </Touchable>
      </Row>
      <Column gap="sm" align="flex-start">
        <CurrentPrayer prayerDay={prayerDay} />
        {action}
      </Column>
    </SkyPanel>
  );
}
