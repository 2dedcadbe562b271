import type { TranslatedSegment, Translation } from '@companion/contracts/vision';
import { useTranslation } from 'react-i18next';
import { useSourceLabel } from '../../../services/sources';

/** The translation as plain text, in which every segment keeps its attribution. */
export function useTranslationText({ segments }: Translation): string {
  const { t } = useTranslation('scan/translate');
  const getSourceLabel = useSourceLabel();

  function listLines(segment: TranslatedSegment): string[] {
    if (segment.kind === 'quran') {
      const { ref, arabicText, text, translator } = segment.evidence;
      return [arabicText, text, `${getSourceLabel(ref)} · ${translator}`];
    }
    const sourceLabels = segment.kind === 'hadith' ? [getSourceLabel(segment.evidence.ref)] : [];
    return [
      segment.sourceText,
      ...sourceLabels,
      segment.machineTranslation,
      `(${t('segment.machineTranslation')})`,
    ];
  }

  return segments.map((segment) => listLines(segment).join('\n')).join('\n\n');
}
