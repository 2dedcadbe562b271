import { getPageNumber, getPageStart, type Pagination } from '@companion/scripture/quran-structure';
import type { Surah } from '@companion/scripture/surahs';
import { getVerseId } from '@companion/scripture/verse-ids';

/** The first of `savedVerseIds` in `surah`. A surah that was read to its last page starts again. */
export function selectStartVerse(
  surah: Surah,
  savedVerseIds: number[],
  pagination: Pagination,
): number {
  const firstVerseId = getVerseId({ surahNumber: surah.number, verseNumber: 1 });
  const lastPageNumber = getPageNumber(pagination, firstVerseId + surah.verseCount - 1);
  const lastPageStart = getPageStart(pagination, lastPageNumber);
  return savedVerseIds.find((id) => id >= firstVerseId && id < lastPageStart) ?? firstVerseId;
}
