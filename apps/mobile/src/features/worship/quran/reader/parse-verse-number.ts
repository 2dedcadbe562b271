import { searchSurahs } from '@companion/scripture/search-surahs';
import type { Surah } from '@companion/scripture/surahs';
import { foldText } from '@companion/text/fold-text';

/** Reads "255" or "2:255". Returns undefined unless that is a verse of `surah`. */
export function parseVerseNumber(text: string, surah: Surah): number | undefined {
  const [, digits] = /^\s*0*(\d+)\.?\s*$/.exec(foldText(text)) ?? [];
  const { surahs, verseNumber } = searchSurahs(digits ? `${surah.number}:${digits}` : text);
  return surahs[0]?.number === surah.number ? verseNumber : undefined;
}
