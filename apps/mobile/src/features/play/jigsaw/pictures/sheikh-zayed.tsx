import type { ReactNode } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';
import {
  createArcadePath,
  ILLUSTRATION_COLORS,
  Palm,
  PlacedGroup,
  Sky,
  Star,
  Stroke,
  Sun,
  type Placement,
} from '../../../../ui/artwork';
import { PICTURE_SIZE } from '../grid';
import { Domes, type DomeStyle } from './parts/domes';
import { Minarets, type MinaretStyle } from './parts/minarets';
import { CloudBank, StarField } from './parts/scenery';
import { createEllipseShape, placeShapes, repeatShape } from './parts/shape-paths';

const MARBLE_SHADE = '#B3B4E2';
const LAMPLIGHT = '#F2B347';
const CLOUD = { color: '#E9A9D0', shadeColor: '#AE7FC4' };
const DOME: DomeStyle = {
  profile: 'onion',
  color: ILLUSTRATION_COLORS.white,
  shadeColor: MARBLE_SHADE,
};
const MINARET: MinaretStyle = {
  tiers: [
    { width: 16, height: 98 },
    { width: 12, height: 42 },
    { width: 9, height: 30 },
    { width: 6, height: 15 },
  ],
  cap: { profile: 'onion', color: '#F7CF6B', shadeColor: '#C8932F', width: 9, height: 12 },
  color: ILLUSTRATION_COLORS.white,
  shadeColor: MARBLE_SHADE,
  balconyColor: ILLUSTRATION_COLORS.gold,
  windowColor: '#6B66B0',
};
const HORSESHOE_ARCH = 'v-14c-5-6 0-12 6-16c6 4 11 10 6 16v14z';

/** A flower of the courtyard's marble inlay, foreshortened. */
function InlaidFlower({ color, ...placement }: Placement & { color: string }): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Path d={placeShapes(createEllipseShape(7, 4), '0,-6 10,-2 6,5 -6,5 -10,-2')} fill={color} />
      <Ellipse rx={5} ry={3} fill="#FFE08A" />
    </PlacedGroup>
  );
}

function PrayerHall(): ReactNode {
  return (
    <>
      <Domes
        {...DOME}
        footprints={[
          { x: 150, y: 136, width: 70, height: 66 },
          { x: 90, y: 160, width: 44, height: 42 },
          { x: 210, y: 160, width: 44, height: 42 },
        ]}
      />
      <Path d="M120 135h60v22h8v36h-76v-36h8ZM71 159h38v34H71ZM191 159h38v34h-38Z" fill="#E4E2F7" />
      <Stroke d="M119 136h62M70 160h40M190 160h40" color={ILLUSTRATION_COLORS.gold} width={1.8} />
      <Path
        d={
          createArcadePath({ x: 150, y: 154, width: 56, height: 13 }, 7) +
          createArcadePath({ x: 90, y: 174, width: 35, height: 10 }, 5) +
          createArcadePath({ x: 210, y: 174, width: 35, height: 10 }, 5)
        }
        fill="#6B66B0"
      />
      <Domes
        {...DOME}
        footprints={[6, 46, 72, 98, 202, 228, 254, 294].map((x) => ({
          x,
          y: 194,
          width: 19,
          height: 18,
        }))}
      />
      <Path d="M0 193H300v42H0Z" fill="#F3F0FC" />
      <Path
        d={
          repeatShape(HORSESHOE_ARCH, [-6, 234], 6, 21) +
          repeatShape(HORSESHOE_ARCH, [189, 234], 6, 21)
        }
        fill={LAMPLIGHT}
        stroke={MARBLE_SHADE}
        strokeWidth={1.4}
      />
      <Path d="M120 168h60v67h-60Z" fill={ILLUSTRATION_COLORS.white} stroke={MARBLE_SHADE} />
      <Path
        d="M136 235v-26c-11-13 0-26 14-34c14 8 25 21 14 34v26Z"
        fill={LAMPLIGHT}
        stroke={MARBLE_SHADE}
        strokeWidth={2}
      />
      <Path d={`M144 235${HORSESHOE_ARCH}`} fill="#A5622A" />
    </>
  );
}

function Courtyard(): ReactNode {
  return (
    <>
      <Rect y={234} width={PICTURE_SIZE} height={66} fill="#DAD8F2" />
      <Path
        d={
          'M136 236h28l5 30h-38Z' +
          repeatShape('h12v12h-12z', [-6, 236], 6, 21) +
          repeatShape('h12v12h-12z', [189, 236], 6, 21)
        }
        fill={LAMPLIGHT}
        fillOpacity={0.35}
      />
      <Stroke d="M0 235H300" color={MARBLE_SHADE} width={2} />
      <Stroke
        d="M0 298q20-4 30-24M10 300q60 2 82-34M60 292q50 12 88-4M300 296q-20-6-28-32M296 300q-50 2-86-20q-14-10-28-12"
        color={ILLUSTRATION_COLORS.green}
        width={2}
      />
      <Path
        d={
          placeShapes('q8-10 20-5q-8 9-20 5z', '76,285 104,295 44,294 280,284 238,292 46,262') +
          placeShapes('q-8-10-20-5q8 9 20 5z', '78,280 186,270 264,296 250,272 124,284')
        }
        fill="#4FA05E"
      />
      <InlaidFlower x={28} y={272} scale={1.4} color="#D9434E" />
      <InlaidFlower x={94} y={263} color="#3C7FD0" />
      <InlaidFlower x={152} y={286} scale={1.1} color="#EE8A2F" />
      <InlaidFlower x={212} y={279} scale={1.3} color="#8A4CB5" />
      <InlaidFlower x={274} y={261} scale={1.1} color="#E8609C" />
    </>
  );
}

export function SheikhZayed(): ReactNode {
  return (
    <>
      <Sky
        width={PICTURE_SIZE}
        height={200}
        colors={['#1B1F66', '#4443A6', '#9A68BE', '#F7A9A8']}
      />
      <StarField points="8,10 48,18 130,8 168,22 194,66 108,70 290,12 250,72 44,70 6,84 176,4" />
      <Sun x={90} y={30} scale={1.15} color={ILLUSTRATION_COLORS.ivory} />
      <Path d={placeShapes(createEllipseShape(3.5), '83,25 96,35 94,21')} fill="#E9DDC4" />
      <CloudBank {...CLOUD} x={230} y={46} scale={0.9} />
      <CloudBank {...CLOUD} x={80} y={108} scale={0.95} isMirrored />
      <CloudBank color="#7F76CF" shadeColor="#5A55B0" x={140} y={50} scale={0.8} />
      <CloudBank color="#FFD3B8" shadeColor="#F0A0B0" x={280} y={164} scale={0.85} />
      <Star x={206} y={90} scale={1.7} color={ILLUSTRATION_COLORS.gold} />
      <Minarets
        {...MINARET}
        placements={[
          { x: 60, y: 210, scale: 0.68 },
          { x: 240, y: 210, scale: 0.68 },
        ]}
      />
      <PrayerHall />
      <Courtyard />
      <Minarets
        {...MINARET}
        placements={[
          { x: 26, y: 238, scale: 1.06 },
          { x: 274, y: 238, scale: 1.06 },
        ]}
      />
      <Palm x={230} y={246} scale={1.05} isMirrored />
      <Palm x={4} y={248} scale={0.7} />
    </>
  );
}
