import { parseQuranRef } from '@companion/scripture/source-ref';

/** True for the same hadith, and for passages at most `maxVerseDistance` verses apart. */
export function isSameSource(firstRef: string, secondRef: string, maxVerseDistance = 0): boolean {
  const first = parseQuranRef(firstRef);
  const second = parseQuranRef(secondRef);
  if (!first || !second) return firstRef === secondRef;
  const verseDistance = Math.max(
    first.firstVerse - second.lastVerse,
    second.firstVerse - first.lastVerse,
  );
  return first.surahNumber === second.surahNumber && verseDistance <= maxVerseDistance;
}

/** A claim without a narration letter, such as muslim:376, covers all of its narrations. */
export function matchesClaim(ref: string, claimedRef: string): boolean {
  return isSameSource(ref, claimedRef) || ref.replace(/[a-z]$/, '') === claimedRef;
}
