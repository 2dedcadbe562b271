import type { QuranEvidence } from '@companion/contracts/evidence';
import type { Language } from '@companion/contracts/language';
import { createQuranEvidence } from '@companion/scripture/quran-editions';
import { formatQuranRef, type VerseRange } from '@companion/scripture/source-ref';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { searchIndexes, type IndexQuery } from '../postings';
import { normalizeScores, type RefScores } from './ref-scores';

const SEARCH_DEPTH = 150;

/** Scores single verses. */
export async function searchVerses(database: Database, queries: IndexQuery[]): Promise<RefScores> {
  const scoresById = await searchIndexes(database, queries, SEARCH_DEPTH);
  const { rows } = await sql<{ id: number; ref: string }>`
    SELECT id, concat_ws(':', 'quran', surah_number, verse_number) AS ref
    FROM verses WHERE id = ANY(${[...scoresById.keys()]}) ORDER BY id
  `.execute(database);
  return normalizeScores(rows.map(({ id, ref }) => ({ ref, score: scoresById.get(id) ?? 0 })));
}

export async function readQuranEvidence(
  database: Database,
  verseRanges: VerseRange[],
  language: Language,
): Promise<QuranEvidence[]> {
  const ranges = verseRanges.map((verseRange, index) => ({
    ...verseRange,
    index,
    ref: formatQuranRef(verseRange),
  }));
  const { rows } = await sql<{ ref: string; arabicVerses: string[]; translatedVerses: string[] }>`
    SELECT
      ref,
      array_agg(arabic_text ORDER BY id) AS "arabicVerses",
      array_agg(translations ->> ${language} ORDER BY id) AS "translatedVerses"
    FROM jsonb_to_recordset(${JSON.stringify(ranges)}::jsonb)
      AS verseRange(index int, ref text, "surahNumber" int, "firstVerse" int, "lastVerse" int)
    JOIN verses ON surah_number = "surahNumber" AND verse_number BETWEEN "firstVerse" AND "lastVerse"
    GROUP BY index, ref
    ORDER BY index
  `.execute(database);
  return rows.map((verseRange) => createQuranEvidence(verseRange, language));
}
