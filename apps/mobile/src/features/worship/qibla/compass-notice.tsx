import FigureEight from 'lucide-react-native/icons/infinity';
import Magnet from 'lucide-react-native/icons/magnet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui';
import type { Compass } from './use-compass';

/** The compass's most serious problem, if it has one. */
export function CompassNotice({ compass }: { compass: Compass }): ReactNode {
  const { t } = useTranslation('worship/qibla');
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
  if (compass.isAccurate === false) {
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
