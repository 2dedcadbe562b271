import { useCallback, useEffect, useState } from 'react';
import { useCollection } from '../../../database/database-context';
import { useDependencies } from '../../../ports/dependencies';
import { gameScoreCollection, type GameScore } from './collections';

interface RoundScore extends Pick<GameScore, 'game' | 'level' | 'score'> {
  isComplete: boolean;
}

export interface SavedScore extends Omit<GameScore, 'completedAt'> {
  hasFailed: boolean;
  retrySave: () => void;
}

/**
 * Saves the score as soon as `isComplete` holds, so that leaving before the result screen loses
 * nothing. Each mount of the calling component is one round.
 */
export function useSavedScore({ game, level, score, isComplete }: RoundScore): SavedScore {
  const { cryptography } = useDependencies();
  const collection = useCollection(gameScoreCollection);
  const [id] = useState(() => cryptography.createUuid());
  const [hasFailed, setHasFailed] = useState(false);

  const saveScore = useCallback(() => {
    collection.upsert({ id, game, level, score, completedAt: new Date().toISOString() }).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  }, [collection, game, id, level, score]);
  useEffect(() => {
    if (isComplete) saveScore();
  }, [isComplete, saveScore]);

  return { id, game, level, score, hasFailed, retrySave: saveScore };
}
