import type { Database } from '../../database/database';
import { countDocumentsByTerm } from '../postings';
import type { WordAlignment } from './align-words';
import type { TextLanguage } from './source-match';
import type { Word } from './words';

/** The inverse document frequency of a word among the hadith of one language. */
type RarityLookup = (word: Word) => number;

export async function readWordRarities(
  database: Database,
  language: TextLanguage,
  words: Word[],
): Promise<RarityLookup> {
  const { id: lastId } = await database
    .selectFrom('quotable_texts')
    .select('id')
    .where('language', '=', language)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  const terms = words.map(({ key }) => key);
  const counts = await countDocumentsByTerm(database, `wording-${language}`, terms);
  return ({ key, weight }) => (weight === 0 ? 0 : Math.log((lastId + 2) / (counts.get(key) ?? 1)));
}

/** The share of the quotation's rarity that lies in words which the source also has. */
export function computeSharedRarity({ pairs }: WordAlignment, getRarity: RarityLookup): number {
  let totalRarity = 0;
  let sharedRarity = 0;
  for (const { quoted, source } of pairs) {
    if (!quoted) continue;
    totalRarity += getRarity(quoted);
    if (quoted.stem === source?.stem) sharedRarity += getRarity(quoted);
  }
  return sharedRarity / totalRarity;
}
