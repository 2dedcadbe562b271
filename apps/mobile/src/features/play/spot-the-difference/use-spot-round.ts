import { useReducer } from 'react';
import { useDependencies } from '../../../ports/dependencies';
import {
  useElapsedSeconds,
  useHapticCounter,
  useIsResultVisible,
  useSavedScore,
  type SavedScore,
} from '../common';
import type { Scene } from './scene-schema';
import {
  computeScore,
  createSpotState,
  isRoundComplete,
  reduceSpotState,
  type SpotAction,
  type SpotState,
} from './spot-reducer';

interface SpotRound {
  state: SpotState;
  elapsedSeconds: number;
  savedScore: SavedScore;
  isResultVisible: boolean;
  dispatch: (action: SpotAction) => void;
}

export function useSpotRound(scene: Scene): SpotRound {
  const { randomSource } = useDependencies();
  const [state, dispatch] = useReducer(reduceSpotState, scene, (initialScene) =>
    createSpotState(initialScene, randomSource),
  );
  const isComplete = isRoundComplete(state);
  const elapsedSeconds = useElapsedSeconds(!isComplete);
  const score = computeScore(state, elapsedSeconds);
  const savedScore = useSavedScore({ game: 'spot', level: scene.level, score, isComplete });

  useHapticCounter(state.foundIndexes.length, 'success');
  useHapticCounter(state.missCount, 'error');
  useHapticCounter(state.hintCount, 'selection');

  return {
    state,
    elapsedSeconds,
    savedScore,
    isResultVisible: useIsResultVisible(isComplete),
    dispatch,
  };
}
