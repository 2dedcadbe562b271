import type { HadithEvidence } from '@companion/contracts/evidence';
import { useTranslation } from 'react-i18next';
import { useSourceLabel } from './use-source-label';

/** Returns a function that writes a hadith as plain text, with every label that qualifies it. */
export function useHadithFormatter(): (hadith: HadithEvidence) => string {
  const { t } = useTranslation('sources');
  const getSourceLabel = useSourceLabel();
  return ({ ref, grade, isDisputed, speaker, isSummary, text }) =>
    [
      `${getSourceLabel(ref)} · ${isDisputed ? t('disputed') : t(`grades.${grade}`)}`,
      speaker !== 'prophet' && t(`speakers.${speaker}`),
      isSummary && t('summaryLabel'),
      text,
    ]
      .filter(Boolean)
      .join('\n');
}
