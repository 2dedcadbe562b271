import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import {
  createArchPath,
  createDomePath,
  ILLUSTRATION_COLORS,
  Highlight,
  PlacedGroup,
  Shade,
  Star,
  Stroke,
} from '../../../../ui/artwork';
import { createStarPath } from '../../../../ui/star-path';

const BEAD_COUNT = 17;

export function PrayerMat(): ReactNode {
  return (
    <>
      <Stroke d={`M-30 -49${'v98m6 -98'.repeat(11)}`} color={ILLUSTRATION_COLORS.gold} />
      <Rect x={-33} y={-43} width={66} height={86} rx={2} fill={ILLUSTRATION_COLORS.terracotta} />
      <Stroke d="M-28 -38H28V38H-28Z" color={ILLUSTRATION_COLORS.sand} width={1.5} />
      <Path
        d={createArchPath({ x: 0, y: 32, width: 42, height: 64 })}
        fill={ILLUSTRATION_COLORS.teal}
        stroke={ILLUSTRATION_COLORS.ivory}
        strokeWidth={2.5}
      />
      <Path d={createStarPath(0, 10, 14)} fill={ILLUSTRATION_COLORS.gold} />
      <Star x={0} y={10} scale={1.4} color={ILLUSTRATION_COLORS.terracotta} />
      <Star x={0} y={-15} />
    </>
  );
}

export function Beads(): ReactNode {
  return (
    <>
      {Array.from({ length: BEAD_COUNT }, (_, index) => (
        <G key={index} transform={`translate(0 -16) rotate(${(index * 360) / BEAD_COUNT})`}>
          <Circle
            cy={28}
            r={5.4}
            fill={index === 0 ? ILLUSTRATION_COLORS.gold : ILLUSTRATION_COLORS.turquoise}
          />
          <Circle cx={-1.5} cy={29.5} r={1.6} fill={ILLUSTRATION_COLORS.mist} />
        </G>
      ))}
      <Path d="M-3 27H3Q10 37 11 48Q0 52 -11 48Q-10 37 -3 27Z" fill={ILLUSTRATION_COLORS.sunset} />
      <Stroke d="M-2 34L-5 48M2 34L5 48" color={ILLUSTRATION_COLORS.terracotta} width={1.3} />
      <Ellipse cy={23} rx={4.5} ry={7} fill={ILLUSTRATION_COLORS.gold} />
    </>
  );
}

export function BookStand(): ReactNode {
  return (
    <>
      <Stroke d="M-36 2L28 36M36 2L-28 36" color={ILLUSTRATION_COLORS.terracotta} width={8} />
      {[1, -1].map((side) => (
        <G key={side} transform={`scale(${side} 1)`}>
          <Path d="M0 20L50 -3L43 -30L0 -13Z" fill={ILLUSTRATION_COLORS.green} />
          <Path d="M0 13Q16 -4 43 -7L35 -40Q13 -37 0 -22Z" fill={ILLUSTRATION_COLORS.ivory} />
          <Stroke
            d="M8 -20Q17 -28 30 -31M8 -11Q18 -20 32 -23M8 -2Q19 -12 34 -15"
            color={ILLUSTRATION_COLORS.gold}
          />
        </G>
      ))}
      <Path d="M-2 -23H2L4 30L0 26L-4 30Z" fill={ILLUSTRATION_COLORS.gold} />
    </>
  );
}

export function StarTile(): ReactNode {
  return (
    <>
      <Path d={createStarPath(0, 0, 50)} fill={ILLUSTRATION_COLORS.gold} />
      <Path d={createStarPath(0, 0, 43)} fill={ILLUSTRATION_COLORS.teal} />
      <Path
        d={createStarPath(0, 0, 32, 0.54)}
        transform="rotate(22.5)"
        fill={ILLUSTRATION_COLORS.ivory}
      />
      <Path d={createStarPath(0, 0, 16)} fill={ILLUSTRATION_COLORS.terracotta} />
      <Circle r={5} fill={ILLUSTRATION_COLORS.gold} />
    </>
  );
}

export function Teapot(): ReactNode {
  return (
    <>
      <Stroke d="M18 -12C52 -26 50 22 24 24" color={ILLUSTRATION_COLORS.brown} width={5} />
      <Path
        d="M-22 28C-46 22 -35 -6 -48 -18C-26 -20 -32 4 -18 6Z"
        fill={ILLUSTRATION_COLORS.teal}
      />
      <Path
        d="M-13 -18H13C16 -4 30 2 30 18Q29 34 14 38L19 45H-19L-14 38Q-29 34 -30 18C-30 2 -16 -4 -13 -18Z"
        fill={ILLUSTRATION_COLORS.turquoise}
      />
      <Shade d="M13 -18C16 -4 30 2 30 18Q29 34 14 38H2C32 24 12 4 6 -18Z" />
      <Path
        d={createDomePath({ x: 0, y: -18, width: 28, height: 21 }, 0.2)}
        fill={ILLUSTRATION_COLORS.gold}
      />
      <Circle cy={-41} r={4} fill={ILLUSTRATION_COLORS.terracotta} />
      <Stroke d="M-15 -17H15M-18 43H18" color={ILLUSTRATION_COLORS.terracotta} width={4} />
      <Star x={0} y={16} scale={2.2} />
      <Highlight d="M-23 18Q-23 10 -18 4" />
    </>
  );
}

export function TeaGlass(): ReactNode {
  return (
    <>
      <Stroke
        d="M-8 -28Q-14 -34 -8 -39T-8 -47M8 -28Q2 -34 8 -39T8 -47"
        color={ILLUSTRATION_COLORS.sky}
        width={3}
      />
      <Ellipse cy={42} rx={34} ry={6} fill={ILLUSTRATION_COLORS.teal} />
      <Path d="M-23 -20H23L17 42H-17Z" fill={ILLUSTRATION_COLORS.sky} />
      <Path d="M-19 -10H19L14 38H-14Z" fill={ILLUSTRATION_COLORS.terracotta} />
      <Stroke d="M-23 -20H23" color={ILLUSTRATION_COLORS.gold} width={3} />
      <Star x={0} y={14} scale={1.7} color={ILLUSTRATION_COLORS.gold} />
    </>
  );
}

export function Jug(): ReactNode {
  return (
    <>
      <Stroke d="M12 -34C44 -42 42 -6 24 0" color={ILLUSTRATION_COLORS.brown} width={6} />
      <Path
        d="M-24 -48Q-4 -43 15 -46Q8 -26 16 -18C42 2 30 32 15 48H-15C-30 32 -42 2 -16 -18Q-8 -30 -24 -48Z"
        fill={ILLUSTRATION_COLORS.terracotta}
      />
      <Path d="M-30 2H30Q32 11 29 20H-29Q-32 11 -30 2Z" fill={ILLUSTRATION_COLORS.ivory} />
      <Stroke
        d={`M-27 15${'l5.4 -8l5.4 8'.repeat(5)}`}
        color={ILLUSTRATION_COLORS.teal}
        width={2.5}
      />
      <Stroke d="M-12 -25H11M-24 28H24" color={ILLUSTRATION_COLORS.gold} width={3} />
      <Shade d="M16 -18C42 2 30 32 15 48H5C24 24 26 2 10 -18Z" />
    </>
  );
}

export function Flowers(): ReactNode {
  return (
    <>
      <Stroke
        d="M0 20V-30M0 20Q-4 -4 -23 -14M0 20Q4 -2 23 -10"
        color={ILLUSTRATION_COLORS.green}
        width={3}
      />
      <Path
        d="M-3 18Q-26 20 -30 2Q-10 0 -3 18ZM3 18Q26 20 30 6Q10 2 3 18Z"
        fill={ILLUSTRATION_COLORS.lightGreen}
      />
      {[
        { x: 0, y: -33, color: ILLUSTRATION_COLORS.rose },
        { x: -23, y: -14, color: ILLUSTRATION_COLORS.sunset },
        { x: 23, y: -11, color: ILLUSTRATION_COLORS.terracotta },
      ].map(({ color, ...placement }) => (
        <PlacedGroup key={color} {...placement}>
          {[0, 72, 144, 216, 288].map((angle) => (
            <Circle key={angle} cy={-8} r={6.5} transform={`rotate(${angle})`} fill={color} />
          ))}
          <Circle r={4.5} fill={ILLUSTRATION_COLORS.ivory} />
        </PlacedGroup>
      ))}
      <Path d="M-19 22H19L14 48H-14Z" fill={ILLUSTRATION_COLORS.lapis} />
      <Rect x={-22} y={17} width={44} height={8} rx={3} fill={ILLUSTRATION_COLORS.turquoise} />
      <Star x={0} y={36} scale={1.2} />
    </>
  );
}
