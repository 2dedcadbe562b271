import type { Language } from '@companion/contracts/language';
import type { Surah } from './surahs';
import alternateNames from '../content/surah-names/alternate-names.json';
import bengaliNames from '../content/surah-names/bengali-names.json';

const BENGALI_NAME_BY_NUMBER: Record<string, string> = bengaliNames;
/** Other titles in use, mostly those of South Asian and Malay printings. */
const ALTERNATE_NAMES_BY_NUMBER: Record<string, string[]> = alternateNames;

/** The name of `surah` in the script of `language`. */
export function getSurahName(surah: Surah, language: Language): string {
  if (language === 'ur') return surah.arabicName;
  if (language === 'bn') return BENGALI_NAME_BY_NUMBER[surah.number] ?? surah.name;
  return surah.name;
}

export function listSurahNames(surah: Surah): string[] {
  return [
    surah.name,
    surah.arabicName,
    getSurahName(surah, 'bn'),
    ...(ALTERNATE_NAMES_BY_NUMBER[surah.number] ?? []),
  ];
}
