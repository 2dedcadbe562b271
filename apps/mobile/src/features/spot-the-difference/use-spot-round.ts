import { useReducer } from 'react';
import { useDependencies } from '../../ports/dependencies';
import { useElapsedSeconds, useHapticCounter, useIsResultVisible } from '../games';
import type { Scene } from './scene-schema';
import {
  createSpotState,
  isRoundComplete,
  reduceSpotState,
  type SpotAction,
  type SpotState,
} from './spot-reducer';

interface SpotRound {
  state: SpotState;
  elapsedSeconds: number;
  isResultVisible: boolean;
  dispatch: (action: SpotAction) => void;
}

export function useSpotRound(scene: Scene): SpotRound {
  const { randomSource } = useDependencies();
  const [state, dispatch] = useReducer(reduceSpotState, scene, (initialScene) =>
    createSpotState(initialScene, randomSource),
  );
  const isComplete = isRoundComplete(state);

  useHapticCounter(state.foundIndexes.length, 'success');
  useHapticCounter(state.missCount, 'error');
  useHapticCounter(state.hintCount, 'selection');

  return {
    state,
    elapsedSeconds: useElapsedSeconds(!isComplete),
    isResultVisible: useIsResultVisible(isComplete),
    dispatch,
  };
}
