import { memo, type ReactNode } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { createStarPath } from '../../../../ui';
import { Bush, Cypress, ILLUSTRATION_COLORS, Palm, Stroke, Tree } from '../../../../ui/artwork';
import type { CityPosition } from '../city-plan';
import { BlockDrawing, CITY_COLORS } from './block-drawing';

const { pavement, water } = CITY_COLORS;

function FlowerBed({ x, y, color }: { x: number; y: number; color: string }): ReactNode {
  const flowers = [-14, -7, 0, 7, 14].map((offset, index) =>
    createStarPath(x + offset, y + (index % 2 === 0 ? 2 : -4), 4),
  );
  return (
    <>
      <Ellipse cx={x} cy={y} rx={22} ry={11} fill={ILLUSTRATION_COLORS.green} />
      <Path d={flowers.join('')} fill={color} />
    </>
  );
}

function FountainGarden(): ReactNode {
  return (
    <>
      <Path d="M90 5V175M5 96H175" stroke={pavement} strokeWidth={12} />
      <Circle cx={90} cy={96} r={36} fill={pavement} />
      <Path
        d={createStarPath(90, 96, 28)}
        fill={water}
        stroke={ILLUSTRATION_COLORS.teal}
        strokeWidth={3}
      />
      <Stroke
        d="M90 100V76M90 96Q88 72 78 90M90 96Q92 72 102 90"
        color={ILLUSTRATION_COLORS.white}
        width={2.4}
      />
      <Tree x={42} y={70} scale={0.9} />
      <Tree x={138} y={70} scale={0.9} />
      <FlowerBed x={42} y={144} color={ILLUSTRATION_COLORS.rose} />
      <FlowerBed x={138} y={144} color={ILLUSTRATION_COLORS.ivory} />
    </>
  );
}

function PondGarden(): ReactNode {
  return (
    <>
      <Path
        d="M34 118C30 90 66 92 84 80S152 66 152 104S116 152 84 150S37 140 34 118Z"
        fill={water}
        stroke={pavement}
        strokeWidth={6}
      />
      <Path
        d="M56 122h16M116 96h18M98 136h14"
        stroke={ILLUSTRATION_COLORS.mist}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path d="M84 116h28l-6 7H89Z" fill={ILLUSTRATION_COLORS.terracotta} />
      <Path d="M86 114L104 90q5 12 2 24Z" fill={ILLUSTRATION_COLORS.white} />
      <Palm x={42} y={86} scale={0.85} />
      <Cypress x={126} y={60} scale={0.62} />
      <Cypress x={150} y={64} scale={0.72} />
      <Bush x={150} y={166} />
    </>
  );
}

function Orchard(): ReactNode {
  const treePositions = [
    { x: 38, y: 68 },
    { x: 92, y: 62 },
    { x: 88, y: 166 },
    { x: 142, y: 152 },
  ];
  const fruit = treePositions.map(({ x, y }) => `M${x - 12} ${y - 26}h.1m14 -15h.1m9 14h.1`);
  return (
    <>
      <Path d="M4 116C70 124 90 66 176 80" fill="none" stroke={pavement} strokeWidth={12} />
      {treePositions.map((position) => (
        <Tree key={position.x} {...position} scale={0.85} />
      ))}
      <Path
        d={fruit.join('')}
        stroke={ILLUSTRATION_COLORS.sunset}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <FlowerBed x={36} y={150} color={ILLUSTRATION_COLORS.gold} />
      <Bush x={148} y={48} />
    </>
  );
}

function CanalGarden(): ReactNode {
  return (
    <>
      <Rect x={66} y={5} width={48} height={170} fill={pavement} />
      <Rect
        x={77}
        y={22}
        width={26}
        height={136}
        rx={13}
        fill={water}
        stroke={ILLUSTRATION_COLORS.teal}
        strokeWidth={3}
      />
      <Path
        d={[50, 90, 130].map((y) => createStarPath(90, y, 7, 0.5)).join('')}
        fill={ILLUSTRATION_COLORS.white}
      />
      <Cypress x={36} y={70} scale={0.8} />
      <Cypress x={144} y={70} scale={0.8} />
      <FlowerBed x={36} y={91} color={ILLUSTRATION_COLORS.sunset} />
      <FlowerBed x={144} y={91} color={ILLUSTRATION_COLORS.rose} />
      <Cypress x={36} y={166} scale={0.8} />
      <Cypress x={144} y={166} scale={0.8} />
    </>
  );
}

const GARDENS = [PondGarden, FountainGarden, Orchard, CanalGarden];

/** What a free plot shows. Adjacent plots get different gardens. */
export const Garden = memo(function Garden({ cityX, cityY }: CityPosition): ReactNode {
  const GardenContent = GARDENS[(cityX + 2 * cityY) % GARDENS.length] ?? Orchard;
  return (
    <BlockDrawing>
      <GardenContent />
    </BlockDrawing>
  );
});
