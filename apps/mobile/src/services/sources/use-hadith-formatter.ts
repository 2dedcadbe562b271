import type { HadithEvidence } from '@companion/contracts/evidence';
import { useTranslation } from 'react-i18next';
import { useGradersText } from './use-graders-text';
import { useSourceLabel } from './use-source-label';

/** Returns a function that writes a hadith as plain text, with every label that qualifies it. */
export function useHadithFormatter(): (hadith: HadithEvidence) => string {
  const { t } = useTranslation('sources');
  const getSourceLabel = useSourceLabel();
  const getGradersText = useGradersText();
  return (hadith) => {
    const { ref, grade, isDisputed, speaker, isSummary, text, explanation } = hadith;
    return [
      `${getSourceLabel(ref)} · ${isDisputed ? t('disputed') : t(`grades.${grade}`)}`,
      getGradersText(hadith),
      speaker !== 'prophet' && t(`speakers.${speaker}`),
      isSummary && t('summaryLabel'),
      text,
      explanation && `${t('explanationLabel')}\n${explanation}`,
    ]
      .filter(Boolean)
      .join('\n');
  };
}
