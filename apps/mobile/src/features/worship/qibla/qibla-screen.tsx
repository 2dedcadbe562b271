import { computeQibla } from '@companion/prayer/qibla-bearing';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationGate, type SavedLocation } from '../../../services/location';
import { EmptyState, Screen } from '../../../ui';
import { QiblaFinder } from './qibla-finder';

function QiblaContent({ location }: { location: SavedLocation }): ReactNode {
  const { t } = useTranslation('worship/qibla');
  const qibla = computeQibla(location);
  if (qibla.status !== 'available') {
    return (
      <EmptyState
        icon={LocateFixed}
        title={t(`${qibla.status}.title`)}
        message={t(`${qibla.status}.message`)}
      />
    );
  }
  return (
    <QiblaFinder coordinates={location} bearing={qibla.bearing} distanceKm={qibla.distanceKm} />
  );
}

export function QiblaScreen(): ReactNode {
  const { t } = useTranslation('worship/qibla');
  return (
    <Screen title={t('title')}>
      <LocationGate>{(location) => <QiblaContent location={location} />}</LocationGate>
    </Screen>
  );
}
