import structure from '../generated/quran/structure.json';
import type { MushafScript } from './mushaf-format';
import { VERSE_COUNT } from './verse-ids';

export interface Pagination {
  /** The ID of each page's first verse. No verse continues on another page. */
  pageStarts: number[];
  /** The ID of each juz's first verse. Seven of them differ between the two scripts. */
  juzStarts: number[];
}

export interface QuranStructure {
  sajdaVerseIds: number[];
  /** Without the corpus only the Madani pagination exists. */
  paginations: { madani: Pagination; indopak?: Pagination };
}

const { sajdaVerseIds, paginations }: QuranStructure = structure;

export function getPagination(script: MushafScript): Pagination {
  return paginations[script] ?? paginations.madani;
}

export function isSajdaVerse(verseId: number): boolean {
  return sajdaVerseIds.includes(verseId);
}

function getPartNumber(partStarts: number[], verseId: number): number {
  const nextIndex = partStarts.findIndex((start) => start > verseId);
  return nextIndex === -1 ? partStarts.length : nextIndex;
}

export function getPageNumber({ pageStarts }: Pagination, verseId: number): number {
  return getPartNumber(pageStarts, verseId);
}

export function getJuzNumber({ juzStarts }: Pagination, verseId: number): number {
  return getPartNumber(juzStarts, verseId);
}

/** Returns VERSE_COUNT + 1 for the page after the last. */
export function getPageStart({ pageStarts }: Pagination, pageNumber: number): number {
  return pageStarts[pageNumber - 1] ?? VERSE_COUNT + 1;
}
