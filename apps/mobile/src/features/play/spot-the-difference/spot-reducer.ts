import type { RandomSource } from '../../../ports/random-source';
import { deductPenalty } from '../common';
import { findChange, selectDifferences, type Difference } from './differences';
import type { Scene } from './scene-schema';

const PENALTY_PER_MISS = 40;
const PENALTY_PER_HINT = 120;
const PENALTY_PER_SECOND = 2;

/** Every index refers to the scene's `objects`. */
export interface SpotState {
  differences: Difference[];
  foundIndexes: number[];
  hintedIndex?: number;
  missCount: number;
  hintCount: number;
}

export type SpotAction =
  { type: 'tapObject'; objectIndex: number } | { type: 'tapBackground' } | { type: 'showHint' };

export type ObjectStatus = 'identical' | 'different' | 'hinted' | 'found';

export function createSpotState(scene: Scene, randomSource: RandomSource): SpotState {
  return {
    differences: selectDifferences(scene, randomSource),
    foundIndexes: [],
    missCount: 0,
    hintCount: 0,
  };
}

export function getObjectStatus(state: SpotState, objectIndex: number): ObjectStatus {
  if (state.foundIndexes.includes(objectIndex)) return 'found';
  if (state.hintedIndex === objectIndex) return 'hinted';
  return findChange(state.differences, objectIndex) ? 'different' : 'identical';
}

export function isRoundComplete(state: SpotState): boolean {
  return state.foundIndexes.length === state.differences.length;
}

export function computeScore({ missCount, hintCount }: SpotState, elapsedSeconds: number): number {
  return deductPenalty(
    missCount * PENALTY_PER_MISS +
      hintCount * PENALTY_PER_HINT +
      elapsedSeconds * PENALTY_PER_SECOND,
  );
}

function recordMiss(state: SpotState): SpotState {
  return { ...state, missCount: state.missCount + 1 };
}

function tapObject(state: SpotState, objectIndex: number): SpotState {
  const status = getObjectStatus(state, objectIndex);
  if (status === 'found') return state;
  if (status === 'identical') return recordMiss(state);
  return {
    ...state,
    foundIndexes: [...state.foundIndexes, objectIndex],
    hintedIndex: status === 'hinted' ? undefined : state.hintedIndex,
  };
}

function showHint(state: SpotState): SpotState {
  if (state.hintedIndex !== undefined) return state;
  const difference = state.differences.find(
    ({ objectIndex }) => !state.foundIndexes.includes(objectIndex),
  );
  return { ...state, hintedIndex: difference?.objectIndex, hintCount: state.hintCount + 1 };
}

export function reduceSpotState(state: SpotState, action: SpotAction): SpotState {
  if (isRoundComplete(state)) return state;
  switch (action.type) {
    case 'tapObject':
      return tapObject(state, action.objectIndex);
    case 'tapBackground':
      return recordMiss(state);
    case 'showHint':
      return showHint(state);
  }
}
