import {
  formatQuranRef,
  listVerseNumbers,
  parseQuranRef,
  type VerseRange,
} from '@companion/scripture/source-ref';
import { sumScores, type RefScores } from './ref-scores';

// The numeric constants are heuristics with no recorded derivation. To measure a change, run
// `npm run evaluate -- retrieval`.

const MAX_RANGE_VERSE_COUNT = 5;

/** A neighbouring verse joins a search hit when it scores at least this share of the hit. */
const MIN_NEIGHBOUR_SCORE_RATIO = 0.4;

function getVerseScore(verseScores: RefScores, surahNumber: number, verse: number): number {
  return verseScores.get(formatQuranRef({ surahNumber, firstVerse: verse, lastVerse: verse })) ?? 0;
}

export function sharesVerse(left: VerseRange, right: VerseRange): boolean {
  return (
    left.surahNumber === right.surahNumber &&
    left.firstVerse <= right.lastVerse &&
    right.firstVerse <= left.lastVerse
  );
}

function splitIntoVerseRanges(range: VerseRange): VerseRange[] {
  return listVerseNumbers(range)
    .filter((_, offset) => offset % MAX_RANGE_VERSE_COUNT === 0)
    .map((firstVerse) => ({
      surahNumber: range.surahNumber,
      firstVerse,
      lastVerse: Math.min(firstVerse + MAX_RANGE_VERSE_COUNT - 1, range.lastVerse),
    }));
}

/** Adds the better of the two adjacent verses for as long as it also matches the query. */
function extendVerseRange(
  verseRange: VerseRange,
  verseScores: RefScores,
  minScore: number,
): VerseRange {
  const { surahNumber, firstVerse, lastVerse } = verseRange;
  const previousScore = getVerseScore(verseScores, surahNumber, firstVerse - 1);
  const nextScore = getVerseScore(verseScores, surahNumber, lastVerse + 1);
  const isFull = listVerseNumbers(verseRange).length >= MAX_RANGE_VERSE_COUNT;
  if (isFull || Math.max(previousScore, nextScore) <= minScore) return verseRange;

  const extension =
    nextScore >= previousScore ? { lastVerse: lastVerse + 1 } : { firstVerse: firstVerse - 1 };
  return extendVerseRange({ ...verseRange, ...extension }, verseScores, minScore);
}

interface VerseRangeCandidates {
  /** Returned first and exactly as named, in parts when longer than a passage. */
  pinnedRefs: string[];
  /** Scores of the verse ranges that topics and subjects cite. */
  curatedScores: RefScores[];
  verseScores: RefScores;
}

/** Returns up to `limit` passages of at most five verses, the best first. */
export function selectVerseRanges(
  { pinnedRefs, curatedScores, verseScores }: VerseRangeCandidates,
  limit: number,
): VerseRange[] {
  const curatedCandidates = sumScores(curatedScores).flatMap(([ref, curatedScore]) =>
    parseVerseRanges(ref).map((verseRange) => {
      const scores = listVerseNumbers(verseRange).map((verse) =>
        getVerseScore(verseScores, verseRange.surahNumber, verse),
      );
      return { verseRange, score: curatedScore + Math.max(...scores) };
    }),
  );
  const searchCandidates = [...verseScores].flatMap(([ref, score]) =>
    parseVerseRanges(ref).map((verseRange) => ({ verseRange, score })),
  );
  const candidates = [...curatedCandidates, ...searchCandidates].sort(
    (left, right) => right.score - left.score,
  );

  const verseRanges = [...new Set(pinnedRefs)].flatMap(parseVerseRanges).slice(0, limit);
  const isNew = (candidate: VerseRange): boolean =>
    !verseRanges.some((verseRange) => sharesVerse(verseRange, candidate));
  for (const { verseRange, score } of candidates) {
    if (verseRanges.length >= limit) break;
    const extendedVerseRange = extendVerseRange(
      verseRange,
      verseScores,
      MIN_NEIGHBOUR_SCORE_RATIO * Math.min(score, 1),
    );
    const newVerseRange = [extendedVerseRange, verseRange].find(isNew);
    if (newVerseRange) verseRanges.push(newVerseRange);
  }
  return verseRanges;
}

function parseVerseRanges(ref: string): VerseRange[] {
  const range = parseQuranRef(ref);
  return range ? splitIntoVerseRanges(range) : [];
}
