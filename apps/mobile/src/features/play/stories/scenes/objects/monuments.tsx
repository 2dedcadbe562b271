import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { createArchPath, ILLUSTRATION_COLORS, Shadow, Stroke } from '../../../../../ui/artwork';

export function Kaaba(): ReactNode {
  return (
    <>
      <Shadow radius={54} />
      <Path d="M-42 -2V-70L12 -76V2Z" fill={ILLUSTRATION_COLORS.charcoal} />
      <Path d="M12 -76L44 -68V-4L12 2Z" fill={ILLUSTRATION_COLORS.night} />
      <Path d="M-42 -57L12 -61L44 -56V-49L12 -53L-42 -50Z" fill={ILLUSTRATION_COLORS.gold} />
      <Path d="M-14 -38L2 -39V-10H-14Z" fill={ILLUSTRATION_COLORS.gold} />
      <Stroke d="M-6 -37V-11" color={ILLUSTRATION_COLORS.ochre} width={1} />
      <Path d="M-44 -5L12 -2L46 -7V-2L12 4L-44 0Z" fill={ILLUSTRATION_COLORS.ivory} />
    </>
  );
}

export function StoneWalls(): ReactNode {
  return (
    <>
      <Shadow radius={62} />
      <Path d="M-36 -56H20V-64H56V-20H-36Z" fill={ILLUSTRATION_COLORS.brown} />
      <Path d="M-52 0V-60H-30V-48H-8V-36H22V0Z" fill={ILLUSTRATION_COLORS.stone} />
      <Path d="M22 0V-36L38 -41V-54L56 -64V-10Z" fill={ILLUSTRATION_COLORS.darkStone} />
      <Stroke
        d="M-52 -12H22L56 -22M-52 -24H22L56 -34M-52 -36H-8M-52 -48H-30M-30 0v-12M-6 0v-12M-42 -12v-12M-18 -12v-12M8 -12v-12M-30 -24v-12M-4 -24v-12M-40 -36v-12M40 -5v-12"
        color={ILLUSTRATION_COLORS.brown}
        width={1.2}
        opacity={0.7}
      />
      <Rect x={-78} y={-10} width={20} height={13} rx={3} fill={ILLUSTRATION_COLORS.stone} />
    </>
  );
}

/** Brick walls, and a roof of palm fronds on palm trunks. */
export function EarlyMosque(): ReactNode {
  return (
    <>
      <Shadow radius={84} />
      <Rect x={-70} y={-44} width={140} height={44} fill={ILLUSTRATION_COLORS.brown} />
      <Stroke
        d="M-48 -44V-2M-16 -44V-2M16 -44V-2M48 -44V-2"
        color={ILLUSTRATION_COLORS.wood}
        width={5}
      />
      <Path
        d={`M-80 -42L-70 -56H70L80 -42${'l-5 5l-5 -5'.repeat(16)}Z`}
        fill={ILLUSTRATION_COLORS.green}
      />
      <Stroke
        d="M-60 -53l-5 9M-40 -53l-3 9M-20 -53l-2 9M0 -53v9M20 -53l2 9M40 -53l3 9M60 -53l5 9"
        color={ILLUSTRATION_COLORS.lightGreen}
        width={1.3}
      />
      <Path
        d="M-78 0V-28H-36V-19H-24V0ZM78 0V-28H54V-19H38V-10H24V0Z"
        fill={ILLUSTRATION_COLORS.ochre}
      />
      <Stroke
        d="M-78 -10H-24M-78 -19H-36M38 -10H78M54 -19H78M-60 0v-10M-42 0v-10M-52 -10v-9M-66 -19v-9M46 0v-10M64 0v-10M58 -10v-9"
        color={ILLUSTRATION_COLORS.clay}
        width={1.2}
      />
    </>
  );
}

export function Pyramid(): ReactNode {
  return (
    <>
      <Path d="M-62 0L0 -70L20 0Z" fill={ILLUSTRATION_COLORS.gold} />
      <Path d="M0 -70L62 0H20Z" fill={ILLUSTRATION_COLORS.clay} />
      <Stroke d="M-46 -17H14M-31 -34H9M-16 -51H5" color={ILLUSTRATION_COLORS.ochre} width={1.2} />
    </>
  );
}

export function Ruins(): ReactNode {
  return (
    <>
      <Shadow radius={66} />
      <Path
        d="M-58 0L-54 -66L-44 -58L-38 -68L-28 -52V-40H-6L2 -30L12 -34L18 -18V0ZM34 0V-36L42 -44L50 -34V0Z"
        fill={ILLUSTRATION_COLORS.clay}
      />
      <Path d="M-36 0V-65L-28 -52V0ZM44 0V-41L50 -34V0Z" fill={ILLUSTRATION_COLORS.terracotta} />
      <Path
        d={
          createArchPath({ x: -11, y: 0, width: 17, height: 28 }) +
          createArchPath({ x: -46, y: -32, width: 7, height: 13 })
        }
        fill={ILLUSTRATION_COLORS.darkWood}
      />
      <Path d="M-74 3Q-48 -18 -18 0Q20 -12 40 -4Q56 -10 74 3Z" fill={ILLUSTRATION_COLORS.gold} />
    </>
  );
}

/** A carved standing stone without a face, which stands for an idol. */
export function Pedestal(): ReactNode {
  return (
    <>
      <Shadow radius={28} />
      <Rect x={-24} y={-9} width={48} height={9} rx={1} fill={ILLUSTRATION_COLORS.darkStone} />
      <Path d="M-18 -9V-50H-12V-58H12V-50H18V-9Z" fill={ILLUSTRATION_COLORS.stone} />
      <Path d="M11 -9V-50H18V-9Z" fill={ILLUSTRATION_COLORS.darkStone} opacity={0.5} />
      <Stroke
        d="M-17 -45H17M-17 -16H17M-3 -39l8 8l-8 8l-8 -8Z"
        color={ILLUSTRATION_COLORS.darkStone}
        width={1.3}
      />
    </>
  );
}

export function Rubble(): ReactNode {
  return (
    <>
      <Shadow radius={36} />
      <Path
        d="M-30 0V-20L-22 -26L-17 -18L-10 -22V0ZM-4 0L-2 -11L22 -18L27 -6L12 0Z"
        fill={ILLUSTRATION_COLORS.stone}
      />
      <Path
        d="M-17 0V-18L-10 -22V0ZM12 0L22 -18L27 -6ZM28 2L32 -6L39 -3L38 2ZM-42 2L-38 -5L-32 2Z"
        fill={ILLUSTRATION_COLORS.darkStone}
      />
    </>
  );
}

export function Bricks(): ReactNode {
  return (
    <>
      <Shadow radius={32} />
      {[
        [-28, -9],
        [-9, -9],
        [10, -9],
        [-19, -19],
        [0, -19],
        [-10, -29],
      ].map(([x, y]) => (
        <Rect key={x} x={x} y={y} width={18} height={9} rx={1.5} fill={ILLUSTRATION_COLORS.clay} />
      ))}
    </>
  );
}
