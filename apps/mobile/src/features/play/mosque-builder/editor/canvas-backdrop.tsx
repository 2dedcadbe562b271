import { memo, type ReactNode } from 'react';
import Svg, { Ellipse, Rect } from 'react-native-svg';
import { Bird, Bush, Cloud, ILLUSTRATION_COLORS, Sky, Sun } from '../../../../ui/artwork';
import { SKY_COLORS } from '../artwork/palette';

const HILL_COLOR = '#A5D6CB';

interface CanvasBackdropProps {
  width: number;
  height: number;
  groundHeight: number;
}

export const CanvasBackdrop = memo(function CanvasBackdrop({
  width,
  height,
  groundHeight,
}: CanvasBackdropProps): ReactNode {
  const groundY = height - groundHeight;
  return (
    <Svg width={width} height={height} style={{ position: 'absolute' }}>
      <Sky width={width} height={height} colors={SKY_COLORS} />
      <Sun x={width * 0.76} y={height * 0.14} scale={1.1} color={ILLUSTRATION_COLORS.ivory} />
      <Cloud x={width * 0.26} y={height * 0.12} scale={1.2} />
      <Cloud x={width * 0.7} y={height * 0.19} scale={0.8} isMirrored />
      <Bird x={width * 0.44} y={height * 0.07} scale={0.7} />
      <Ellipse cx={width * 0.15} cy={groundY} rx={width * 0.4} ry={56} fill={HILL_COLOR} />
      <Ellipse cx={width * 0.85} cy={groundY} rx={width * 0.45} ry={38} fill={HILL_COLOR} />
      <Rect y={groundY} width={width} height={groundHeight} fill={ILLUSTRATION_COLORS.lightGreen} />
      <Rect y={groundY} width={width} height={4} fill={ILLUSTRATION_COLORS.green} />
      <Bush x={width * 0.08} y={height} scale={groundHeight / 28} />
      <Bush x={width * 0.92} y={height} scale={groundHeight / 28} isMirrored />
    </Svg>
  );
});
