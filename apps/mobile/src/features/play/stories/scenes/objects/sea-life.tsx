import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { Fish, ILLUSTRATION_COLORS, Stroke } from '../../../../../ui/artwork';

export function Whale(): ReactNode {
  return (
    <>
      <Path
        d="M96 4C96 -38 50 -48 10 -40C-24 -34 -44 -6 -66 -10Q-76 -14 -78 -24Q-62 -30 -62 -48Q-76 -44 -84 -34Q-94 -42 -110 -40Q-104 -24 -90 -22C-88 20 -40 44 20 44C64 44 96 34 96 4Z"
        fill={ILLUSTRATION_COLORS.turquoise}
      />
      <Path
        d="M95 12C88 36 60 44 20 44Q-22 44 -50 28Q-10 34 24 22Q60 22 95 12Z"
        fill={ILLUSTRATION_COLORS.mist}
      />
      <Stroke
        d="M30 29Q60 29 86 22M26 36Q52 37 74 32"
        color={ILLUSTRATION_COLORS.sky}
        width={1.3}
      />
      <Path d="M18 14Q14 44 -14 54Q-16 30 -4 12Z" fill={ILLUSTRATION_COLORS.teal} />
      <Stroke d="M95 12Q66 21 46 18" color={ILLUSTRATION_COLORS.deepTeal} width={1.8} />
      <Circle cx={48} cy={4} r={3.2} fill={ILLUSTRATION_COLORS.night} />
      <Circle cx={49} cy={3} r={1} fill={ILLUSTRATION_COLORS.white} />
      <Stroke
        d="M30 -30h.1M42 -27h.1M20 -26h.1M34 -21h.1M54 -28h.1"
        color={ILLUSTRATION_COLORS.sky}
        width={3}
        opacity={0.6}
      />
    </>
  );
}

export function WhaleTail(): ReactNode {
  return (
    <>
      <Path
        d="M-12 0Q-4 -16 -6 -26Q-30 -26 -36 -48Q-12 -48 0 -36Q12 -48 36 -48Q30 -26 7 -26Q6 -12 14 0Z"
        fill={ILLUSTRATION_COLORS.lapis}
      />
      <Stroke
        d="M-26 0q8 -6 14 0q12 5 26 0q8 -6 14 0M-24 -12l-3 -4M26 -12l3 -4"
        color={ILLUSTRATION_COLORS.white}
        width={3}
      />
    </>
  );
}

export function FishSchool(): ReactNode {
  return (
    <>
      <Fish x={0} y={0} scale={0.34} />
      <Fish x={-28} y={20} scale={0.3} />
      <Fish x={16} y={28} scale={0.3} />
    </>
  );
}
