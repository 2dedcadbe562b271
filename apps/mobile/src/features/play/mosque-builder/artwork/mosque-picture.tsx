import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import {
  Bush,
  Cloud,
  Cypress,
  ILLUSTRATION_COLORS,
  PlacedGroup,
  Sky,
} from '../../../../ui/artwork';
import type { MosqueGrid } from '../mosque-grid';
import { drawMosque, MOSQUE_HEIGHT, MOSQUE_WIDTH } from './draw-pieces';
import { LayerPaths } from './layer-paths';
import { SKY_COLORS } from './palette';

const WIDTH = 900;
const HEIGHT = 700;
const GROUND_Y = 640;

/** A mosque in a landscape, as wide as its parent. */
export const MosquePicture = memo(function MosquePicture({
  grid,
}: {
  grid: MosqueGrid;
}): ReactNode {
  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Sky width={WIDTH} height={HEIGHT} colors={SKY_COLORS} />
        <Cloud x={260} y={110} scale={2.6} />
        <Cloud x={660} y={170} scale={1.8} isMirrored />
        <Rect
          y={GROUND_Y}
          width={WIDTH}
          height={HEIGHT - GROUND_Y}
          fill={ILLUSTRATION_COLORS.lightGreen}
        />
        <Cypress x={52} y={GROUND_Y} scale={2.8} />
        <Bush x={850} y={GROUND_Y} scale={2.4} />
        <PlacedGroup x={(WIDTH - MOSQUE_WIDTH) / 2} y={GROUND_Y - MOSQUE_HEIGHT}>
          <LayerPaths layers={drawMosque(grid)} />
        </PlacedGroup>
      </Svg>
    </View>
  );
});
