import { formatVerseRange, parseQuranRef, type VerseRange } from '@companion/scripture/source-ref';
import type { Database } from '../database/database';
import { readFootnotes } from './import/import-quran';

/** Resolves to the English tafsir and footnotes on the verses of `ref`, for the models. */
export type VerseNotesReader = (ref: string) => Promise<string[]>;

async function readTafsirNotes(
  database: Database,
  { surahNumber, firstVerse, lastVerse }: VerseRange,
): Promise<string[]> {
  const comments = await database
    .selectFrom('tafsir')
    .select(['first_verse as firstVerse', 'last_verse as lastVerse', 'text'])
    .where('surah_number', '=', surahNumber)
    .where('first_verse', '<=', lastVerse)
    .where('last_verse', '>=', firstVerse)
    .orderBy('first_verse')
    .execute();
  return comments.map(
    ({ text, ...verses }) =>
      `Tafsir al-Mukhtasar on ${formatVerseRange({ surahNumber, ...verses })}: ${text}`,
  );
}

export function createVerseNotesReader(
  database: Database,
  corpusDirectory: string,
): VerseNotesReader {
  const footnotesBySurah = readFootnotes(corpusDirectory);
  return async (ref) => {
    const range = parseQuranRef(ref);
    if (!range) return [];
    const footnotes = (footnotesBySurah[range.surahNumber - 1] ?? [])
      .slice(range.firstVerse - 1, range.lastVerse)
      .filter((footnote) => footnote !== '')
      .map((footnote) => `Translator's footnote: ${footnote}`);
    return [...(await readTafsirNotes(database, range)), ...footnotes];
  };
}
