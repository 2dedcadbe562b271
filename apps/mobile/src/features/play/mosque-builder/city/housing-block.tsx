import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Rect } from 'react-native-svg';
import {
  createArcadePath,
  createArchPath,
  Cypress,
  ILLUSTRATION_COLORS,
  PlacedGroup,
  type Placement,
} from '../../../../ui/artwork';
import type { CityPosition } from '../city-plan';
import { BlockDrawing, CITY_COLORS } from './block-drawing';
import { BLOCK_SIZE, getBlockFrame } from './city-geometry';

const HOUSE_OPENINGS =
  createArcadePath({ x: 0, y: -28, width: 36, height: 12 }, 3) +
  createArchPath({ x: -8, y: 0, width: 13, height: 20 }) +
  createArchPath({ x: 11, y: -8, width: 8, height: 12 });

function House({ color, ...placement }: Placement & { color: string }): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Rect x={-22} y={-46} width={44} height={46} fill={color} />
      <Path d="M-26 -45L-16 -58H16L26 -45Z" fill={ILLUSTRATION_COLORS.terracotta} />
      <Path d={HOUSE_OPENINGS} fill={ILLUSTRATION_COLORS.deepTeal} />
    </PlacedGroup>
  );
}

function MarketStall({ color, ...placement }: Placement & { color: string }): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Path
        d="M-11 -13h.1m7 0h.1m7 0h.1m7 0h.1"
        stroke={ILLUSTRATION_COLORS.sunset}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path d="M-18 0V-28h2.5V-12h31V-28H18V0Z" fill={ILLUSTRATION_COLORS.brown} />
      <Path d="M-22 -26L-17 -40H17L22 -26Z" fill={ILLUSTRATION_COLORS.ivory} />
      <Path
        d="M-22 -26L-17 -40h7L-13 -26ZM-4.5 -26L-3.5 -40h7L4.5 -26ZM13 -26L10 -40h7L22 -26Z"
        fill={color}
      />
    </PlacedGroup>
  );
}

export const HousingBlock = memo(function HousingBlock(position: CityPosition): ReactNode {
  const isMirrored = position.cityX === 0;
  return (
    <View style={{ position: 'absolute', ...getBlockFrame(position) }}>
      <BlockDrawing>
        <Path d="M5 76H175V92H5ZM5 158H175V175H5Z" fill={CITY_COLORS.pavement} />
        <PlacedGroup x={isMirrored ? BLOCK_SIZE : 0} y={0} isMirrored={isMirrored}>
          <House x={38} y={76} scale={0.92} color={ILLUSTRATION_COLORS.white} />
          <House x={90} y={76} scale={1.08} color={ILLUSTRATION_COLORS.gold} />
          <House
            x={142}
            y={76}
            scale={0.92}
            color={isMirrored ? ILLUSTRATION_COLORS.sky : ILLUSTRATION_COLORS.rose}
          />
          <House
            x={36}
            y={158}
            color={isMirrored ? ILLUSTRATION_COLORS.sunset : ILLUSTRATION_COLORS.mist}
          />
          <Cypress x={70} y={158} scale={0.7} />
          <MarketStall x={102} y={160} color={ILLUSTRATION_COLORS.teal} />
          <MarketStall x={149} y={160} color={ILLUSTRATION_COLORS.terracotta} />
        </PlacedGroup>
      </BlockDrawing>
    </View>
  );
});
