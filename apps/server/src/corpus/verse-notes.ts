import { parseQuranRef } from '@companion/scripture/source-ref';
import { readFootnotes } from './import/import-quran';

/** Resolves to the English notes that explain the verses of `ref`. Users never see them. */
export type VerseNotesReader = (ref: string) => Promise<string[]>;

export function createVerseNotesReader(corpusDirectory: string): VerseNotesReader {
  const footnotesBySurah = readFootnotes(corpusDirectory);
  return async (ref) => {
    const range = parseQuranRef(ref);
    if (!range) return [];
    return (footnotesBySurah[range.surahNumber - 1] ?? [])
      .slice(range.firstVerse - 1, range.lastVerse)
      .filter((footnote) => footnote !== '')
      .map((footnote) => `Translator's footnote: ${footnote}`);
  };
}
