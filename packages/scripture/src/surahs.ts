import surahs from '../generated/quran/surahs.json';

export interface Surah {
  number: number;
  /** Romanized, such as "Al-Fatiha". */
  name: string;
  arabicName: string;
  verseCount: number;
  isMeccan: boolean;
}

export const SURAH_COUNT = 114;

export const SURAHS: readonly Surah[] = surahs;

export function findSurah(surahNumber: number): Surah | undefined {
  return SURAHS[surahNumber - 1];
}

export function getSurah(surahNumber: number): Surah {
  const surah = findSurah(surahNumber);
  if (!surah) throw new RangeError(`surahNumber must be 1-${SURAH_COUNT}, received ${surahNumber}`);
  return surah;
}

/** Al-Fatiha counts the basmala as verse 1, and At-Tawba has none. */
export function hasBasmalaHeading(surahNumber: number): boolean {
  return surahNumber !== 1 && surahNumber !== 9;
}
