import { formatQuranRef, parseQuranRef, type VerseRange } from '@companion/scripture/source-ref';
import { sumScores, type RefScores } from './ref-scores';

const MAX_PASSAGE_VERSE_COUNT = 5;

/** A neighbouring verse joins a search hit when it scores at least this share of the hit. */
const MIN_NEIGHBOUR_SCORE_RATIO = 0.4;

function getVerseScore(verseScores: RefScores, surahNumber: number, verse: number): number {
  return verseScores.get(formatQuranRef({ surahNumber, firstVerse: verse, lastVerse: verse })) ?? 0;
}

function listVerses({ firstVerse, lastVerse }: VerseRange): number[] {
  return Array.from({ length: lastVerse - firstVerse + 1 }, (_, offset) => firstVerse + offset);
}

export function sharesVerse(left: VerseRange, right: VerseRange): boolean {
  return (
    left.surahNumber === right.surahNumber &&
    left.firstVerse <= right.lastVerse &&
    right.firstVerse <= left.lastVerse
  );
}

function splitIntoPassages(range: VerseRange): VerseRange[] {
  return listVerses(range)
    .filter((_, offset) => offset % MAX_PASSAGE_VERSE_COUNT === 0)
    .map((firstVerse) => ({
      surahNumber: range.surahNumber,
      firstVerse,
      lastVerse: Math.min(firstVerse + MAX_PASSAGE_VERSE_COUNT - 1, range.lastVerse),
    }));
}

/** Adds the better of the two adjacent verses for as long as it also matches the query. */
function extendPassage(passage: VerseRange, verseScores: RefScores, minScore: number): VerseRange {
  const { surahNumber, firstVerse, lastVerse } = passage;
  const previousScore = getVerseScore(verseScores, surahNumber, firstVerse - 1);
  const nextScore = getVerseScore(verseScores, surahNumber, lastVerse + 1);
  const isFull = listVerses(passage).length >= MAX_PASSAGE_VERSE_COUNT;
  if (isFull || Math.max(previousScore, nextScore) <= minScore) return passage;

  const extension =
    nextScore >= previousScore ? { lastVerse: lastVerse + 1 } : { firstVerse: firstVerse - 1 };
  return extendPassage({ ...passage, ...extension }, verseScores, minScore);
}

interface PassageCandidates {
  /** Returned first and exactly as named, in parts when longer than a passage. */
  pinnedRefs: string[];
  /** Scores of the verse ranges that topics and subjects cite. */
  curatedScores: RefScores[];
  verseScores: RefScores;
}

/** Returns up to `limit` passages of at most five verses, the best first. */
export function selectPassages(
  { pinnedRefs, curatedScores, verseScores }: PassageCandidates,
  limit: number,
): VerseRange[] {
  const curatedCandidates = sumScores(curatedScores).flatMap(([ref, curatedScore]) =>
    parsePassages(ref).map((passage) => {
      const scores = listVerses(passage).map((verse) =>
        getVerseScore(verseScores, passage.surahNumber, verse),
      );
      return { passage, score: curatedScore + Math.max(...scores) };
    }),
  );
  const searchCandidates = [...verseScores].flatMap(([ref, score]) =>
    parsePassages(ref).map((passage) => ({ passage, score })),
  );
  const candidates = [...curatedCandidates, ...searchCandidates].sort(
    (left, right) => right.score - left.score,
  );

  const passages = [...new Set(pinnedRefs)].flatMap(parsePassages).slice(0, limit);
  const isNew = (candidate: VerseRange): boolean =>
    !passages.some((passage) => sharesVerse(passage, candidate));
  for (const { passage, score } of candidates) {
    if (passages.length >= limit) break;
    const extendedPassage = extendPassage(
      passage,
      verseScores,
      MIN_NEIGHBOUR_SCORE_RATIO * Math.min(score, 1),
    );
    const newPassage = [extendedPassage, passage].find(isNew);
    if (newPassage) passages.push(newPassage);
  }
  return passages;
}

function parsePassages(ref: string): VerseRange[] {
  const range = parseQuranRef(ref);
  return range ? splitIntoPassages(range) : [];
}
