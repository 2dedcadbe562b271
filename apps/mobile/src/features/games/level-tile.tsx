import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Game } from './collections';
import { GameTile } from './game-tile';
import { computeStarCount } from './scoring';
import { StarRating } from './star-rating';
import { useBestScore } from './use-best-score';

interface LevelTileProps extends Omit<ComponentProps<typeof GameTile>, 'subtitle' | 'children'> {
  game: Game;
  level: number;
}

/** Opens one level of a game, and shows its best score and stars. */
export function LevelTile({ game, level, ...tileProps }: LevelTileProps): ReactNode {
  const { t } = useTranslation('games');
  const bestScore = useBestScore(game, level);
  const starCount = computeStarCount(bestScore?.score ?? 0);
  return (
    <GameTile
      {...tileProps}
      statusLabel={t('stars', { count: starCount })}
      subtitle={bestScore ? t('best', { score: bestScore.score }) : t('notPlayed')}
    >
      <StarRating starCount={starCount} size={20} />
    </GameTile>
  );
}
