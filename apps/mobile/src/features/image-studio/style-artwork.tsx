import type { ImageStyle } from '@companion/contracts/images';
import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { createStarPath } from '../../ui';
import { ILLUSTRATION_COLORS } from '../../ui/artwork';

const { deepGreen, dusk, gold, ivory, lapis, night, sunset, turquoise } = ILLUSTRATION_COLORS;

const LARGE_STAR_GRID = [0, 50, 100];
const SMALL_STAR_GRID = [25, 75];
const DOME_PATH = 'M50 33C53 42 69 46 67 61L66 66H34L33 61C31 46 47 42 50 33Z';
const HALL_PATH = 'M0 100V88H22V78C22 73 26 71 29 68V66H71V68C74 71 78 73 78 78V88H100V100Z';
const MINARET_PATH = 'M12 90V50H10.5V47H12.5V35L15.5 24L18.5 35V47H20.5V50H19V90Z';
const DOORS_PATH =
  'M45 100V86Q45 81 50 78Q55 81 55 86V100ZM32 93V86Q32 83 35 81Q38 83 38 86V93ZM62 93V86Q62 83 65 81Q68 83 68 86V93Z';
const FLOURISH_PATH =
  'M58 60C62 70 52 80 36 78C22 76 17 66 23 54C22 64 28 69 39 70C48 71 55 68 58 60Z';
const REED_PEN_PATH = 'M60 56L62 43L68 46ZM63 41L73 22L79 25L69 44Z';

function createStarGridPath(grid: number[], radius: number, innerRatio?: number): string {
  return grid.flatMap((x) => grid.map((y) => createStarPath(x, y, radius, innerRatio))).join('');
}

function GeometricArtwork(): ReactNode {
  return (
    <G>
      <Rect width={100} height={100} fill={lapis} />
      <Path
        d={createStarGridPath(LARGE_STAR_GRID, 21)}
        fill={turquoise}
        stroke={gold}
        strokeWidth={1.2}
      />
      <Path d={createStarGridPath(LARGE_STAR_GRID, 13, 0.54)} fill={ivory} />
      <Path d={createStarGridPath(LARGE_STAR_GRID, 5)} fill={lapis} />
      <Path d={createStarGridPath(SMALL_STAR_GRID, 13, 0.54)} fill={gold} />
    </G>
  );
}

function MosqueArtwork(): ReactNode {
  const gradientId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={dusk} />
          <Stop offset={0.8} stopColor={sunset} />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      <Circle cx={50} cy={52} r={27} fill={ivory} fillOpacity={0.55} />
      <Path d={DOME_PATH} fill={night} />
      <Path d={HALL_PATH} fill={night} />
      <Path d={MINARET_PATH} fill={night} />
      <Path d={MINARET_PATH} fill={night} transform="translate(69 0)" />
      <Path d={DOORS_PATH} fill={gold} />
    </G>
  );
}

function CalligraphyArtwork(): ReactNode {
  return (
    <G>
      <Rect width={100} height={100} fill={deepGreen} />
      <Rect x={7} y={7} width={86} height={86} rx={3} fill="none" stroke={gold} strokeWidth={0.8} />
      <Path d={FLOURISH_PATH} fill={gold} />
      <Path d="M39 43L45 49L39 55L33 49Z" fill={gold} />
      <Path d={REED_PEN_PATH} fill={ivory} />
    </G>
  );
}

export function StyleArtwork({ imageStyle }: { imageStyle: ImageStyle }): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100">
      {imageStyle === 'geometric' && <GeometricArtwork />}
      {imageStyle === 'mosque_silhouette' && <MosqueArtwork />}
      {imageStyle === 'calligraphy' && <CalligraphyArtwork />}
    </Svg>
  );
}
