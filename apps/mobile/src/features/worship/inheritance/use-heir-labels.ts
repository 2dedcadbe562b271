import { countHeirs, type Heir, type HeirCounts } from '@companion/calculators/inheritance/heirs';
import { useTranslation } from 'react-i18next';

/** Returns a function that lists heirs with their counts, such as "Wife, Son × 2". */
export function useHeirLabels(counts: HeirCounts): (...heirs: Heir[]) => string {
  const { t } = useTranslation('worship/inheritance');

  function formatHeir(heir: Heir): string {
    const name = t(`heirs.${heir}`);
    const total = countHeirs(counts, [heir]);
    return total > 1 ? t('heirCount', { name, total }) : name;
  }
  return (...heirs) => heirs.map(formatHeir).join(t('listSeparator'));
}
