import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { Eye, Stroke } from './details';
import { ILLUSTRATION_COLORS } from './illustration-colors';
import { PlacedGroup, type Placement } from './placement';

/** 95 units tall. */
export function Camel(placement: Placement): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Stroke
        d="M8 -42L6 -22L4 -2h4M-22 -42L-20 -22L-16 -2h4"
        color={ILLUSTRATION_COLORS.brown}
        width={4.2}
      />
      <Stroke d="M-37 -54Q-44 -46 -42 -32" color={ILLUSTRATION_COLORS.brown} width={2} />
      <Stroke
        d="M16 -42L19 -22L19 -2h4M-30 -42L-34 -22L-32 -2h4"
        color={ILLUSTRATION_COLORS.wood}
        width={4.6}
      />
      <Path
        d="M-38 -48C-40 -62 -30 -66 -23 -70C-16 -86 -2 -86 5 -72C9 -65 16 -62 22 -58C30 -54 33 -62 33 -74C33 -86 38 -91 45 -90L57 -87C62 -85 61 -78 55 -78L45 -77C45 -58 40 -44 22 -40L20 -24L11 -37Q-6 -32 -22 -39L-34 -22Z"
        fill={ILLUSTRATION_COLORS.wood}
      />
      <Path d="M35 -86L32 -95L40 -90Z" fill={ILLUSTRATION_COLORS.wood} />
      <Path
        d="M-30 -62Q-24 -65 -20 -69C-14 -81 -4 -82 1 -71Q-12 -62 -30 -62Z"
        fill={ILLUSTRATION_COLORS.ochre}
        opacity={0.55}
      />
      <Circle cx={46} cy={-85} r={1.4} fill={ILLUSTRATION_COLORS.charcoal} />
      <Stroke d="M54 -81h5" color={ILLUSTRATION_COLORS.darkWood} width={0.9} />
    </PlacedGroup>
  );
}

/** 95 units tall. */
export function PackCamel(placement: Placement): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Camel x={0} y={0} />
      <Path d="M-25 -69C-16 -88 -2 -87 7 -70L8 -46H-26Z" fill={ILLUSTRATION_COLORS.teal} />
      <Stroke d="M-25 -49H7" color={ILLUSTRATION_COLORS.gold} width={2} />
      <Rect x={-19} y={-68} width={20} height={22} rx={5} fill={ILLUSTRATION_COLORS.terracotta} />
      <Stroke d="M-18 -61H0M-9 -82V-68" color={ILLUSTRATION_COLORS.ivory} width={1.4} />
      <Stroke d="M52 -88V-78Q34 -50 7 -64" color={ILLUSTRATION_COLORS.terracotta} width={1.4} />
    </PlacedGroup>
  );
}

/** 70 units tall. */
export function Elephant(placement: Placement): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Path d="M-24 -26h13V0h-13ZM18 -36h12V0H18Z" fill={ILLUSTRATION_COLORS.darkSlate} />
      <Stroke d="M-41 -44Q-48 -36 -46 -24" color={ILLUSTRATION_COLORS.darkSlate} width={2} />
      <Path
        d="M-42 -38C-42 -70 0 -70 14 -62C26 -76 50 -68 50 -46C50 -34 50 -24 56 -22Q60 -22 61 -28L67 -26Q65 -12 53 -14C44 -16 41 -26 39 -34Q30 -30 22 -30L18 -22V0H4V-19Q-10 -16 -24 -21V0H-38Z"
        fill={ILLUSTRATION_COLORS.slate}
      />
      <Path
        d="M22 -62C4 -70 -2 -48 6 -36C14 -24 28 -38 22 -62Z"
        fill={ILLUSTRATION_COLORS.darkSlate}
        opacity={0.6}
      />
      <Path d="M37 -37Q44 -30 54 -34Q46 -25 35 -32Z" fill={ILLUSTRATION_COLORS.ivory} />
      <Circle cx={38} cy={-51} r={1.7} fill={ILLUSTRATION_COLORS.charcoal} />
      <Stroke d="M-35 -1h2m4 0h2M7 -1h2m4 0h2" color={ILLUSTRATION_COLORS.ivory} width={2} />
    </PlacedGroup>
  );
}

/** 76 units tall, with its origin at its centre. */
export function Sheep(placement: Placement): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Stroke
        d="M-28 16V35M-16 18V35M6 18V35M17 16V35"
        color={ILLUSTRATION_COLORS.brown}
        width={6}
      />
      <Path
        d="M-36 -16A13 13 0 0 1 -16 -26A14 14 0 0 1 8 -26A13 13 0 0 1 26 -12A14 14 0 0 1 25 12A13 13 0 0 1 4 21A14 14 0 0 1 -19 21A13 13 0 0 1 -38 9A13 13 0 0 1 -36 -16Z"
        fill={ILLUSTRATION_COLORS.white}
        stroke={ILLUSTRATION_COLORS.sand}
        strokeWidth={2}
      />
      <Stroke
        d="M-26 -6Q-22 1 -16 -4M-8 7Q-3 13 3 8M-6 -14Q-1 -8 4 -13"
        color={ILLUSTRATION_COLORS.sand}
      />
      <Stroke d="M20 -20L11 -14M39 -20L46 -14" color={ILLUSTRATION_COLORS.brown} width={7} />
      <Ellipse cx={30} cy={-11} rx={13} ry={17} fill={ILLUSTRATION_COLORS.brown} />
      <Path
        d="M19 -22A6 6 0 0 1 23 -33A8 8 0 0 1 37 -33A6 6 0 0 1 41 -22Q30 -18 19 -22Z"
        fill={ILLUSTRATION_COLORS.white}
      />
      <Stroke
        d="M22 -13Q24 -10 27 -13M33 -13Q36 -10 38 -13M27 -2L30 1L33 -2"
        color={ILLUSTRATION_COLORS.ivory}
        width={1.6}
      />
    </PlacedGroup>
  );
}

/** 96 units tall, with its origin at its centre. */
export function Hoopoe(placement: Placement): ReactNode {
  return (
    <PlacedGroup {...placement}>
      {[-65, -40, -15, 10, 35].map((angle) => (
        <G key={angle} transform={`translate(13 -20) rotate(${angle})`}>
          <Ellipse cy={-15} rx={4.5} ry={13} fill={ILLUSTRATION_COLORS.sunset} />
          <Ellipse cy={-24} rx={3.3} ry={4.5} fill={ILLUSTRATION_COLORS.night} />
        </G>
      ))}
      <Stroke d="M-2 28V46H5M8 26L11 46H18" color={ILLUSTRATION_COLORS.brown} width={2.5} />
      <Path
        d="M24 -19Q40 -18 50 -7Q36 -13 24 -12ZM-20 14L-50 26L-45 35L-14 26Z"
        fill={ILLUSTRATION_COLORS.night}
      />
      <Path
        d="M1 -14C0 -32 28 -32 27 -13Q24 -6 26 4C28 32 -8 40 -28 22Q-16 2 1 -6Z"
        fill={ILLUSTRATION_COLORS.sunset}
      />
      <Path d="M8 2C14 24 -14 32 -34 23Q-16 -2 8 2Z" fill={ILLUSTRATION_COLORS.night} />
      <Stroke
        d="M-2 4L3 18M-11 7L-6 23M-19 13L-15 24"
        color={ILLUSTRATION_COLORS.white}
        width={3.2}
      />
      <Eye x={17} y={-18} scale={0.85} />
    </PlacedGroup>
  );
}

/** 98 units long, with its origin at its centre. */
export function Fish(placement: Placement): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Path
        d="M-22 0L-49 -22Q-41 0 -49 22ZM-12 -16Q-4 -40 22 -21ZM-6 18Q0 38 18 21Z"
        fill={ILLUSTRATION_COLORS.terracotta}
      />
      <Path d="M-30 0C-10 -30 32 -32 49 0C32 32 -10 30 -30 0Z" fill={ILLUSTRATION_COLORS.sunset} />
      <Stroke
        d="M16 -20Q6 0 16 20M-8 -15Q-14 0 -8 15"
        color={ILLUSTRATION_COLORS.ivory}
        width={6}
      />
      <Circle cx={30} cy={-5} r={6} fill={ILLUSTRATION_COLORS.white} />
      <Eye x={31} y={-5} scale={1.15} />
      <Stroke d="M35 8Q39 10 43 7" color={ILLUSTRATION_COLORS.terracotta} />
    </PlacedGroup>
  );
}
