import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { createStarPath } from '../../../ui';
import { ILLUSTRATION_COLORS } from '../../../ui/artwork';
import { TILE_ARTWORK_SIZE } from './game-tile';

export function TileBackground({ color }: { color: string }): ReactNode {
  return (
    <>
      <Rect {...TILE_ARTWORK_SIZE} fill={color} />
      <Path d={createStarPath(90, 60, 92)} fill={ILLUSTRATION_COLORS.white} fillOpacity={0.14} />
    </>
  );
}
