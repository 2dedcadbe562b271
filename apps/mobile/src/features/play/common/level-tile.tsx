import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Game } from './collections';
import { RatedTile, type RatedTileProps } from './rated-tile';
import { computeStarCount } from './scoring';
import { useBestScore } from './use-best-score';

interface LevelTileProps extends Omit<RatedTileProps, 'subtitle' | 'starCount'> {
  game: Game;
  level: number;
}

/** Opens one level of a game, and shows its best score and stars. */
export function LevelTile({ game, level, ...tileProps }: LevelTileProps): ReactNode {
  const { t } = useTranslation('play/common');
  const bestScore = useBestScore(game, level);
  return (
    <RatedTile
      {...tileProps}
      starCount={computeStarCount(bestScore?.score ?? 0)}
      subtitle={bestScore ? t('best', { score: bestScore.score }) : t('notPlayed')}
    />
  );
}
