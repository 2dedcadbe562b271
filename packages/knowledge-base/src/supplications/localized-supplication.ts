import type { SchoolSource } from '@companion/contracts/chat';
import type { OccasionId } from './supplication-schema';

export interface LocalizedSupplication {
  id: string;
  title: string;
  keywords: string[];
  arabicText: string;
  transliteration: string;
  translation: string;
  /** The credit of a published translation. Without it, the translation is ours. */
  translator?: string;
  /** The verses or the hadith that hold the words. */
  ref?: string;
  /** The manual that holds words without a `ref`. */
  citation?: Omit<SchoolSource, 'englishText'>;
}

/** A supplication as it is said on one occasion. */
export interface OccasionEntry {
  /** "<occasion>/<supplication>". Favourites store it. */
  id: string;
  supplication: LocalizedSupplication;
  count: number;
  /** The verses that are recited, if any, and the hadith that gives the occasion. */
  refs: string[];
  note?: string;
}

export interface LocalizedOccasion {
  id: OccasionId;
  title: string;
  keywords: string[];
  entries: OccasionEntry[];
}

export interface ListedEntry extends OccasionEntry {
  occasion: LocalizedOccasion;
}

export function listEntries(occasions: LocalizedOccasion[]): ListedEntry[] {
  return occasions.flatMap((occasion) => occasion.entries.map((entry) => ({ ...entry, occasion })));
}

/** Keeps the first entry of each supplication. */
export function selectDistinctEntries(entries: ListedEntry[]): ListedEntry[] {
  const ids = entries.map(({ supplication }) => supplication.id);
  return entries.filter(({ supplication }, index) => ids.indexOf(supplication.id) === index);
}
