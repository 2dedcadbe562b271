import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { createArchPath, createDomePath } from './architecture-paths';
import { Stroke } from './details';
import { ILLUSTRATION_COLORS } from './illustration-colors';
import { PlacedGroup, type Placement } from './placement';
import { Star } from './sky';

/** 64 units tall, with its origin at its centre. */
export function Tent(placement: Placement): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Stroke
        d="M-17 -22V-30M17 -22V-30M-42 2L-49 31M42 2L49 31"
        color={ILLUSTRATION_COLORS.brown}
      />
      <Path d="M-38 0H38L42 32H-42Z" fill={ILLUSTRATION_COLORS.ivory} />
      <Stroke d="M-39 19H39M-40 25H40" color={ILLUSTRATION_COLORS.terracotta} width={2.5} />
      <Path d="M-21 0H21V32H-21Z" fill={ILLUSTRATION_COLORS.night} />
      <Path
        d="M-22 0H-3Q-8 15 -18 20L-16 32H-22ZM22 0H3Q8 15 18 20L16 32H22Z"
        fill={ILLUSTRATION_COLORS.crimson}
      />
      <Path d="M-45 3Q-26 -8 -17 -26Q0 -13 17 -26Q26 -8 45 3Z" fill={ILLUSTRATION_COLORS.brown} />
      <Stroke
        d="M-28 -8Q-20 -10 -16 -15Q0 -7 16 -15Q20 -10 28 -8"
        color={ILLUSTRATION_COLORS.sand}
        width={2.5}
      />
      <Path d={`M-45 1v3${'l4.5 5l4.5 -5'.repeat(10)}v-3Z`} fill={ILLUSTRATION_COLORS.gold} />
    </PlacedGroup>
  );
}

/** 66 units tall. */
export function Well(placement: Placement): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Stroke d="M-24 -24V-64M24 -24V-64M-29 -60H29" color={ILLUSTRATION_COLORS.brown} width={4} />
      <Path d="M-30 -26V-4Q0 6 30 -4V-26Z" fill={ILLUSTRATION_COLORS.stone} />
      <Ellipse cy={-26} rx={30} ry={8} fill={ILLUSTRATION_COLORS.sand} />
      <Ellipse cy={-26} rx={23} ry={5} fill={ILLUSTRATION_COLORS.night} />
      <Stroke
        d="M-30 -14Q0 -4 30 -14M-16 -19v8M4 -17v8M21 -20v8M-7 -9v9M13 -10v9"
        color={ILLUSTRATION_COLORS.darkStone}
        width={1.2}
      />
      <Stroke d="M0 -60V-46M-3 -63v6M3 -63v6" color={ILLUSTRATION_COLORS.ochre} width={1.4} />
      <Path d="M-7 -46H7L5 -34H-5Z" fill={ILLUSTRATION_COLORS.wood} />
    </PlacedGroup>
  );
}

/** 100 units tall, with its origin at its centre. */
export function Lantern(placement: Placement): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Circle cy={8} r={34} fill={ILLUSTRATION_COLORS.gold} fillOpacity={0.2} />
      <Circle cy={-44} r={4.5} fill="none" stroke={ILLUSTRATION_COLORS.gold} strokeWidth={2.5} />
      <Path
        d={createDomePath({ x: 0, y: -16, width: 36, height: 26 }, 0.15)}
        fill={ILLUSTRATION_COLORS.terracotta}
      />
      <Path
        d="M-25 -16H25L18 35L11 40L18 50H-18L-11 40L-18 35Z"
        fill={ILLUSTRATION_COLORS.terracotta}
      />
      <Path d="M-20 -10H-13L-11 30H-15ZM20 -10H13L11 30H15Z" fill={ILLUSTRATION_COLORS.gold} />
      <Path
        d={createArchPath({ x: 0, y: 30, width: 17, height: 41 })}
        fill={ILLUSTRATION_COLORS.ivory}
      />
      <Path d="M0 6Q10 24 0 25Q-10 24 0 6Z" fill={ILLUSTRATION_COLORS.sunset} />
      <Stroke d="M-25 -16H25M-18 35H18M-17 48H17" color={ILLUSTRATION_COLORS.gold} width={4} />
      <Star x={0} y={-26} scale={0.8} />
    </PlacedGroup>
  );
}

/** A bowl of dates, 72 units tall, with its origin at its centre. */
export function Dates(placement: Placement): ReactNode {
  return (
    <PlacedGroup {...placement}>
      {[
        { x: -25, y: -3, angle: -25 },
        { x: 25, y: -3, angle: 25 },
        { x: 0, y: -3, angle: 5 },
        { x: -13, y: -17, angle: -30 },
        { x: 13, y: -20, angle: 35 },
      ].map(({ x, y, angle }) => (
        <G key={x} transform={`translate(${x} ${y}) rotate(${angle})`}>
          <Rect
            x={-17}
            y={-9}
            width={34}
            height={18}
            rx={9}
            fill={ILLUSTRATION_COLORS.brown}
            stroke={ILLUSTRATION_COLORS.terracotta}
            strokeWidth={1.5}
          />
          <Stroke
            d="M-10 -3Q-2 -6 8 -4M-4 2H10"
            color={ILLUSTRATION_COLORS.sunset}
            width={1.5}
            opacity={0.7}
          />
        </G>
      ))}
      <Path
        d="M-47 4H47Q42 26 17 30L20 36H-20L-17 30Q-42 26 -47 4Z"
        fill={ILLUSTRATION_COLORS.turquoise}
      />
      <Stroke d="M-47 4H47" color={ILLUSTRATION_COLORS.teal} width={4} />
      {[-22, 0, 22].map((x) => (
        <Star key={x} x={x} y={17} scale={1.1} />
      ))}
    </PlacedGroup>
  );
}
