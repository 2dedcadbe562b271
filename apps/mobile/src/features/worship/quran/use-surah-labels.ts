import { getSurahName } from '@companion/scripture/surah-names';
import type { Surah } from '@companion/scripture/surahs';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';

interface SurahLabels {
  getName: (surah: Surah) => string;
  /** Returns "Meccan · 7 verses". */
  getDetails: (surah: Surah) => string;
}

export function useSurahLabels(): SurahLabels {
  const { t } = useTranslation('worship/quran');
  const language = useLanguage();
  return {
    getName: (surah) => getSurahName(surah, language),
    getDetails: ({ isMeccan, verseCount }) =>
      `${t(isMeccan ? 'meccan' : 'medinan')} · ${t('verseCount', { count: verseCount })}`,
  };
}
