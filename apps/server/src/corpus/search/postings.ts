import type { Language } from '@companion/contracts/language';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database';
import type { CorpusTables } from '../../database/migrations/002-corpus';
import { insertRows } from '../import/insert-rows';

export type IndexName = 'hadith' | `quran-${Language | 'ar' | 'footnotes'}`;

/** The weight of each term of a query. */
export type TermWeights = ReadonlyMap<string, number>;

const BM25_K1 = 1.2;
/** Verses of law are long, so a verse's length must count for little. */
const BM25_B_FOR_VERSES = 0.2;
const BM25_B_FOR_HADITH = 0.75;

function computePostings(indexName: IndexName, documents: string[][]): CorpusTables['postings'][] {
  const frequenciesByTerm = new Map<string, Map<number, number>>();
  documents.forEach((terms, documentId) => {
    for (const term of terms) {
      const frequencies = frequenciesByTerm.get(term) ?? new Map<number, number>();
      frequencies.set(documentId, (frequencies.get(documentId) ?? 0) + 1);
      frequenciesByTerm.set(term, frequencies);
    }
  });

  const b = indexName === 'hadith' ? BM25_B_FOR_HADITH : BM25_B_FOR_VERSES;
  const averageLength = documents.reduce((sum, terms) => sum + terms.length, 0) / documents.length;
  return Array.from(frequenciesByTerm, ([term, frequencies]) => {
    const idf = Math.log(
      1 + (documents.length - frequencies.size + 0.5) / (frequencies.size + 0.5),
    );
    const weights = Array.from(frequencies, ([documentId, frequency]) => {
      const relativeLength = (documents[documentId]?.length ?? 0) / averageLength;
      const weight =
        (idf * frequency * (BM25_K1 + 1)) / (frequency + BM25_K1 * (1 - b + b * relativeLength));
      return Math.round(weight * 1000) / 1000;
    });
    return { index_name: indexName, term, document_ids: [...frequencies.keys()], weights };
  });
}

/** `documents[id]` holds the terms of the verse or hadith with that `id`. */
export async function replaceIndex(
  database: Database,
  indexName: IndexName,
  documents: string[][],
): Promise<void> {
  await database.deleteFrom('postings').where('index_name', '=', indexName).execute();
  await insertRows(database, 'postings', computePostings(indexName, documents));
}

export interface IndexQuery {
  indexName: IndexName;
  termWeights: TermWeights;
  weight: number;
}

/** A subquery for the `limit` best (id, score) rows. The indexes must share their document IDs. */
export function selectScores(queries: IndexQuery[], limit: number): RawBuilder<unknown> {
  const queryRows = queries.flatMap(({ indexName, termWeights, weight }) =>
    Array.from(termWeights, ([term, termWeight]) => ({
      index_name: indexName,
      term,
      weight: weight * termWeight,
    })),
  );
  return sql`(
    SELECT posting.id, sum(posting.weight * query.weight) AS score
    FROM jsonb_to_recordset(${JSON.stringify(queryRows)}::jsonb) AS query(index_name text, term text, weight float8)
    JOIN postings USING (index_name, term)
    CROSS JOIN unnest(document_ids, weights) AS posting(id, weight)
    GROUP BY posting.id
    ORDER BY score DESC, posting.id
    LIMIT ${limit}
  )`;
}
