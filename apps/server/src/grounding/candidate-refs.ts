import {
  listVerseNumbers,
  parseQuranRef,
  removeNarrationLetter,
} from '@companion/scripture/source-ref';

function listVerseRefs(ref: string): string[] {
  const range = parseQuranRef(ref);
  if (!range) return [ref];
  return listVerseNumbers(range).map((verseNumber) => `quran:${range.surahNumber}:${verseNumber}`);
}

/** A hadith number without a letter, such as muslim:376, stands for any of its narrations. */
function listCoveredRefs(candidateRef: string): string[] {
  return [...listVerseRefs(candidateRef), removeNarrationLetter(candidateRef)];
}

/** Returns a function that lists the candidates which together hold a ref; none unless they do. */
export function createCandidateResolver(candidateRefs: string[]): (ref: string) => string[] {
  // Reversed, so that the first of two overlapping candidates is the one that the map keeps.
  const candidatesByRef = new Map(
    candidateRefs
      .toReversed()
      .flatMap((candidate) => listCoveredRefs(candidate).map((ref) => [ref, candidate] as const)),
  );
  return (ref) => {
    if (candidateRefs.includes(ref)) return [ref];
    const candidates = listVerseRefs(ref).map((verseRef) => candidatesByRef.get(verseRef));
    return candidates.every((candidate) => candidate !== undefined) ? [...new Set(candidates)] : [];
  };
}
