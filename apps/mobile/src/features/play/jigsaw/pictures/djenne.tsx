import type { ReactNode } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';
import {
  Bird,
  ILLUSTRATION_COLORS,
  Palm,
  PlacedGroup,
  Sky,
  Stroke,
  Sun,
  Tree,
  type Placement,
} from '../../../../ui/artwork';
import { PICTURE_SIZE } from '../grid';
import { CloudBank, Sunburst } from './parts/scenery';
import { createEllipseShape, placeShapes, repeatShape } from './parts/shape-paths';

const MUD = '#C9854A';
const MUD_LIGHT = '#E3A867';
const MUD_SHADE = '#9A5A32';
const TIMBER = '#4A2818';
const CLOUD = { color: ILLUSTRATION_COLORS.ivory, shadeColor: '#F7CE94' };

/** A tower with its projecting palm beams (toron) and the ostrich egg on its spire. */
function Tower(placement: Placement): ReactNode {
  const beamRows = [-108, -93, -78, -63, -48];
  return (
    <PlacedGroup {...placement}>
      <Stroke
        d={beamRows.map((y, index) => `M${-24 - index} ${y}H${24 + index}`).join('')}
        color={TIMBER}
        width={2}
      />
      <Path
        d="M-25 0l5-98l3-3l1-18q3-16 7 0h3q6-40 12 0h3q4-16 7 0l1 18l3 3l5 98Z"
        fill={MUD_LIGHT}
      />
      <Path
        d="M16 0l-4-127q2 0 4 8l1 18l3 3l5 98ZM0-139q3 0 6 20H2ZM-11 0l1-34q2-8 4 0l1 34ZM4 0l1-34q2-8 4 0l1 34Z"
        fill={MUD_SHADE}
      />
      <Stroke
        d={beamRows.map((y) => repeatShape('l5 7', [-11, y], 3, 9)).join('')}
        color={MUD}
        width={2}
      />
      <Stroke
        d={beamRows.map((y) => repeatShape('l-2.5 1.5', [-10, y], 3, 9)).join('')}
        color={TIMBER}
        width={2.6}
      />
      <Ellipse cy={-142} rx={2.6} ry={3.4} fill={ILLUSTRATION_COLORS.white} />
    </PlacedGroup>
  );
}

function QiblaWall(): ReactNode {
  return (
    <>
      <Path d="M22 152H278v76H22Z" fill={MUD} />
      <Path d={repeatShape('l1-76h4l2 76z', [25, 228], 19, 13.8)} fill={MUD_SHADE} />
      <Path d={repeatShape('l1-78q3-22 6 0l1 78z', [20, 228], 19, 13.8)} fill={MUD_LIGHT} />
      <Stroke d={repeatShape('l-3 1m3 15l-3 1', [25, 162], 19, 13.8)} color={TIMBER} width={2} />
      <Tower x={76} y={228} scale={0.92} />
      <Tower x={150} y={228} scale={1.14} />
      <Tower x={224} y={228} scale={0.92} />
      <Path d={'M0 224H300v26H0Z' + repeatShape('q4-16 8 0z', [2, 225], 13, 24)} fill="#B5703C" />
      <Path d="M136 224h28l10 26h-48Z" fill={ILLUSTRATION_COLORS.sand} />
      <Stroke d="M134 229h32M132 234h36M130 239h40M128 244h44" color={MUD} width={1.5} />
    </>
  );
}

function MarketStall({
  color,
  fruitColor,
  ...placement
}: Placement & { color: string; fruitColor: string }): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Path
        d={
          repeatShape(createEllipseShape(4), [-16, -13], 5, 8) +
          repeatShape(createEllipseShape(4), [-8, -19], 3, 8)
        }
        fill={fruitColor}
      />
      <Path d="M-24 0v-36h2v25h44v-25h2V0h-2v-4h-44v4Z" fill={TIMBER} />
      <Path d="M-29-32l7-16h44l7 16Z" fill={color} />
      <Path
        d="M-20-32l5-16h6l-3 16ZM-4-32l1-16h6l1 16ZM12-32l-3-16h6l5 16Z"
        fill={ILLUSTRATION_COLORS.ivory}
      />
    </PlacedGroup>
  );
}

function Market(): ReactNode {
  return (
    <>
      <Rect y={249} width={PICTURE_SIZE} height={51} fill="#F0C583" />
      <Path d="M0 284q80-14 160 0t140-4v20H0Z" fill="#E2A962" />
      <MarketStall x={32} y={290} scale={1.1} color="#27479A" fruitColor="#EE6F24" />
      <MarketStall x={268} y={280} color="#CE3B35" fruitColor={ILLUSTRATION_COLORS.green} />
      <Path
        d={placeShapes('c-13-6-10-18-2-21l-2-4h16l-2 4c8 3 11 15-2 21z', '78,286 100,295')}
        fill="#A5401F"
      />
      <Stroke
        d={placeShapes('l4-3l4 3l4-3l4 3l4-3', '72,275 94,284')}
        color={ILLUSTRATION_COLORS.ivory}
        width={1.4}
      />
      <Path d="M186 268h42l10 26h-56Z" fill={TIMBER} />
      <Path
        d={
          repeatShape('l4-4l4 4l-4 4z', [188, 275], 4, 10) +
          repeatShape('l4-4l4 4l-4 4z', [186, 287], 5, 10)
        }
        fill={ILLUSTRATION_COLORS.ivory}
      />
      <Path
        d={placeShapes('h22a11 10 0 0 1-22 0z', '128,280 152,286')}
        fill="#C98A1F"
        stroke={TIMBER}
        strokeWidth={0.8}
      />
      <Path d="M130 280q9-16 18 0Z" fill="#CE3B35" />
      <Path d="M154 286q9-16 18 0Z" fill={ILLUSTRATION_COLORS.green} />
    </>
  );
}

export function Djenne(): ReactNode {
  return (
    <>
      <Sky
        width={PICTURE_SIZE}
        height={230}
        colors={['#0F6F8C', '#3BA9B0', '#BFE0C0', '#FFE2A0']}
      />
      <Sunburst x={44} y={50} opacity={0.15} />
      <Sun x={44} y={50} scale={1.75} color="#FFD45E" />
      <CloudBank {...CLOUD} x={240} y={50} scale={1.15} />
      <CloudBank {...CLOUD} x={280} y={122} scale={1.05} isMirrored />
      <Bird x={146} y={24} scale={2.1} color={ILLUSTRATION_COLORS.white} />
      <Bird x={134} y={46} scale={1.2} color={ILLUSTRATION_COLORS.white} />
      <Bird x={196} y={80} scale={1.2} color={TIMBER} />
      <Palm x={292} y={228} scale={1.25} isMirrored />
      <Tree x={6} y={230} scale={1.2} />
      <QiblaWall />
      <Market />
    </>
  );
}
