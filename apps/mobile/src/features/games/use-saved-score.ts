import { useCallback, useEffect, useState } from 'react';
import { useCollection } from '../../database/database-context';
import { useDependencies } from '../../ports/dependencies';
import { gameScoreCollection, type GameScore } from './collections';

export type RoundScore = Pick<GameScore, 'game' | 'level' | 'score'>;

interface SavedScore {
  id: string;
  hasFailed: boolean;
  retrySave: () => void;
}

/** Saves `roundScore` once, when the calling component mounts. */
export function useSavedScore(roundScore: RoundScore): SavedScore {
  const { cryptography } = useDependencies();
  const collection = useCollection(gameScoreCollection);
  const [gameScore] = useState(() => ({
    ...roundScore,
    id: cryptography.createUuid(),
    completedAt: new Date().toISOString(),
  }));
  const [hasFailed, setHasFailed] = useState(false);

  const saveScore = useCallback(() => {
    collection.upsert(gameScore).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  }, [collection, gameScore]);
  useEffect(saveScore, [saveScore]);

  return { id: gameScore.id, hasFailed, retrySave: saveScore };
}
