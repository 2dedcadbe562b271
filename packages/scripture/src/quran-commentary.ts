// The formats of the generated footnote and tafsir assets, which hold one surah each.

export interface VerseFootnotes {
  /** The translation with the markers that `footnotes` refers to. */
  markedText: string;
  footnotes: string;
}

export type FootnotesByVerseNumber = Record<number, VerseFootnotes>;

export interface TafsirEntry {
  firstVerse: number;
  lastVerse: number;
  text: string;
}
