import { useEffect, useEffectEvent, useState } from 'react';
import type { LandmarkId } from './landmarks';
import { isPuzzleComplete, type Puzzle } from './puzzle-reducer';
import { useSolvedPuzzles } from './use-solved-puzzles';

/** How long the finished picture stays on the board before the result replaces it. */
const RESULT_DELAY_MS = 1200;

/** Awards the star when `puzzle` is complete, and says when to show the result. */
export function useCompletion(landmarkId: LandmarkId, puzzle: Puzzle): { isResultShown: boolean } {
  const { markSolved } = useSolvedPuzzles();
  const [isResultShown, setIsResultShown] = useState(false);
  const isComplete = isPuzzleComplete(puzzle);

  const awardStar = useEffectEvent(() => markSolved(landmarkId, puzzle.gridSize));
  useEffect(() => {
    if (!isComplete) return;
    awardStar();
    const timer = setTimeout(() => setIsResultShown(true), RESULT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isComplete]);

  return { isResultShown };
}
