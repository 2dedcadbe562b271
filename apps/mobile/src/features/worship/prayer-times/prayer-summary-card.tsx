import { getCalendarDate } from '@companion/prayer/calendar-date';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationLabel, type SavedLocation } from '../../../services/location';
import { Badge, Column, Icon, Row, Text, Touchable } from '../../../ui';
import { useCurrentMinute } from '../../../ui/use-current-minute';
import { NextPrayer } from './next-prayer';
import { PrayerStrip } from './prayer-strip';
import { SkyPanel } from './sky-panel';
import { getSkyPhase } from './sky-phase';
import { useHijriLabel } from './use-hijri-label';
import { usePrayerDay } from './use-prayer-day';

function PrayerSummary({ location }: { location: SavedLocation }): ReactNode {
  const getLocationLabel = useLocationLabel();
  const prayerDay = usePrayerDay(location);
  const hijriLabel = useHijriLabel(prayerDay.today);
  return (
    <SkyPanel
      phase={getSkyPhase(prayerDay.schedule, prayerDay.now)}
      footer={<PrayerStrip prayerDay={prayerDay} />}
    >
      <Row gap="xs" justify="space-between" wraps>
        <Text variant="label" color="onHero">
          {hijriLabel}
        </Text>
        <Row gap="xs">
          <Icon icon={MapPin} size={14} color="onHero" />
          <Text variant="caption" color="onHero">
            {getLocationLabel(location)}
          </Text>
        </Row>
      </Row>
      <NextPrayer prayerDay={prayerDay} />
    </SkyPanel>
  );
}

function LocationPrompt(): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  const hijriLabel = useHijriLabel(getCalendarDate(useCurrentMinute()));
  return (
    <SkyPanel phase="dusk">
      <Column gap="none">
        <Text variant="label" color="onHero">
          {hijriLabel}
        </Text>
        <Text variant="title" color="onHero">
          {t('title')}
        </Text>
      </Column>
      <Row>
        <Badge tone="primary" icon={MapPin} label={t('setLocation')} />
      </Row>
    </SkyPanel>
  );
}

/** The Hijri date, the next prayer and today's times. It opens the prayer times. */
export function PrayerSummaryCard({ location }: { location: SavedLocation | null }): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  return (
    <Touchable accessibilityHint={t('title')} onPress={() => router.push('/prayer-times')}>
      {location ? <PrayerSummary location={location} /> : <LocationPrompt />}
    </Touchable>
  );
}
