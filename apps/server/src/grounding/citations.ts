import { findReferences, type Reference } from '@companion/scripture/find-references';
import { formatQuranRef, HADITH_COLLECTIONS } from '@companion/scripture/source-ref';
import { SURAHS } from '@companion/scripture/surahs';
import { createCandidateResolver } from './candidate-refs';
import type { Claim, GroundingContext } from './claim';

/** A surah's name or a number that may be a clock time cites no source. */
function isCitation(reference: Reference): boolean {
  return 'isAmbiguous' in reference ? !reference.isAmbiguous : reference.kind === 'unresolved';
}

/** "Verse 48" and "hadith no. 6018" can mean any surah or collection. */
function listPossibleRefs(reference: Reference): string[] {
  if (reference.kind === 'hadith') {
    const collections = reference.collection ? [reference.collection] : HADITH_COLLECTIONS;
    return collections.map((collection) => `${collection}:${reference.number}`);
  }
  if (reference.kind !== 'verses') return [];
  const { surahNumber } = reference;
  const surahNumbers =
    surahNumber === undefined ? SURAHS.map(({ number }) => number) : [surahNumber];
  return surahNumbers.map((number) => formatQuranRef({ ...reference, surahNumber: number }));
}

type CitingText = Pick<Claim, 'text' | 'sourceIds'>;

/** For each ID of `claim` and each citation in its text, lists the candidates that it means. */
function resolveCitations(claim: CitingText, { sources, topics }: GroundingContext): string[][] {
  const resolveRef = createCandidateResolver([...sources, ...topics].map(({ id }) => id));
  const namedCitations = findReferences(claim.text).filter(isCitation);
  return [
    ...claim.sourceIds.map(resolveRef),
    ...namedCitations.map((reference) => listPossibleRefs(reference).flatMap(resolveRef)),
  ];
}

export function citesOnlyCandidates(claim: CitingText, context: GroundingContext): boolean {
  return resolveCitations(claim, context).every((candidateIds) => candidateIds.length > 0);
}

/** The IDs of the candidates that `claims` cite, in order of first mention. */
export function listCitedIds(claims: CitingText[], context: GroundingContext): string[] {
  return [...new Set(claims.flatMap((claim) => resolveCitations(claim, context).flat()))];
}
