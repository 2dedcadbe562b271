import { z } from 'zod';
import { findSurah } from './surahs';

export const HADITH_COLLECTIONS = [
  'bukhari',
  'muslim',
  'abudawud',
  'tirmidhi',
  'nasai',
  'ibnmajah',
  'malik',
] as const;
export type HadithCollection = (typeof HADITH_COLLECTIONS)[number];

export const HADITH_COLLECTION_NAMES: Record<HadithCollection, string> = {
  bukhari: 'Sahih al-Bukhari',
  muslim: 'Sahih Muslim',
  abudawud: 'Sunan Abi Dawud',
  tirmidhi: 'Jami’ at-Tirmidhi',
  nasai: 'Sunan an-Nasa’i',
  ibnmajah: 'Sunan Ibn Majah',
  malik: 'Muwatta Malik',
};

/** The suffixes that distinguish the narrations of one number in Muslim. */
export const NARRATION_LETTERS = 'abcdefghijklmnopqrstuvwxyz'.split('');

export interface VerseRange {
  surahNumber: number;
  firstVerse: number;
  lastVerse: number;
}

export interface QuranRef extends VerseRange {
  kind: 'quran';
}

export interface HadithRef {
  kind: 'hadith';
  collection: HadithCollection;
  /** Includes the letter of a narration in Muslim, as in "376c". */
  number: string;
}

export type SourceRef = QuranRef | HadithRef;

const QURAN_REF_PATTERN = /^quran:([1-9]\d*):([1-9]\d*)(?:-([1-9]\d*))?$/;
const HADITH_REF_PATTERN = /^([a-z]+):([1-9]\d{0,3}[a-z]?)$/;

/** Returns undefined unless `text` is a canonical ref to verses that exist. */
export function parseQuranRef(text: string): QuranRef | undefined {
  const match = QURAN_REF_PATTERN.exec(text);
  if (!match) return undefined;

  const surah = findSurah(Number(match[1]));
  const firstVerse = Number(match[2]);
  const lastVerse = Number(match[3] ?? match[2]);
  if (!surah || lastVerse < firstVerse || lastVerse > surah.verseCount) return undefined;
  return { kind: 'quran', surahNumber: surah.number, firstVerse, lastVerse };
}

/** Checks the syntax only: whether the number exists is known to the server's corpus. */
export function parseHadithRef(text: string): HadithRef | undefined {
  const [, collectionName, number] = HADITH_REF_PATTERN.exec(text) ?? [];
  const collection = HADITH_COLLECTIONS.find((name) => name === collectionName);
  return collection && number ? { kind: 'hadith', collection, number } : undefined;
}

export function parseSourceRef(text: string): SourceRef | undefined {
  return parseQuranRef(text) ?? parseHadithRef(text);
}

/** Returns "muslim:376" for "muslim:376c", and any other `ref` unchanged. */
export function removeNarrationLetter(ref: string): string {
  return ref.replace(/(:\d+)[a-z]$/, '$1');
}

export function listVerseNumbers({ firstVerse, lastVerse }: VerseRange): number[] {
  return Array.from({ length: lastVerse - firstVerse + 1 }, (_, offset) => firstVerse + offset);
}

/** Returns "2:255" or "2:1-5". */
export function formatVerseRange({ surahNumber, firstVerse, lastVerse }: VerseRange): string {
  const start = `${surahNumber}:${firstVerse}`;
  return lastVerse === firstVerse ? start : `${start}-${lastVerse}`;
}

/** Returns "quran:2:255" or "quran:2:1-5". */
export function formatQuranRef(range: VerseRange): string {
  return `quran:${formatVerseRange(range)}`;
}

export const quranRefSchema = z.string().refine((text) => parseQuranRef(text) !== undefined, {
  error: ({ input }) => `must name existing verses, as in quran:2:1-5, received ${String(input)}`,
});

export const hadithRefSchema = z.string().refine((text) => parseHadithRef(text) !== undefined, {
  error: ({ input }) => `must be a hadith ref, as in muslim:376c, received ${String(input)}`,
});

export const sourceRefSchema = z.string().refine((text) => parseSourceRef(text) !== undefined, {
  error: ({ input }) =>
    `must name existing verses or a hadith, as in quran:2:1-5 or muslim:376c, received ${String(input)}`,
});
