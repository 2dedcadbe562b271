import type { RandomSource } from '../../../ports/random-source';
import { sortUnseenFirst } from '../common';
import type { ScrambleWord } from './word-lists';
import {
  computePuzzlePoints,
  createPuzzle,
  getPuzzleStatus,
  reducePuzzle,
  type PuzzleAction,
  type WordPuzzle,
} from './word-puzzle';

export const WORDS_PER_ROUND = 5;
const MAX_SPEED_BONUS_RATIO = 0.5;
const SPEED_BONUS_SECONDS = 300;
/** The most hints with which a round earns its first, second and third star. */
const STAR_HINT_LIMITS = [Infinity, 4, 0];

export interface ScrambleRound {
  puzzles: WordPuzzle[];
  /** Equals `puzzles.length` once the round is finished. */
  puzzleIndex: number;
}

export type ScrambleAction = PuzzleAction | { type: 'advanceWord' };

export function createScrambleRound(
  words: readonly ScrambleWord[],
  seenIds: readonly string[],
  randomSource: RandomSource,
): ScrambleRound {
  const roundWords = sortUnseenFirst(words, seenIds, randomSource).slice(0, WORDS_PER_ROUND);
  return { puzzles: roundWords.map((word) => createPuzzle(word, randomSource)), puzzleIndex: 0 };
}

/** Returns undefined once the round is finished. */
export function getCurrentPuzzle({ puzzles, puzzleIndex }: ScrambleRound): WordPuzzle | undefined {
  return puzzles[puzzleIndex];
}

export function isRoundComplete({ puzzles }: ScrambleRound): boolean {
  return puzzles.every((puzzle) => getPuzzleStatus(puzzle) === 'solved');
}

export function computeWordPoints({ puzzles }: ScrambleRound): number {
  return puzzles
    .filter((puzzle) => getPuzzleStatus(puzzle) === 'solved')
    .reduce((total, puzzle) => total + computePuzzlePoints(puzzle), 0);
}

/** A share of the word points, so that solving quickly with hints alone earns nothing. */
export function computeSpeedBonus(round: ScrambleRound, elapsedSeconds: number): number {
  const remainingFraction = Math.max(0, 1 - elapsedSeconds / SPEED_BONUS_SECONDS);
  return Math.round(computeWordPoints(round) * MAX_SPEED_BONUS_RATIO * remainingFraction);
}

export function countStars({ puzzles }: ScrambleRound): number {
  const hintCount = puzzles.reduce((total, puzzle) => total + puzzle.hintCount, 0);
  return STAR_HINT_LIMITS.filter((limit) => hintCount <= limit).length;
}

export function reduceScrambleRound(round: ScrambleRound, action: ScrambleAction): ScrambleRound {
  const currentPuzzle = getCurrentPuzzle(round);
  if (!currentPuzzle) return round;
  if (action.type === 'advanceWord') {
    const isSolved = getPuzzleStatus(currentPuzzle) === 'solved';
    return isSolved ? { ...round, puzzleIndex: round.puzzleIndex + 1 } : round;
  }
  return {
    ...round,
    puzzles: round.puzzles.map((puzzle) =>
      puzzle === currentPuzzle ? reducePuzzle(puzzle, action) : puzzle,
    ),
  };
}
