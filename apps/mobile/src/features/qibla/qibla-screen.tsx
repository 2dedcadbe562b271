import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../ui';
import { LocationGate, type SavedLocation } from '../location';
import { computeQibla } from './qibla-bearing';
import { QiblaFinder } from './qibla-finder';

function QiblaContent({ location }: { location: SavedLocation }): ReactNode {
  const { t } = useTranslation('qibla');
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
  const { t } = useTranslation('qibla');
  return (
    <Screen title={t('title')}>
      <LocationGate>{(location) => <QiblaContent location={location} />}</LocationGate>
    </Screen>
  );
}
