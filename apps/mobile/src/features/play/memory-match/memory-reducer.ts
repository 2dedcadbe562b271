import type { RandomSource } from '../../../ports/random-source';
import { deductPenalty, shuffleItems, type MotifName } from '../common';

export const GRID_SIZE = 4;
export const PAIR_COUNT = GRID_SIZE ** 2 / 2;

const PENALTY_PER_MISMATCH = 15;
const PENALTY_PER_SECOND = 1;

export interface MemoryState {
  cards: MotifName[];
  /** The unmatched cards that are face up: none, one, or the two of a mismatch. */
  revealedIndexes: number[];
  /** In the order in which they were matched. */
  matchedMotifs: MotifName[];
  flipCount: number;
}

type MemoryAction = { type: 'flip'; cardIndex: number } | { type: 'hideMismatch' };

export type CardStatus = 'hidden' | 'revealed' | 'matched';

export function createMemoryState(
  motifs: readonly MotifName[],
  randomSource: RandomSource,
): MemoryState {
  const selectedMotifs = shuffleItems(motifs, randomSource).slice(0, PAIR_COUNT);
  return {
    cards: shuffleItems([...selectedMotifs, ...selectedMotifs], randomSource),
    revealedIndexes: [],
    matchedMotifs: [],
    flipCount: 0,
  };
}

export function getCardStatus(state: MemoryState, cardIndex: number): CardStatus {
  if (state.matchedMotifs.some((motif) => motif === state.cards[cardIndex])) return 'matched';
  return state.revealedIndexes.includes(cardIndex) ? 'revealed' : 'hidden';
}

export function hasMismatch(state: MemoryState): boolean {
  return state.revealedIndexes.length === 2;
}

export function isRoundComplete(state: MemoryState): boolean {
  return state.matchedMotifs.length === PAIR_COUNT;
}

export function countMoves(state: MemoryState): number {
  return Math.floor(state.flipCount / 2);
}

export function computeScore(state: MemoryState, elapsedSeconds: number): number {
  const mismatchCount = countMoves(state) - state.matchedMotifs.length;
  return deductPenalty(mismatchCount * PENALTY_PER_MISMATCH + elapsedSeconds * PENALTY_PER_SECOND);
}

function flipCard(state: MemoryState, cardIndex: number): MemoryState {
  const motif = state.cards[cardIndex];
  if (!motif || hasMismatch(state) || getCardStatus(state, cardIndex) !== 'hidden') return state;

  const isMatch = state.revealedIndexes.some((index) => state.cards[index] === motif);
  return {
    ...state,
    revealedIndexes: isMatch ? [] : [...state.revealedIndexes, cardIndex],
    matchedMotifs: isMatch ? [...state.matchedMotifs, motif] : state.matchedMotifs,
    flipCount: state.flipCount + 1,
  };
}

export function reduceMemoryState(state: MemoryState, action: MemoryAction): MemoryState {
  switch (action.type) {
    case 'flip':
      return flipCard(state, action.cardIndex);
    case 'hideMismatch':
      return hasMismatch(state) ? { ...state, revealedIndexes: [] } : state;
  }
}
