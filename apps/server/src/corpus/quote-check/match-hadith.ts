import { setImmediate } from 'node:timers/promises';
import type { Database } from '../../database/database';
import { listWordingTerms } from '../quotations/normalize-wording';
import { alignWords } from './align-words';
import {
  createSourceMatch,
  MIN_CLOSE_SIMILARITY,
  type SourceMatch,
  type TextLanguage,
} from './source-match';
import { searchTopIds } from './search-top-ids';
import { computeSharedRarity, readWordRarities } from './word-rarity';
import { splitQuotationWords, splitSourceWords } from './words';

/** An estimate of the most narrations that one hadith has in the seven collections. */
const CANDIDATE_COUNT = 40;
/**
 * "Whoever forwards this will enter Paradise" shares most of its letters with a hadith, but not its
 * rare word. Estimates, checked against such sentences and the odd lines of the `quotations`
 * evaluation. Arabic has the lower value because nearly every inflected word is rare.
 */
const MIN_SHARED_RARITIES = { arabic: 0.5, translation: 0.7 };

/** Returns the reports, weak ones included, whose text in `language` is close to `text`. */
export async function matchHadith(
  database: Database,
  text: string,
  language: TextLanguage,
): Promise<SourceMatch[]> {
  const ids = await searchTopIds(
    database,
    `wording-${language}`,
    listWordingTerms(text),
    CANDIDATE_COUNT,
  );
  if (ids.length === 0) return [];
  const rows = await database
    .selectFrom('quotable_texts')
    .selectAll()
    .where('language', '=', language)
    .where('id', 'in', ids)
    .orderBy('id')
    .execute();

  const quotedWords = splitQuotationWords(text);
  const getRarity = await readWordRarities(database, language, quotedWords);
  const minSharedRarity = MIN_SHARED_RARITIES[language === 'ar' ? 'arabic' : 'translation'];
  const matches: SourceMatch[] = [];
  for (const row of rows) {
    // For the longest hadith, each of these two steps takes tens of milliseconds.
    await setImmediate();
    const sourceWords = splitSourceWords(row.text);
    await setImmediate();
    const alignment = alignWords(quotedWords, sourceWords, MIN_CLOSE_SIMILARITY);
    if (!alignment || computeSharedRarity(alignment, getRarity) < minSharedRarity) continue;
    const unadmittedGrades = row.unadmitted_grades ?? undefined;
    matches.push({ ...createSourceMatch(text, row, alignment), unadmittedGrades });
  }
  return matches;
}
