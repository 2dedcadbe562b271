import type { Language } from '@companion/contracts/language';
import bengaliNames from '../content/surah-names/bengali-names.json';
import type { Surah } from './surahs';

const BENGALI_NAME_BY_NUMBER: Record<string, string> = bengaliNames;

/** The name of `surah` in the script of `language`. */
export function getSurahName(surah: Surah, language: Language): string {
  if (language === 'ur') return surah.arabicName;
  if (language === 'bn') return BENGALI_NAME_BY_NUMBER[surah.number] ?? surah.name;
  return surah.name;
}
