import {
  HADITH_COLLECTIONS,
  parseHadithRef,
  removeNarrationLetter,
} from '@companion/scripture/source-ref';
import type { SourceMatch } from './source-match';

/**
 * Hadith quote verses, also in other readings. A text this close to a verse is compared with the
 * verse, so that an altered verse is never found as a hadith. The value allows one changed word in
 * four.
 */
const MIN_VERSE_PRECEDENCE_SIMILARITY = 0.75;
/** An estimate, about one word in ten: a weak report must be clearly closer than an admitted one. */
const INEXACT_WEAK_PENALTY = 0.1;

export function isVerseMatch({ ref }: SourceMatch): boolean {
  return ref.startsWith('quran:');
}

function computeScore(match: SourceMatch): number {
  const { similarity, isExact, unadmittedGrades } = match;
  const score = isExact ? 1 : similarity;
  if (isVerseMatch(match) && score >= MIN_VERSE_PRECEDENCE_SIMILARITY) return score + 1;
  return unadmittedGrades && !isExact ? score - INEXACT_WEAK_PENALTY : score;
}

function getCollectionIndex({ ref }: SourceMatch): number {
  const collection = parseHadithRef(ref)?.collection;
  return collection ? HADITH_COLLECTIONS.indexOf(collection) : -1;
}

/** Best first. Ties go to an admitted hadith, then to a source in `citedRefs`, then by collection. */
export function rankMatches(matches: SourceMatch[], citedRefs: string[]): SourceMatch[] {
  const isCited = ({ ref }: SourceMatch): boolean =>
    citedRefs.includes(ref) || citedRefs.includes(removeNarrationLetter(ref));
  return matches.toSorted(
    (first, second) =>
      computeScore(second) - computeScore(first) ||
      Number(second.isExact) - Number(first.isExact) ||
      Number(!second.unadmittedGrades) - Number(!first.unadmittedGrades) ||
      Number(isCited(second)) - Number(isCited(first)) ||
      getCollectionIndex(first) - getCollectionIndex(second),
  );
}
