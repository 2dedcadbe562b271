import type { Coordinates } from '@companion/prayer/geodesy';
import { roundBearing } from '@companion/prayer/qibla-bearing';
import { computeQiblaFromSun } from '@companion/prayer/sun-direction';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui';
import { useCurrentMinute } from '../../../ui/use-current-minute';

const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

interface NoCompassNoticeProps {
  coordinates: Coordinates;
  bearing: number;
}

/** Gives the Qibla in words and relative to the sun. */
export function NoCompassNotice({ coordinates, bearing }: NoCompassNoticeProps): ReactNode {
  const { t } = useTranslation('worship/qibla');
  const sunDirection = computeQiblaFromSun(coordinates, useCurrentMinute());
  const compassPoint = COMPASS_POINTS[Math.round(bearing / 45)] ?? 'north';
  return (
    <>
      <Notice
        title={t('noSensor.title')}
        message={t('noSensor.message', { degrees: roundBearing(bearing) })}
      />
      <Notice
        tone="primary"
        icon={Sun}
        title={t('noSensor.direction', { direction: t(`compassPoints.${compassPoint}`) })}
        message={
          sunDirection &&
          t(`noSensor.${sunDirection.reference}`, {
            degrees: Math.round(Math.abs(sunDirection.turnAngle)),
            side: t(sunDirection.turnAngle < 0 ? 'sides.left' : 'sides.right'),
          })
        }
      />
    </>
  );
}
