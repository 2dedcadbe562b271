import type { RandomSource } from '../../../ports/random-source';
import { shuffleItems } from '../common';
import { listCellIndexes, type GridSize } from './grid';
import { createPiecePaths } from './piece-paths';

const POINTS_PER_PIECE = 100;
const MIN_POINTS_PER_PIECE = 20;
const MISTAKE_PENALTY = 20;

export interface PieceMove {
  pieceIndex: number;
  cellIndex: number;
}

export interface Puzzle {
  gridSize: GridSize;
  piecePaths: string[];
  /** The piece index in each slot of the tray; undefined for an empty slot. */
  tray: (number | undefined)[];
  /** Indexes of the pieces that wait for a slot, the next one first. */
  queue: number[];
  placedIndexes: number[];
  selectedIndex?: number;
  lastMove?: PieceMove;
  mistakeCount: number;
}

type PuzzleAction =
  | { type: 'selectPiece'; pieceIndex: number }
  | { type: 'placePiece'; move: PieceMove }
  | { type: 'rotateTray' };

export function createPuzzle(
  gridSize: GridSize,
  slotCount: number,
  randomSource: RandomSource,
): Puzzle {
  const pieceIndexes = shuffleItems(listCellIndexes(gridSize), randomSource);
  return {
    gridSize,
    piecePaths: createPiecePaths(gridSize, randomSource),
    tray: pieceIndexes.slice(0, slotCount),
    queue: pieceIndexes.slice(slotCount),
    placedIndexes: [],
    mistakeCount: 0,
  };
}

export function isCorrectMove({ pieceIndex, cellIndex }: PieceMove): boolean {
  return pieceIndex === cellIndex;
}

function placePiece(puzzle: Puzzle, move: PieceMove): Puzzle {
  if (!puzzle.tray.includes(move.pieceIndex)) return puzzle;
  if (!isCorrectMove(move)) {
    return { ...puzzle, lastMove: move, mistakeCount: puzzle.mistakeCount + 1 };
  }
  const [nextIndex, ...queue] = puzzle.queue;
  return {
    ...puzzle,
    tray: puzzle.tray.map((index) => (index === move.pieceIndex ? nextIndex : index)),
    queue,
    placedIndexes: [...puzzle.placedIndexes, move.pieceIndex],
    selectedIndex: undefined,
    lastMove: move,
  };
}

function rotateTray(puzzle: Puzzle): Puzzle {
  if (puzzle.queue.length === 0) return puzzle;
  const pieceIndexes = [...puzzle.queue, ...puzzle.tray].filter((index) => index !== undefined);
  return {
    ...puzzle,
    tray: pieceIndexes.slice(0, puzzle.tray.length),
    queue: pieceIndexes.slice(puzzle.tray.length),
    selectedIndex: undefined,
  };
}

export function reducePuzzle(puzzle: Puzzle, action: PuzzleAction): Puzzle {
  switch (action.type) {
    case 'selectPiece': {
      const isSelected = puzzle.selectedIndex === action.pieceIndex;
      return { ...puzzle, selectedIndex: isSelected ? undefined : action.pieceIndex };
    }
    case 'placePiece':
      return placePiece(puzzle, action.move);
    case 'rotateTray':
      return rotateTray(puzzle);
  }
}

export function isPuzzleComplete({ placedIndexes, gridSize }: Puzzle): boolean {
  return placedIndexes.length === gridSize ** 2;
}

/** Each second costs one point. */
export function computeScore({ gridSize, mistakeCount }: Puzzle, elapsedSeconds: number): number {
  const pieceCount = gridSize ** 2;
  return Math.max(
    pieceCount * MIN_POINTS_PER_PIECE,
    pieceCount * POINTS_PER_PIECE - mistakeCount * MISTAKE_PENALTY - elapsedSeconds,
  );
}
