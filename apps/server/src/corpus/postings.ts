import type { Language } from '@companion/contracts/language';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { insertRows } from '../database/insert-rows';

/**
 * 'hadith' holds the collections' English, and `hadith-<language>` the other translations, their
 * explanations and our summaries. `wording-<language>` holds the unstemmed words of `quotable_texts`.
 */
export type IndexName =
  | 'hadith'
  | `hadith-${Language}`
  | `quran-${Language | 'ar' | 'footnotes'}`
  | `tafsir-${Language}`
  | `wording-${Language | 'ar'}`;

/** The weight of each term of a query. */
export type TermWeights = ReadonlyMap<string, number>;

export interface IndexQuery {
  indexName: IndexName;
  termWeights: TermWeights;
  weight: number;
}

/** k1 = 1.2 and b = 0.75 are the standard BM25 parameters. */
const BM25_K1 = 1.2;
const BM25_B_FOR_HADITH = 0.75;
/** Low because verses of law are long. The exact value has no recorded derivation. */
const BM25_B_FOR_VERSES = 0.2;

/**
 * An entry is a 32-bit document ID followed by a 32-bit float weight. A common term has thousands,
 * and summing packed entries here is many times faster than unnesting and grouping them in SQL.
 */
const ENTRY_BYTE_COUNT = 8;
const WEIGHT_BYTE_OFFSET = 4;

function countFrequencies(documents: string[][]): Map<string, Map<number, number>> {
  const frequenciesByTerm = new Map<string, Map<number, number>>();
  documents.forEach((terms, documentId) => {
    for (const term of terms) {
      const frequencies = frequenciesByTerm.get(term) ?? new Map<number, number>();
      frequencies.set(documentId, (frequencies.get(documentId) ?? 0) + 1);
      frequenciesByTerm.set(term, frequencies);
    }
  });
  return frequenciesByTerm;
}

/** `documents[id]` holds the terms of the verse or hadith with that `id`. */
export async function replaceIndex(
  database: Database,
  indexName: IndexName,
  documents: string[][],
): Promise<void> {
  const b = indexName.startsWith('hadith') ? BM25_B_FOR_HADITH : BM25_B_FOR_VERSES;
  const termCount = documents.reduce((sum, terms) => sum + terms.length, 0);
  const averageLength = termCount / documents.filter((terms) => terms.length > 0).length;

  const rows = Array.from(countFrequencies(documents), ([term, frequencies]) => {
    const idf = Math.log(
      1 + (documents.length - frequencies.size + 0.5) / (frequencies.size + 0.5),
    );
    const entries = Buffer.alloc(frequencies.size * ENTRY_BYTE_COUNT);
    [...frequencies].forEach(([documentId, frequency], index) => {
      const lengthFactor = 1 - b + (b * (documents[documentId]?.length ?? 0)) / averageLength;
      const weight = (idf * frequency * (BM25_K1 + 1)) / (frequency + BM25_K1 * lengthFactor);
      entries.writeUInt32LE(documentId, index * ENTRY_BYTE_COUNT);
      entries.writeFloatLE(weight, index * ENTRY_BYTE_COUNT + WEIGHT_BYTE_OFFSET);
    });
    return { index_name: indexName, term, entries: `\\x${entries.toString('hex')}` };
  });

  await database.deleteFrom('postings').where('index_name', '=', indexName).execute();
  await insertRows(database, 'postings', rows);
}

interface WeightedPostings {
  /** In ascending order of document ID. */
  entries: Buffer;
  weight: number;
}

/** Returns each document's score at the index of its ID. */
function sumWeights(rows: WeightedPostings[]): Float64Array {
  const lastIds = rows.map(({ entries }) =>
    entries.readUInt32LE(entries.length - ENTRY_BYTE_COUNT),
  );
  const scores = new Float64Array(Math.max(0, ...lastIds) + 1);
  for (const { entries, weight } of rows) {
    for (let offset = 0; offset < entries.length; offset += ENTRY_BYTE_COUNT) {
      const documentId = entries.readUInt32LE(offset);
      const termScore = weight * entries.readFloatLE(offset + WEIGHT_BYTE_OFFSET);
      scores[documentId] = (scores[documentId] ?? 0) + termScore;
    }
  }
  return scores;
}

/** The BM25 scores of the `limit` best documents, by ID. The indexes must share their document IDs. */
export async function searchIndexes(
  database: Database,
  queries: IndexQuery[],
  limit: number,
): Promise<Map<number, number>> {
  const queryRows = queries.flatMap(({ indexName, termWeights, weight }) =>
    Array.from(termWeights, ([term, termWeight]) => ({
      index_name: indexName,
      term,
      weight: weight * termWeight,
    })),
  );
  const { rows } = await sql<WeightedPostings>`
    SELECT entries, weight
    FROM jsonb_to_recordset(${JSON.stringify(queryRows)}::jsonb)
      AS query(index_name text, term text, weight float8)
    JOIN postings USING (index_name, term)
  `.execute(database);

  const scores = sumWeights(rows);
  // Documents that tie with the last one are all kept.
  const minScore =
    scores
      .filter((score) => score > 0)
      .sort()
      .at(-limit) ?? Number.MIN_VALUE;
  const bestScores = new Map<number, number>();
  scores.forEach((score, documentId) => {
    if (score >= minScore) bestScores.set(documentId, score);
  });
  return bestScores;
}

/** A term that no document contains is absent from the result. */
export async function countDocumentsByTerm(
  database: Database,
  indexName: IndexName,
  terms: string[],
): Promise<Map<string, number>> {
  const { rows } = await sql<{ term: string; byte_count: number }>`
    SELECT term, octet_length(entries) AS byte_count
    FROM postings
    WHERE index_name = ${indexName} AND term = ANY(${terms})
  `.execute(database);
  return new Map(rows.map(({ term, byte_count }) => [term, byte_count / ENTRY_BYTE_COUNT]));
}
