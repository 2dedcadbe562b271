import { useCollection } from '../../../database/database-context';
import { useLiveQuery } from '../../../database/use-live-query';
import { gameScoreCollection, type Game, type GameScore } from './collections';

/** The earliest round with the highest score: at `level`, or at any level when it is omitted. */
export function useBestScore(game: Game, level?: number): GameScore | undefined {
  const query = useCollection(gameScoreCollection).findOne({
    selector: level === undefined ? { game } : { game, level },
    sort: [{ score: 'desc' }, { completedAt: 'asc' }],
  });
  return useLiveQuery(query) ?? undefined;
}
