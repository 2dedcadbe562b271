import { HEIRS } from '@companion/calculators/inheritance/heirs';
import { router } from 'expo-router';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { ReactNode } from 'react';
import { formatDate } from '../../../i18n/format-date';
import { useLanguage } from '../../../i18n/language-context';
import { createCalculationParams } from '../../../services/calculators';
import { ListRow } from '../../../ui';
import type { InheritanceCalculation } from './record-kinds';
import { useHeirLabels } from './use-heir-labels';

export function SavedInheritanceRow({
  calculation,
}: {
  calculation: InheritanceCalculation;
}): ReactNode {
  const language = useLanguage();
  const { heirCounts } = calculation.input;
  const formatHeirs = useHeirLabels(heirCounts);
  return (
    <ListRow
      icon={ChartPie}
      title={formatHeirs(...HEIRS.filter((heir) => heirCounts[heir]))}
      subtitle={formatDate(calculation.calculatedAt, language)}
      onPress={() =>
        router.push({
          pathname: '/inheritance/result',
          params: createCalculationParams(calculation),
        })
      }
    />
  );
}
