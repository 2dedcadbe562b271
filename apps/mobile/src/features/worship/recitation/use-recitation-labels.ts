import { getSurahName } from '@companion/scripture/surah-names';
import { getSurah } from '@companion/scripture/surahs';
import { getVerseKey } from '@companion/scripture/verse-ids';
import type { ReciterId } from '@companion/scripture/word-timings';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';

export interface RecitationLabels {
  /** Returns "Al-Baqara, verse 255". */
  getVerseLabel: (verseId: number) => string;
  getReciterName: (reciterId: ReciterId) => string;
}

export function useRecitationLabels(): RecitationLabels {
  const { t } = useTranslation('worship/recitation');
  const language = useLanguage();
  return useMemo(
    () => ({
      getVerseLabel(verseId) {
        const { surahNumber, verseNumber } = getVerseKey(verseId);
        return t('verseLabel', {
          surah: getSurahName(getSurah(surahNumber), language),
          verseNumber,
        });
      },
      getReciterName: (reciterId) => t(`reciters.${reciterId}.name`),
    }),
    [language, t],
  );
}
