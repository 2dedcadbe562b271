import { useCallback, useEffect, useReducer } from 'react';
import { useDependencies } from '../../../ports/dependencies';
import {
  useElapsedSeconds,
  useHapticCounter,
  useIsResultVisible,
  useSavedScore,
  type SavedScore,
} from '../common';
import { listPairs, type CardSet } from './card-sets';
import {
  computeScore,
  createMemoryState,
  hasMismatch,
  isRoundComplete,
  reduceMemoryState,
  type MemoryState,
} from './memory-reducer';

const MISMATCH_DURATION_MS = 900;

interface MemoryRound {
  state: MemoryState;
  elapsedSeconds: number;
  savedScore: SavedScore;
  isResultVisible: boolean;
  flipCard: (cardIndex: number) => void;
}

export function useMemoryRound(cardSet: CardSet): MemoryRound {
  const { randomSource } = useDependencies();
  const [state, dispatch] = useReducer(reduceMemoryState, listPairs(cardSet), (pairs) =>
    createMemoryState(pairs, randomSource),
  );
  const isComplete = isRoundComplete(state);
  const elapsedSeconds = useElapsedSeconds(state.flipCount > 0 && !isComplete);
  const score = computeScore(state, elapsedSeconds);
  const savedScore = useSavedScore({ game: 'memory', level: cardSet.level, score, isComplete });
  const isMismatchVisible = hasMismatch(state);

  useHapticCounter(state.flipCount, 'selection');
  useHapticCounter(state.matchedPairs.length, 'success');
  useEffect(() => {
    if (!isMismatchVisible) return;
    const timer = setTimeout(() => dispatch({ type: 'hideMismatch' }), MISMATCH_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isMismatchVisible]);

  return {
    state,
    elapsedSeconds,
    savedScore,
    isResultVisible: useIsResultVisible(isComplete),
    flipCard: useCallback((cardIndex) => dispatch({ type: 'flip', cardIndex }), []),
  };
}
