import type { Href } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../../ui';
import { GameTile, useBestScore, type Game, useGameLabels } from '../common';

interface ScoredGameTileProps {
  game: Game;
  title: string;
  route: Href;
  artwork: ReactNode;
}

export function ScoredGameTile({ game, title, route, artwork }: ScoredGameTileProps): ReactNode {
  const { t } = useTranslation('play/hub');
  const gameLabels = useGameLabels();
  const bestScore = useBestScore(game);
  const bestLabel = bestScore && gameLabels.formatBestScore(bestScore.score);
  return (
    <GameTile
      title={title}
      subtitle={t(`${game}.subtitle`)}
      route={route}
      artwork={artwork}
      statusLabel={bestLabel}
    >
      {bestLabel !== undefined && (
        <Row>
          <Badge label={bestLabel} icon={Trophy} tone="primary" />
        </Row>
      )}
    </GameTile>
  );
}
