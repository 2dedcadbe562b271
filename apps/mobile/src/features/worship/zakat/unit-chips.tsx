import { WEIGHT_UNITS, type WeightUnit } from '@companion/calculators/zakat/metals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Row } from '../../../ui';

interface UnitChipsProps {
  selectedUnit: WeightUnit;
  onSelect: (unit: WeightUnit) => void;
}

export function UnitChips({ selectedUnit, onSelect }: UnitChipsProps): ReactNode {
  const { t } = useTranslation('worship/zakat');
  return (
    <Row role="radiogroup" gap="sm" wraps>
      {WEIGHT_UNITS.map((unit) => (
        <Chip
          key={unit}
          label={t(`units.${unit}`)}
          isSelected={unit === selectedUnit}
          onPress={() => onSelect(unit)}
        />
      ))}
    </Row>
  );
}
