import { joinSkeletons, type ArabicWord } from '@companion/text/arabic-words';
import {
  formatOccurrenceRef,
  getOccurrence,
  type QuranIndex,
  type QuranSkeleton,
  type Occurrence,
} from './quran-index';
import { createWordingTest } from './wording';

/** Bounds the work that a common phrase causes. Twice the 31 occurrences of the most repeated verse. */
const MAX_CANDIDATE_COUNT = 62;

function compareWholeVersesFirst(first: Occurrence, second: Occurrence): number {
  return Number(first.isPartial) - Number(second.isPartial);
}

/** Returns each range within one surah that contains `letters`, whole verses first. */
export function findSkeletonOccurrences(skeleton: QuranSkeleton, letters: string): Occurrence[] {
  if (letters === '') return [];
  const occurrences: Occurrence[] = [];
  let start = skeleton.text.indexOf(letters);
  while (start !== -1) {
    occurrences.push(getOccurrence(skeleton, { start, end: start + letters.length }));
    start = skeleton.text.indexOf(letters, start + 1);
  }
  return occurrences
    .filter(({ firstVerse, lastVerse }) => firstVerse.surahNumber === lastVerse.surahNumber)
    .sort(compareWholeVersesFirst);
}

/** Returns each range that contains exactly these words, in any script, whole verses first. */
export function findWordingOccurrences(
  index: QuranIndex,
  words: ArabicWord[],
  { isFragmentAllowed } = { isFragmentAllowed: true },
): Occurrence[] {
  const letters = joinSkeletons(words);
  const occurrences = [index.imlai, index.uthmani, index.typed]
    .flatMap((skeleton) => findSkeletonOccurrences(skeleton, letters))
    .filter(({ isPartial }) => isFragmentAllowed || !isPartial)
    .sort(compareWholeVersesFirst);
  // A verse that is whole in one script can lack a letter of its skeleton in another.
  const occurrenceByRef = new Map<string, Occurrence>();
  for (const occurrence of occurrences) {
    const ref = formatOccurrenceRef(occurrence);
    if (!occurrenceByRef.has(ref)) occurrenceByRef.set(ref, occurrence);
  }
  const containsWording = createWordingTest(words);
  return [...occurrenceByRef.values()]
    .slice(0, MAX_CANDIDATE_COUNT)
    .filter(({ firstVerse, lastVerse }) =>
      containsWording(index.imlai.verses.slice(firstVerse.index, lastVerse.index + 1)),
    );
}

export type WordingSearch = (
  words: ArabicWord[],
  options?: { isFragmentAllowed: boolean },
) => Occurrence[];

/** Memoizes `findWordingOccurrences` for one text, which may repeat a common phrase on every line. */
export function createWordingSearch(index: QuranIndex): WordingSearch {
  const occurrencesByKey = new Map<string, Occurrence[]>();
  return (words, options) => {
    const key = JSON.stringify([
      words.map(({ letters, skeleton }) => [letters, skeleton]),
      options,
    ]);
    const occurrences = occurrencesByKey.get(key) ?? findWordingOccurrences(index, words, options);
    occurrencesByKey.set(key, occurrences);
    return occurrences;
  };
}
