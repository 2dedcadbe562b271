import type { Surah } from '@companion/scripture/surahs';
import { useTranslation } from 'react-i18next';
import { useDirection } from '../../i18n/language-context';

interface SurahLabels {
  /** In Arabic script for a right-to-left interface, and otherwise romanized. */
  getName: (surah: Surah) => string;
  /** Returns "Meccan · 7 verses". */
  getDetails: (surah: Surah) => string;
}

export function useSurahLabels(): SurahLabels {
  const { t } = useTranslation('quran');
  const direction = useDirection();
  return {
    getName: ({ name, arabicName }) => (direction === 'rtl' ? arabicName : name),
    getDetails: ({ isMeccan, verseCount }) =>
      `${t(isMeccan ? 'meccan' : 'medinan')} · ${t('verseCount', { count: verseCount })}`,
  };
}
