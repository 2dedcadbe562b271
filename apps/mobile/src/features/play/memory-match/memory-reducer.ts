import type { RandomSource } from '../../../ports/random-source';
import { deductPenalty, shuffleItems } from '../common';
import type { CardPair } from './card-pair';

export const GRID_SIZE = 4;
export const PAIR_COUNT = GRID_SIZE ** 2 / 2;

const PENALTY_PER_MISMATCH = 15;
const PENALTY_PER_SECOND = 1;

export interface MemoryState {
  cards: CardPair[];
  /** The unmatched cards that are face up: none, one, or the two of a mismatch. */
  revealedIndexes: number[];
  /** In the order in which they were matched. */
  matchedPairs: CardPair[];
  flipCount: number;
}

type MemoryAction = { type: 'flip'; cardIndex: number } | { type: 'hideMismatch' };

export type CardStatus = 'hidden' | 'revealed' | 'matched';

export function createMemoryState(
  pairs: readonly CardPair[],
  randomSource: RandomSource,
): MemoryState {
  const selectedPairs = shuffleItems(pairs, randomSource).slice(0, PAIR_COUNT);
  return {
    cards: shuffleItems([...selectedPairs, ...selectedPairs], randomSource),
    revealedIndexes: [],
    matchedPairs: [],
    flipCount: 0,
  };
}

export function getCardStatus(state: MemoryState, cardIndex: number): CardStatus {
  if (state.matchedPairs.some((pair) => pair === state.cards[cardIndex])) return 'matched';
  return state.revealedIndexes.includes(cardIndex) ? 'revealed' : 'hidden';
}

export function hasMismatch(state: MemoryState): boolean {
  return state.revealedIndexes.length === 2;
}

export function isRoundComplete(state: MemoryState): boolean {
  return state.matchedPairs.length === PAIR_COUNT;
}

export function countMoves(state: MemoryState): number {
  return Math.floor(state.flipCount / 2);
}

export function computeScore(state: MemoryState, elapsedSeconds: number): number {
  const mismatchCount = countMoves(state) - state.matchedPairs.length;
  return deductPenalty(mismatchCount * PENALTY_PER_MISMATCH + elapsedSeconds * PENALTY_PER_SECOND);
}

function flipCard(state: MemoryState, cardIndex: number): MemoryState {
  const pair = state.cards[cardIndex];
  if (!pair || hasMismatch(state) || getCardStatus(state, cardIndex) !== 'hidden') return state;

  const isMatch = state.revealedIndexes.some((index) => state.cards[index] === pair);
  return {
    ...state,
    revealedIndexes: isMatch ? [] : [...state.revealedIndexes, cardIndex],
    matchedPairs: isMatch ? [...state.matchedPairs, pair] : state.matchedPairs,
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
