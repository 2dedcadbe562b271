import type { Language } from '@companion/contracts/language';
import { SURAH_COUNT } from '@companion/scripture/surahs';

/** Returns the share of all surahs, such as "0.9%" for one. */
export function formatProgress(completedCount: number, language: Language): string {
  return (completedCount / SURAH_COUNT).toLocaleString(language, {
    style: 'percent',
    maximumFractionDigits: 1,
  });
}
