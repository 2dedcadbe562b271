import tables from '../generated/quran/imlai-text.cjs';
import { loadSurah } from './surah-table';

/**
 * Verses in modern (imla'i) spelling, for matching and never for display. Index 0 is verse 1.
 * This module is separate from quran-text so that the app does not bundle it.
 */
export function getImlaiVerses(surahNumber: number): readonly string[] {
  return loadSurah(tables.imlai, surahNumber);
}
