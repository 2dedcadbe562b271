import type { VerseRange } from './source-ref';

// The formats of the generated footnote and tafsir assets, which hold one surah each.

export interface VerseFootnotes {
  /** The translation with the markers that `footnotes` refers to. */
  markedText: string;
  footnotes: string;
}

export type FootnotesByVerseNumber = Record<number, VerseFootnotes>;

export interface TafsirComment extends VerseRange {
  text: string;
}
