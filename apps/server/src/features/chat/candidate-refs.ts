import type { Sources } from '@companion/contracts/chat';
import { parseQuranRef } from '@companion/scripture/source-ref';

function listVerseRefs(ref: string): string[] {
  const range = parseQuranRef(ref);
  if (!range) return [ref];
  return Array.from(
    { length: range.lastVerse - range.firstVerse + 1 },
    (_value, index) => `quran:${range.surahNumber}:${range.firstVerse + index}`,
  );
}

/**
 * True when the candidates hold all of `ref`. A hadith number without a letter, such as
 * muslim:376, stands for any of its narrations.
 */
export function isCoveredByCandidates(ref: string, candidateRefs: string[]): boolean {
  const coveredRefs = new Set([
    ...candidateRefs.flatMap(listVerseRefs),
    ...candidateRefs.map((candidateRef) => candidateRef.replace(/[a-z]$/, '')),
  ]);
  return listVerseRefs(ref).every((verseRef) => coveredRefs.has(verseRef));
}

/** The candidates that `ids` name, in order of first mention. Unknown IDs are dropped. */
export function selectCandidates<Candidate extends { ref: string }>(
  candidates: Candidate[],
  ids: string[],
): Candidate[] {
  const selectedCandidates = ids.flatMap(
    (id) =>
      candidates.find(({ ref }) => ref === id) ??
      candidates.find(({ ref }) => isCoveredByCandidates(id, [ref])) ??
      [],
  );
  return [...new Set(selectedCandidates)];
}

export function listSourceRefs({ quran, hadith }: Sources): string[] {
  return [...quran, ...hadith].map(({ ref }) => ref);
}
