import type { HadithEvidence, HadithTranslation } from '@companion/contracts/evidence';
import type { Language } from '@companion/contracts/language';
import { localizeHadith } from '@companion/scripture/localize-hadith';
import {
  NARRATION_LETTERS,
  parseHadithRef,
  removeNarrationLetter,
  type HadithCollection,
} from '@companion/scripture/source-ref';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { searchIndexes, type IndexQuery } from '../postings';
import { normalizeScores, sumScores, type RefScores } from './ref-scores';

// The numeric constants are heuristics with no recorded derivation. To measure a change, run
// `npm run evaluate -- retrieval`.

const SEARCH_DEPTH = 200;

/** Among equally good matches, the two Sahih collections come first. Muwatta's numbers are unverified. */
const COLLECTION_WEIGHTS: Record<HadithCollection, number> = {
  bukhari: 1,
  muslim: 1,
  abudawud: 0.8,
  tirmidhi: 0.8,
  nasai: 0.75,
  ibnmajah: 0.75,
  malik: 0.6,
};

export async function searchHadith(database: Database, queries: IndexQuery[]): Promise<RefScores> {
  const scoresById = await searchIndexes(database, queries, SEARCH_DEPTH);
  const { rows } = await sql<{ id: number; ref: string }>`
    SELECT id, ref FROM hadith WHERE id = ANY(${[...scoresById.keys()]}) ORDER BY id
  `.execute(database);
  return normalizeScores(
    rows.map(({ id, ref }) => {
      const collection = parseHadithRef(ref)?.collection;
      const collectionWeight = collection ? COLLECTION_WEIGHTS[collection] : 0;
      return { ref, score: collectionWeight * (scoresById.get(id) ?? 0) };
    }),
  );
}

function listAlternatives(ref: string): string[] {
  const letters = /^muslim:\d+$/.test(ref) ? NARRATION_LETTERS : [];
  return [ref, ...letters.map((letter) => ref + letter)];
}

/**
 * Returns the admitted hadith among `refs`, in their order. A number of Muslim without a letter
 * stands for its first narration. A missing number never resolves to a neighbour.
 */
export async function findHadith(
  database: Database,
  refs: string[],
  language: Language,
): Promise<HadithEvidence[]> {
  const alternativesByRef = refs.filter((ref) => parseHadithRef(ref)).map(listAlternatives);
  const { rows } = await sql<{ evidence: HadithEvidence; translation: HadithTranslation | null }>`
    SELECT evidence, translation
    FROM hadith
    LEFT JOIN hadith_translations ON hadith_translations.ref = hadith.ref AND language = ${language}
    WHERE hadith.ref = ANY(${alternativesByRef.flat()})
    ORDER BY id
  `.execute(database);
  return alternativesByRef
    .flatMap(
      (alternatives) => rows.find(({ evidence }) => alternatives.includes(evidence.ref)) ?? [],
    )
    .map(({ evidence, translation }) =>
      localizeHadith({ ...evidence, translation: translation ?? undefined }, language),
    );
}

interface HadithCandidates {
  pinnedRefs: string[];
  scoreMaps: RefScores[];
}

/** `pinnedRefs` come first. Of the other narrations that share a number, only the best is kept. */
export async function selectHadith(
  database: Database,
  { pinnedRefs, scoreMaps }: HadithCandidates,
  limit: number,
  language: Language,
): Promise<HadithEvidence[]> {
  // Without the corpus files most curated refs are absent, so more are read than `limit`.
  const rankedRefs = sumScores(scoreMaps)
    .slice(0, 4 * limit)
    .map(([ref]) => ref);
  const [pinnedHadith, rankedHadith] = await Promise.all([
    findHadith(database, pinnedRefs, language),
    findHadith(database, rankedRefs, language),
  ]);

  const selectedHadith = [...new Map(pinnedHadith.map((hadith) => [hadith.ref, hadith])).values()];
  for (const hadith of rankedHadith) {
    const number = removeNarrationLetter(hadith.ref);
    if (selectedHadith.every(({ ref }) => removeNarrationLetter(ref) !== number))
      selectedHadith.push(hadith);
  }
  return selectedHadith.slice(0, limit);
}
