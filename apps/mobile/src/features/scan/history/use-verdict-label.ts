import type { HalalStatus } from '@companion/halal/rule-schema';
import { useTranslation } from 'react-i18next';

export function useVerdictLabel(): (verdict: HalalStatus) => string {
  const { t } = useTranslation('scan/history');
  return (verdict) => t(`verdicts.${verdict}`);
}
