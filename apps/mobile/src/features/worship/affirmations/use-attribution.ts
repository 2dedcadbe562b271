import { useTranslation } from 'react-i18next';
import { useSourceLabel } from '../../../services/sources';
import type { Affirmation } from './affirmation-schema';

/** Returns "Inspired by …", because a bare reference would present the sentence as a quotation. */
export function useAttribution(affirmation: Affirmation): string {
  const { t } = useTranslation('worship/affirmations');
  const getSourceLabel = useSourceLabel();
  return t('inspiredBy', { reference: getSourceLabel(affirmation.ref) });
}
