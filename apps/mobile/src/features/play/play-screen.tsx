import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../ui';
import { GLAZES } from '../../ui/artwork';
import { GameTile, TileGrid } from '../games';
import { CardFan } from '../memory-match';
import { GemBalance } from '../wallet';
import { ScoredGameTile } from './scored-game-tile';
import {
  BuilderArtwork,
  JigsawArtwork,
  MillionaireArtwork,
  ScrambleArtwork,
  SpotArtwork,
  StoriesArtwork,
  WIDE_ARTWORK_SIZE,
} from './tile-artwork';

export function PlayScreen(): ReactNode {
  const { t } = useTranslation('play');
  return (
    <TabScreen title={t('common:tabs.play')} headerAction={<GemBalance />}>
      <TileGrid>
        <ScoredGameTile
          game="millionaire"
          title={t('millionaire:title')}
          route="/millionaire"
          artwork={<MillionaireArtwork />}
        />
        <ScoredGameTile
          game="scramble"
          title={t('word-scramble:title')}
          route="/word-scramble"
          artwork={<ScrambleArtwork />}
        />
        <ScoredGameTile
          game="memory"
          title={t('memory-match:title')}
          route="/memory-match"
          artwork={
            <CardFan
              motifs={['lantern', 'lantern']}
              faceColor={GLAZES.ivory}
              backColor={GLAZES.teal}
            />
          }
        />
        <ScoredGameTile
          game="spot"
          title={t('spot-the-difference:title')}
          route="/spot-the-difference"
          artwork={<SpotArtwork />}
        />
        <ScoredGameTile
          game="puzzle"
          title={t('jigsaw:title')}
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
      </TileGrid>
    </TabScreen>
  );
}
