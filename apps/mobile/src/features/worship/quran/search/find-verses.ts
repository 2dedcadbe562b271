import type { Language } from '@companion/contracts/language';
import {
  listSearchTerms,
  listSkeletonTerms,
  searchVerses,
  type SearchIndex,
  type SearchQuery,
  type VerseMatch,
} from '@companion/scripture/search-verses';
import { detectScriptLanguage } from '../../../../i18n/languages';

export type IndexName = Language | 'arabic' | 'skeletons';

export interface VerseResult extends VerseMatch {
  edition: Language | 'uthmani';
  indexedVerse: string;
  query: SearchQuery;
}

/** The indexes in the script of `text`, out of the Arabic and the translations that the user reads. */
export function selectIndexNames(text: string, languages: Language[]): IndexName[] {
  if (!/\p{L}/u.test(text)) return [];
  const script = detectScriptLanguage(text, 'ar');
  if (script === 'ar')
    return languages.includes('ur') ? ['ur', 'arabic', 'skeletons'] : ['arabic', 'skeletons'];
  if (script === 'bn') return ['bn'];
  const latinLanguages = languages.filter((language) => language !== 'ur' && language !== 'bn');
  return latinLanguages.length > 0 ? latinLanguages : ['en'];
}

function searchIndex(text: string, name: IndexName, index: SearchIndex): VerseResult[] {
  const edition = name === 'arabic' || name === 'skeletons' ? 'uthmani' : name;
  const terms = name === 'skeletons' ? listSkeletonTerms(text) : listSearchTerms(text);
  const query = { terms, matchesInsideWords: edition === 'uthmani' };
  return searchVerses(index, query).map(({ verseId, rank }) => ({
    verseId,
    rank,
    edition,
    query,
    indexedVerse: index[verseId - 1] ?? '',
  }));
}

/** Each verse once, best match first. `indexes` is in the order of `names`. */
export function findVerses(
  text: string,
  names: IndexName[],
  indexes: SearchIndex[],
): VerseResult[] {
  const resultsByVerseId = new Map<number, VerseResult>();
  names.forEach((name, position) => {
    // Many words share a skeleton, so it only serves a phrase in a spelling that found nothing.
    const isSkeleton = name === 'skeletons';
    if (isSkeleton && resultsByVerseId.size > 0) return;
    for (const result of searchIndex(text, name, indexes[position] ?? [])) {
      const rankLimit = resultsByVerseId.get(result.verseId)?.rank ?? (isSkeleton ? 1 : Infinity);
      if (result.rank < rankLimit) resultsByVerseId.set(result.verseId, result);
    }
  });
  return [...resultsByVerseId.values()].sort((a, b) => a.rank - b.rank || a.verseId - b.verseId);
}
