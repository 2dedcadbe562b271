import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GemBalance } from '../../../services/wallet';
import { TabScreen } from '../../../ui';
import { ILLUSTRATION_COLORS } from '../../../ui/artwork';
import { GameTile, Motif, TileGrid } from '../common';
import { CardFan } from '../memory-match';
import { ScoredGameTile } from './scored-game-tile';
import {
  BuilderArtwork,
  JigsawArtwork,
  LettersArtwork,
  MillionaireArtwork,
  ScrambleArtwork,
  SpotArtwork,
  StoriesArtwork,
  WIDE_ARTWORK_SIZE,
} from './tile-artwork';

export function PlayScreen(): ReactNode {
  const { t } = useTranslation(['play/hub', 'common']);
  return (
    <TabScreen title={t('common:tabs.play')} headerAction={<GemBalance />}>
      <TileGrid>
        <ScoredGameTile
          game="millionaire"
          title={t('millionaire.title')}
          route="/millionaire"
          artwork={<MillionaireArtwork />}
        />
        <ScoredGameTile
          game="scramble"
          title={t('scramble.title')}
          route="/word-scramble"
          artwork={<ScrambleArtwork />}
        />
        <ScoredGameTile
          game="memory"
          title={t('memory.title')}
          route="/memory-match"
          artwork={
            <CardFan
              leftFace={<Motif name="lantern" x={0} y={0} />}
              rightFace={<Motif name="lantern" x={0} y={0} />}
              faceColor={ILLUSTRATION_COLORS.ivory}
              backColor={ILLUSTRATION_COLORS.teal}
            />
          }
        />
        <ScoredGameTile
          game="spot"
          title={t('spot.title')}
          route="/spot-the-difference"
          artwork={<SpotArtwork />}
        />
        <ScoredGameTile
          game="puzzle"
          title={t('puzzle.title')}
          route="/jigsaw"
          artwork={<JigsawArtwork />}
        />
        <GameTile
          title={t('builder.title')}
          subtitle={t('builder.subtitle')}
          route="/mosques"
          artwork={<BuilderArtwork />}
        />
        <GameTile
          title={t('stories.title')}
          subtitle={t('stories.subtitle')}
          route="/stories"
          artwork={<StoriesArtwork />}
          artworkSize={WIDE_ARTWORK_SIZE}
        />
        <GameTile
          title={t('letters.title')}
          subtitle={t('letters.subtitle')}
          route="/letters"
          artwork={<LettersArtwork />}
          artworkSize={WIDE_ARTWORK_SIZE}
        />
      </TileGrid>
    </TabScreen>
  );
}
