import { getJuzNumber, getPageNumber } from '@companion/scripture/quran-structure';
import { getSurah } from '@companion/scripture/surahs';
import { formatVerseKey, getVerseKey } from '@companion/scripture/verse-ids';
import { useTranslation } from 'react-i18next';
import { usePagination } from './use-editions';
import { useSurahLabels } from './use-surah-labels';

interface PositionLabels {
  /** Returns "Al-Baqara 2:255". */
  getVerseLabel: (verseId: number) => string;
  /** Returns "Page 42 · Juz 3". */
  getPageLabel: (verseId: number) => string;
}

export function usePositionLabels(): PositionLabels {
  const { t } = useTranslation('worship/quran');
  const { getName } = useSurahLabels();
  const pagination = usePagination();
  return {
    getVerseLabel: (verseId) =>
      `${getName(getSurah(getVerseKey(verseId).surahNumber))} ${formatVerseKey(verseId)}`,
    getPageLabel: (verseId) =>
      t('pageAndJuz', {
        page: getPageNumber(pagination, verseId),
        juz: getJuzNumber(pagination, verseId),
      }),
  };
}
