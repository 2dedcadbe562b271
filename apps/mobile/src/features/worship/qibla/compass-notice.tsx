import { roundBearing } from '@companion/prayer/qibla-bearing';
import FigureEight from 'lucide-react-native/icons/infinity';
import Magnet from 'lucide-react-native/icons/magnet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui';
import type { Compass } from './use-compass';

interface CompassNoticeProps {
  compass: Compass;
  bearing: number;
}

/** The compass's most serious problem, if it has one. */
export function CompassNotice({ compass, bearing }: CompassNoticeProps): ReactNode {
  const { t } = useTranslation('worship/qibla');
  if (!compass.hasSensor) {
    return (
      <Notice
        title={t('noSensor.title')}
        message={t('noSensor.message', { degrees: roundBearing(bearing) })}
      />
    );
  }
  if (compass.hasInterference) {
    return (
      <Notice
        tone="warning"
        icon={Magnet}
        title={t('interference.title')}
        message={t('interference.message')}
      />
    );
  }
  if (!compass.isAccurate) {
    return (
      <Notice
        tone="warning"
        icon={FigureEight}
        title={t('lowAccuracy.title')}
        message={t('lowAccuracy.message')}
      />
    );
  }
  return null;
}
