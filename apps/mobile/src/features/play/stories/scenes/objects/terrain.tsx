import type { ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';
import { ILLUSTRATION_COLORS, Shadow, Stroke, Well } from '../../../../../ui/artwork';

export function Mountain(): ReactNode {
  return (
    <>
      <Path
        d="M-104 0L-70 -42L-54 -50L-32 -88L-8 -94L30 -90L50 -54L68 -44L104 0Q0 10 -104 0Z"
        fill={ILLUSTRATION_COLORS.wood}
      />
      <Path
        d="M30 -90L50 -54L68 -44L104 0Q60 5 20 5L34 -26L14 -52Z"
        fill={ILLUSTRATION_COLORS.brown}
      />
      <Path
        d="M-32 -88L-8 -94L-22 -62L-42 -46L-50 -20L-82 -8L-66 -40L-52 -48Z"
        fill={ILLUSTRATION_COLORS.ochre}
        opacity={0.7}
      />
      <Stroke
        d="M-8 -44l-8 14l4 12M-40 -14l10 -6"
        color={ILLUSTRATION_COLORS.brown}
        width={1.4}
        opacity={0.6}
      />
    </>
  );
}

export function Rock(): ReactNode {
  return (
    <>
      <Shadow radius={28} />
      <Path d="M-24 0L-19 -16L-4 -25L14 -21L25 0Z" fill={ILLUSTRATION_COLORS.stone} />
      <Path
        d="M4 0L6 -13L14 -21L25 0ZM22 2L27 -7L35 -5L38 2Z"
        fill={ILLUSTRATION_COLORS.darkStone}
      />
    </>
  );
}

export function Clay(): ReactNode {
  return (
    <>
      <Shadow radius={30} />
      <Path
        d="M-27 0Q-26 -14 -14 -16Q-10 -29 4 -27Q16 -26 18 -15Q28 -12 28 0Z"
        fill={ILLUSTRATION_COLORS.clay}
      />
      <Path d="M6 0Q18 -6 18 -15Q28 -12 28 0Z" fill={ILLUSTRATION_COLORS.terracotta} />
      <Stroke
        d="M-9 -18Q-5 -24 3 -23M-21 -6Q-19 -11 -14 -11"
        color={ILLUSTRATION_COLORS.sand}
        width={1.5}
        opacity={0.7}
      />
    </>
  );
}

export function Anthill(): ReactNode {
  return (
    <>
      <Shadow radius={52} />
      <Path d="M-52 0Q-30 -14 -20 -42Q0 -70 18 -42Q28 -14 54 0Z" fill={ILLUSTRATION_COLORS.ochre} />
      <Path
        d="M18 -42Q28 -14 54 0H14Q22 -26 8 -53Q14 -49 18 -42Z"
        fill={ILLUSTRATION_COLORS.clay}
      />
      <Path
        d="M-28 0a11 15 0 0 1 22 0ZM-6 -34a5 6 0 0 1 10 0Z"
        fill={ILLUSTRATION_COLORS.darkWood}
      />
      <Stroke
        d="M-12 -26h.1M6 -16h.1M26 -8h.1M-36 -5h.1M-4 -46h.1"
        color={ILLUSTRATION_COLORS.brown}
        width={2}
      />
    </>
  );
}

export function Spring(): ReactNode {
  return (
    <>
      <Ellipse rx={54} ry={13} fill={ILLUSTRATION_COLORS.lightGreen} />
      <Ellipse cy={-1} rx={46} ry={10} fill={ILLUSTRATION_COLORS.turquoise} />
      <Path
        d="M-5 -2Q-3 -24 -12 -32Q-4 -34 0 -24Q4 -34 12 -32Q3 -24 5 -2Z"
        fill={ILLUSTRATION_COLORS.sky}
      />
      <Stroke
        d="M0 -10Q-4 -50 -22 -30M0 -10Q4 -50 22 -30M0 -10V-44"
        color={ILLUSTRATION_COLORS.sky}
        width={2.6}
      />
      <Stroke
        d="M0 -6V-30M-16 -2Q0 5 16 -2M-34 -2h8M26 0h8"
        color={ILLUSTRATION_COLORS.white}
        width={1.4}
      />
      <Stroke
        d="M-26 -22v1M26 -22v1M-29 -13v.5M29 -13v.5M-9 -47v.1M9 -48v.1"
        color={ILLUSTRATION_COLORS.sky}
        width={3}
      />
      <Path
        d="M-54 4q5 -12 15 -1q-6 5 -15 1ZM34 8q7 -12 17 -3q-6 6 -17 3ZM-22 11q5 -8 12 0Z"
        fill={ILLUSTRATION_COLORS.stone}
      />
    </>
  );
}

export function WellObject(): ReactNode {
  return (
    <>
      <Shadow radius={36} />
      <Well x={0} y={0} />
    </>
  );
}

export function Fire(): ReactNode {
  return (
    <>
      <Circle cy={-26} r={44} fill={ILLUSTRATION_COLORS.flame} opacity={0.12} />
      <Circle cy={-26} r={33} fill={ILLUSTRATION_COLORS.flame} opacity={0.16} />
      <Path
        d="M-18 -4Q-32 -20 -20 -40Q-18 -32 -13 -30Q-16 -50 2 -66Q0 -50 12 -40Q16 -44 16 -50Q34 -22 18 -4Z"
        fill={ILLUSTRATION_COLORS.terracotta}
      />
      <Path
        d="M-13 -4Q-22 -16 -16 -27Q-12 -20 -8 -21Q-10 -38 -1 -48Q0 -36 10 -28L15 -34Q23 -16 13 -4Z"
        fill={ILLUSTRATION_COLORS.sunset}
      />
      <Path d="M-7 -4Q-13 -14 0 -30Q13 -14 7 -4Z" fill={ILLUSTRATION_COLORS.flame} />
      <Stroke d="M-22 0L20 -6M-20 -6L22 0" color={ILLUSTRATION_COLORS.darkWood} width={5} />
    </>
  );
}

/** Seven dashes, one for each crossing between Safa and Marwah. */
export function Trail(): ReactNode {
  return (
    <>
      <Stroke
        d="M-82 -6l12 4M-58 1l13 2M-32 5l13 1M-6 6h13M20 6l13 -1M46 3l13 -2M71 -2l12 -4"
        color={ILLUSTRATION_COLORS.terracotta}
        width={3}
      />
    </>
  );
}
