import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import {
  createArchPath,
  ILLUSTRATION_COLORS,
  Lantern,
  PlacedGroup,
  Shadow,
  Stroke,
} from '../../../../../ui/artwork';
import { createStarPath } from '../../../../../ui/star-path';

/** Closed, and afloat. */
export function Chest(): ReactNode {
  return (
    <>
      <Stroke
        d="M-52 2Q0 16 52 2M-34 13Q0 20 34 13"
        color={ILLUSTRATION_COLORS.mist}
        width={1.5}
        opacity={0.8}
      />
      <Path d="M-34 -22H34L29 2Q0 7 -29 2Z" fill={ILLUSTRATION_COLORS.wood} />
      <Path d="M-36 -22Q-32 -40 0 -40T36 -22Z" fill={ILLUSTRATION_COLORS.ochre} />
      <Stroke d="M-32 -13H32M-30 -5H30" color={ILLUSTRATION_COLORS.brown} width={1.3} />
      <Stroke d="M-36 -22H36M-18 -37V3M18 -37V3" color={ILLUSTRATION_COLORS.darkWood} width={2.5} />
    </>
  );
}

export function Cradle(): ReactNode {
  return (
    <>
      <Shadow radius={42} />
      <Stroke
        d="M-40 -9Q0 8 40 -9M-28 -5V-50M28 -5V-40"
        color={ILLUSTRATION_COLORS.brown}
        width={4}
      />
      <Path d="M-28 -30V-54Q-4 -58 0 -30Z" fill={ILLUSTRATION_COLORS.ivory} />
      <Path d="M-6 -30Q10 -44 28 -32V-24H-6Z" fill={ILLUSTRATION_COLORS.turquoise} />
      <Rect x={-30} y={-31} width={60} height={20} rx={3} fill={ILLUSTRATION_COLORS.wood} />
      <Path
        d={createStarPath(-15, -21, 5) + createStarPath(0, -21, 5) + createStarPath(15, -21, 5)}
        fill={ILLUSTRATION_COLORS.gold}
      />
    </>
  );
}

export function Blanket(): ReactNode {
  return (
    <>
      <Shadow radius={46} />
      <Rect x={-42} y={-14} width={84} height={14} rx={7} fill={ILLUSTRATION_COLORS.teal} />
      <Rect x={-38} y={-27} width={76} height={14} rx={7} fill={ILLUSTRATION_COLORS.ivory} />
      <Stroke
        d="M-22 -25V-15M-14 -25V-15M14 -25V-15M22 -25V-15"
        color={ILLUSTRATION_COLORS.terracotta}
        width={3}
      />
      <Stroke d="M-36 -7H42M42 -10l5 1M42 -4l5 2" color={ILLUSTRATION_COLORS.gold} width={1.4} />
    </>
  );
}

/** Folded on a table: a hanging shirt would suggest a figure. */
export function Shirt(): ReactNode {
  return (
    <>
      <Shadow radius={50} />
      <Stroke d="M-40 -18V-2M40 -18V-2" color={ILLUSTRATION_COLORS.brown} width={5} />
      <Path d="M-40 -54H40L52 -20H-52Z" fill={ILLUSTRATION_COLORS.wood} />
      <Rect x={-52} y={-21} width={104} height={6} rx={2} fill={ILLUSTRATION_COLORS.brown} />
      <Path d="M-22 -52H22L28 -24H-28Z" fill={ILLUSTRATION_COLORS.teal} />
      <Path
        d="M-10 -56Q0 -52 10 -56L24 -54L38 -42L29 -37L24 -43L27 -28H-27L-24 -43L-29 -37L-38 -42L-24 -54Z"
        fill={ILLUSTRATION_COLORS.turquoise}
      />
      <Stroke
        d="M-10 -55Q0 -45 10 -55M0 -50V-38M-25 -31H25M-35 -44l8 5M35 -44l-8 5"
        color={ILLUSTRATION_COLORS.flame}
        width={1.8}
      />
    </>
  );
}

export function Staff(): ReactNode {
  return (
    <>
      <Shadow radius={14} />
      <Stroke
        d="M-4 0L8 -70Q11 -84 21 -80Q27 -76 23 -68"
        color={ILLUSTRATION_COLORS.darkWood}
        width={4}
      />
      <Stroke d="M-3 -8L7 -68" color={ILLUSTRATION_COLORS.wood} width={1.2} />
    </>
  );
}

export function Sandals(): ReactNode {
  return (
    <>
      {[-11, 11].map((x) => (
        <PlacedGroup key={x} x={x} y={0} isMirrored={x < 0}>
          <Path
            d="M-5 0Q-8 -10 -7 -18Q0 -28 7 -18Q8 -10 4 0Q0 4 -5 0Z"
            fill={ILLUSTRATION_COLORS.ochre}
          />
          <Stroke d="M-6 -9L-1 -18L6 -9" color={ILLUSTRATION_COLORS.darkWood} width={1.8} />
        </PlacedGroup>
      ))}
    </>
  );
}

export function Ropes(): ReactNode {
  return (
    <>
      <Stroke
        d="M-40 -4q8 -16 18 -4t18 -2t18 0M-24 10q10 -12 20 -2t20 -2t18 0"
        color={ILLUSTRATION_COLORS.wood}
        width={3}
      />
      <Stroke d="M-34 -22L6 -28M20 -22L44 -8" color={ILLUSTRATION_COLORS.brown} width={3} />
    </>
  );
}

export function Letter(): ReactNode {
  return (
    <>
      <Shadow radius={40} />
      <Rect x={-30} y={-62} width={60} height={56} fill={ILLUSTRATION_COLORS.sand} />
      <Rect x={-27} y={-62} width={54} height={56} fill={ILLUSTRATION_COLORS.ivory} />
      <Rect x={-37} y={-68} width={74} height={9} rx={4.5} fill={ILLUSTRATION_COLORS.ochre} />
      <Rect x={-37} y={-10} width={74} height={9} rx={4.5} fill={ILLUSTRATION_COLORS.ochre} />
      <Stroke
        d="M-12 -51H12M-19 -42H19M-19 -35H19M-4 -28H19"
        color={ILLUSTRATION_COLORS.brown}
        width={1.6}
        opacity={0.7}
      />
      <Path d={createStarPath(-14, -21, 7)} fill={ILLUSTRATION_COLORS.terracotta} />
    </>
  );
}

export function Treasure(): ReactNode {
  return (
    <>
      <Shadow radius={36} />
      <Path d="M-28 -26L-24 -52Q0 -60 24 -52L28 -26Z" fill={ILLUSTRATION_COLORS.brown} />
      <Path
        d="M-26 -26Q-18 -42 -6 -38Q4 -48 14 -38Q22 -38 26 -26Z"
        fill={ILLUSTRATION_COLORS.flame}
      />
      <Circle cx={-10} cy={-32} r={3.5} fill={ILLUSTRATION_COLORS.turquoise} />
      <Circle cx={10} cy={-34} r={3.5} fill={ILLUSTRATION_COLORS.rose} />
      <Rect x={-30} y={-27} width={60} height={27} rx={2} fill={ILLUSTRATION_COLORS.wood} />
      <Stroke
        d="M-29 -26H29M-19 -26V-2M19 -26V-2M0 -24v7"
        color={ILLUSTRATION_COLORS.gold}
        width={3}
      />
    </>
  );
}

export function Throne(): ReactNode {
  return (
    <>
      <Shadow radius={48} />
      <Rect x={-44} y={-7} width={88} height={7} rx={2} fill={ILLUSTRATION_COLORS.ochre} />
      <Path
        d={createArchPath({ x: 0, y: -30, width: 56, height: 72 })}
        fill={ILLUSTRATION_COLORS.gold}
      />
      <Path
        d={createArchPath({ x: 0, y: -30, width: 42, height: 62 })}
        fill={ILLUSTRATION_COLORS.lapis}
      />
      <Path d={createStarPath(0, -62, 11)} fill={ILLUSTRATION_COLORS.flame} />
      <Path d="M-36 -7V-48h9V-28H27V-48h9V-7H25V-16H-25V-7Z" fill={ILLUSTRATION_COLORS.gold} />
      <Rect x={-27} y={-37} width={54} height={11} rx={5} fill={ILLUSTRATION_COLORS.rose} />
      <Circle cx={-31.5} cy={-51} r={5.5} fill={ILLUSTRATION_COLORS.turquoise} />
      <Circle cx={31.5} cy={-51} r={5.5} fill={ILLUSTRATION_COLORS.turquoise} />
      <Circle cy={-104} r={4} fill={ILLUSTRATION_COLORS.turquoise} />
    </>
  );
}

/** Hangs from its origin. */
export function HangingLantern(): ReactNode {
  return (
    <>
      <Stroke d="M0 0V42" color={ILLUSTRATION_COLORS.brown} width={1.3} />
      <Lantern x={0} y={65} scale={0.5} />
    </>
  );
}

export function OilLamp(): ReactNode {
  return (
    <>
      <Circle cx={-16} cy={-22} r={40} fill={ILLUSTRATION_COLORS.flame} opacity={0.1} />
      <Circle cx={-16} cy={-22} r={22} fill={ILLUSTRATION_COLORS.flame} opacity={0.18} />
      <Path d="M-17 -14Q-25 -21 -16 -34Q-9 -21 -17 -14Z" fill={ILLUSTRATION_COLORS.flame} />
      <Stroke d="M14 -11C26 -18 26 -2 12 -5" color={ILLUSTRATION_COLORS.clay} width={2.5} />
      <Path
        d="M-21 -14H16Q16 -2 6 -2L8 0H-8L-6 -2Q-14 -4 -21 -14Z"
        fill={ILLUSTRATION_COLORS.clay}
      />
    </>
  );
}
