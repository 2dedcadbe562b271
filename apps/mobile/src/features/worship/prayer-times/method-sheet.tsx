import {
  CALCULATION_METHODS,
  getDefaultMethod,
  getMethodDefinition,
  type CalculationMethod,
} from '@companion/prayer/calculation-methods';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavedLocation } from '../../../services/location';
import { useSetting } from '../../../services/preferences';
import { OptionList, Sheet } from '../../../ui';
import { methodSetting } from './prayer-settings';

interface MethodSheetProps {
  location: SavedLocation;
  onClose: () => void;
}

export function MethodSheet({ location, onClose }: MethodSheetProps): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  const [selectedMethod, setMethod] = useSetting(methodSetting);

  function describeMethod(method: CalculationMethod): string {
    const { fajrAngle, ishaAngle, ishaDelay, twilightRule } = getMethodDefinition(
      method,
      location.latitude,
    );
    if (twilightRule) return t(`rules.${twilightRule}`);
    if (ishaDelay) return t('settings.angleAndDelay', { fajrAngle, minutes: ishaDelay.usual });
    return t('settings.angles', { fajrAngle, ishaAngle });
  }

  return (
    <Sheet title={t('settings.method')} onClose={onClose}>
      <OptionList<CalculationMethod | 'automatic'>
        options={[
          {
            value: 'automatic',
            label: t('settings.automaticByCountry'),
            description: t(`methods.${getDefaultMethod(location.countryCode)}`),
          },
          ...CALCULATION_METHODS.map((value) => ({
            value,
            label: t(`methods.${value}`),
            description: describeMethod(value),
          })),
        ]}
        selectedValue={selectedMethod ?? 'automatic'}
        onSelect={(value) => {
          setMethod(value === 'automatic' ? null : value);
          onClose();
        }}
      />
    </Sheet>
  );
}
