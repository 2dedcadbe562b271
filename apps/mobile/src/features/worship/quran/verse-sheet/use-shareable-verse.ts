import type { QuranEvidence } from '@companion/contracts/evidence';
import { isTranslationAvailable } from '@companion/scripture/quran-editions';
import { getVerseKey } from '@companion/scripture/verse-ids';
import { useLanguage } from '../../../../i18n/language-context';
import { localizeDigits } from '../../../../i18n/localize-digits';
import { mapContent, useQuranEvidence, type ContentState } from '../../../../services/content';
import { usePositionLabels } from '../use-position-labels';

interface ShareableVerse extends QuranEvidence {
  label: string;
  /** Includes the translator, whose credit the publisher requires wherever the translation appears. */
  plainText: string;
}

/** In English when the translation into the interface language is unavailable. */
export function useShareableVerse(verseId: number): ContentState<ShareableVerse> {
  const language = useLanguage();
  const label = localizeDigits(usePositionLabels().getVerseLabel(verseId), language);
  const { surahNumber, verseNumber } = getVerseKey(verseId);
  const range = { surahNumber, firstVerse: verseNumber, lastVerse: verseNumber };
  const state = useQuranEvidence(range, isTranslationAvailable(range, language) ? language : 'en');
  return mapContent(state, (evidence) => {
    const { arabicText, text, translator } = evidence;
    const plainText =
      text === ''
        ? `${arabicText}\n\n${label}`
        : `${arabicText}\n\n${text}\n\n${label}\n${translator}`;
    return { ...evidence, label, plainText };
  });
}
