import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GameTile, type GameTileProps } from './game-tile';
import { StarRating } from './star-rating';

export interface RatedTileProps extends Omit<GameTileProps, 'children' | 'statusLabel'> {
  starCount: number;
}

export function RatedTile({ starCount, ...tileProps }: RatedTileProps): ReactNode {
  const { t } = useTranslation('play/common');
  return (
    <GameTile {...tileProps} statusLabel={t('stars', { count: starCount })}>
      <StarRating starCount={starCount} size={20} />
    </GameTile>
  );
}
