import type { HadithCollection, VerseRange } from '../source-ref';

/** Verses that a text names by number. They may not exist. */
export interface VersesReference {
  kind: 'verses';
  /** Undefined for "verse 48" in a text that names no surah. */
  surahNumber: number | undefined;
  firstVerse: number;
  lastVerse: number;
  /** True when the number could also be a clock time, a ratio or a count. */
  isAmbiguous: boolean;
}

/** A hadith that a text names by number. It may not exist. */
export interface HadithReference {
  kind: 'hadith';
  /** Undefined for "hadith no. 6018". */
  collection: HadithCollection | undefined;
  number: string;
  isAmbiguous: boolean;
}

export type Reference =
  | VersesReference
  | HadithReference
  /** "Surah al-Kahf" */
  | { kind: 'surah'; surahNumber: number }
  /** Verses named without their numbers: "Ayat al-Kursi", "the last two verses of al-Baqarah". */
  | ({ kind: 'titled' } & VerseRange)
  /** A collection or a numbering that the corpus lacks: "Musnad Ahmad 9001", "Bukhari 1/234". */
  | { kind: 'unresolved' };
