import { useEffect, useReducer } from 'react';
import { z } from 'zod';
import { useLanguage } from '../../../i18n/language-context';
import { useDependencies } from '../../../ports/dependencies';
import { defineSetting, useSetting } from '../../../services/preferences';
import { appendSeenId, useElapsedSeconds, useSavedScore, type SavedScore } from '../common';
import {
  computeSpeedBonus,
  computeWordPoints,
  createScrambleRound,
  getCurrentPuzzle,
  isRoundComplete,
  reduceScrambleRound,
  type ScrambleAction,
  type ScrambleRound,
} from './scramble-round';
import { listWords, type Level } from './word-lists';
import { getPuzzleStatus } from './word-puzzle';

const seenWordIdsSetting = defineSetting('seenWordIds', z.array(z.string()), []);

interface ScrambleRoundState {
  round: ScrambleRound;
  elapsedSeconds: number;
  savedScore: SavedScore;
  dispatch: (action: ScrambleAction) => void;
}

export function useScrambleRound(level: Level): ScrambleRoundState {
  const { haptics, randomSource } = useDependencies();
  const language = useLanguage();
  const [seenIds, setSeenIds] = useSetting(seenWordIdsSetting);
  const [round, dispatchToRound] = useReducer(reduceScrambleRound, undefined, () => {
    const words = listWords(language).filter((word) => word.level === level);
    return createScrambleRound(words, seenIds, randomSource);
  });
  const puzzle = getCurrentPuzzle(round);
  const status = puzzle && getPuzzleStatus(puzzle);
  const elapsedSeconds = useElapsedSeconds(status === 'incomplete' || status === 'wrong');
  const savedScore = useSavedScore({
    game: 'scramble',
    level,
    score: computeWordPoints(round) + computeSpeedBonus(round, elapsedSeconds),
    isComplete: isRoundComplete(round),
  });

  useEffect(() => {
    if (status === 'solved') haptics.playEffect('success');
    if (status === 'wrong') haptics.playEffect('error');
  }, [haptics, status]);

  function dispatchAction(action: ScrambleAction): void {
    haptics.playEffect('selection');
    if (puzzle && action.type === 'advanceWord') setSeenIds(appendSeenId(seenIds, puzzle.word.id));
    dispatchToRound(action);
  }

  return { round, elapsedSeconds, savedScore, dispatch: dispatchAction };
}
