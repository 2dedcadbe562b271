import type { RandomSource } from '../../../ports/random-source';
import { scrambleLetters } from './scramble-letters';
import { splitLetters } from './split-letters';
import type { ScrambleWord } from './word-lists';

const POINTS_PER_LEVEL = 100;

export interface WordPuzzle {
  word: ScrambleWord;
  /** The letters of the word in scrambled order. */
  tiles: string[];
  /** Indexes into `tiles`, in the order of the player's answer. */
  placedIndexes: number[];
  /** The number of leading letters that a hint confirmed. They cannot be removed. */
  lockedCount: number;
  hintCount: number;
}

export type PuzzleStatus = 'incomplete' | 'wrong' | 'solved';

export type PuzzleAction =
  | { type: 'placeTile'; tileIndex: number }
  | { type: 'removeLetter'; slotIndex: number }
  | { type: 'clearLetters' }
  | { type: 'revealLetter' };

export function createPuzzle(word: ScrambleWord, randomSource: RandomSource): WordPuzzle {
  const tiles = scrambleLetters(splitLetters(word.text), randomSource);
  return { word, tiles, placedIndexes: [], lockedCount: 0, hintCount: 0 };
}

export function listPlacedLetters({ tiles, placedIndexes }: WordPuzzle): string[] {
  return placedIndexes.flatMap((tileIndex) => tiles[tileIndex] ?? []);
}

/** Compares text, not tile indexes, so that repeated letters are interchangeable. */
export function getPuzzleStatus(puzzle: WordPuzzle): PuzzleStatus {
  if (puzzle.placedIndexes.length < puzzle.tiles.length) return 'incomplete';
  return listPlacedLetters(puzzle).join('') === puzzle.word.text ? 'solved' : 'wrong';
}

/** Each hint deducts its letter's share of the word's points. */
export function computePuzzlePoints({ word, tiles, hintCount }: WordPuzzle): number {
  return Math.round(POINTS_PER_LEVEL * word.level * (1 - hintCount / tiles.length));
}

/** Keeps the correct prefix of the player's answer and appends the next letter of the word. */
function revealLetter(puzzle: WordPuzzle): WordPuzzle {
  const letters = splitLetters(puzzle.word.text);
  const placedLetters = listPlacedLetters(puzzle);
  const slotIndex = letters.findIndex((letter, index) => letter !== placedLetters[index]);
  const prefixIndexes = puzzle.placedIndexes.slice(0, slotIndex);
  const tileIndex = puzzle.tiles.findIndex(
    (tile, index) => tile === letters[slotIndex] && !prefixIndexes.includes(index),
  );
  return {
    ...puzzle,
    placedIndexes: [...prefixIndexes, tileIndex],
    lockedCount: slotIndex + 1,
    hintCount: puzzle.hintCount + 1,
  };
}

export function reducePuzzle(puzzle: WordPuzzle, action: PuzzleAction): WordPuzzle {
  if (getPuzzleStatus(puzzle) === 'solved') return puzzle;
  const { placedIndexes, lockedCount } = puzzle;
  switch (action.type) {
    case 'placeTile':
      if (placedIndexes.includes(action.tileIndex)) return puzzle;
      return { ...puzzle, placedIndexes: [...placedIndexes, action.tileIndex] };
    case 'removeLetter':
      if (action.slotIndex < lockedCount) return puzzle;
      return {
        ...puzzle,
        placedIndexes: placedIndexes.filter((_, slotIndex) => slotIndex !== action.slotIndex),
      };
    case 'clearLetters':
      return { ...puzzle, placedIndexes: placedIndexes.slice(0, lockedCount) };
    case 'revealLetter':
      return revealLetter(puzzle);
  }
}
