import type { TranslatedSegment, Translation } from '@companion/contracts/vision';
import { useTranslation } from 'react-i18next';
import { useHadithFormatter, useSourceLabel } from '../../../services/sources';

/** The translation as plain text, in which every segment keeps its attribution. */
export function useTranslationText({ segments }: Translation): string {
  const { t } = useTranslation('scan/translate');
  const getSourceLabel = useSourceLabel();
  const formatHadith = useHadithFormatter();

  function listLines(segment: TranslatedSegment): string[] {
    if (segment.kind === 'quran') {
      const { ref, arabicText, text, translator } = segment.evidence;
      return [arabicText, text, `${getSourceLabel(ref)} · ${translator}`];
    }
    if (segment.kind === 'text' && segment.machineTranslation === segment.sourceText) {
      return [segment.sourceText];
    }
    return [
      segment.sourceText,
      segment.machineTranslation,
      `(${t('segment.machineTranslation')})`,
      ...(segment.kind === 'hadith' ? [formatHadith(segment.evidence)] : []),
    ];
  }

  return segments.map((segment) => listLines(segment).join('\n')).join('\n\n');
}
