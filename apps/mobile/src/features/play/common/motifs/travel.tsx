import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { ILLUSTRATION_COLORS, Stroke } from '../../../../ui/artwork';
import { createStarPath } from '../../../../ui/star-path';

export function Dhow(): ReactNode {
  return (
    <>
      <Stroke d="M2 26V-34" color={ILLUSTRATION_COLORS.brown} width={3} />
      <Path
        d="M-30 -46Q-14 -14 -34 16Q6 8 44 10Q20 -28 -30 -46Z"
        fill={ILLUSTRATION_COLORS.sunset}
      />
      <Path d="M-30 -46Q0 -18 -8 12L14 10Q10 -24 -30 -46Z" fill={ILLUSTRATION_COLORS.white} />
      <Stroke d="M-32 -46Q20 -28 45 10" color={ILLUSTRATION_COLORS.brown} width={2.5} />
      <Path
        d="M-48 18H-28L-24 25Q22 28 50 14Q38 36 22 44H-32Q-44 34 -48 18Z"
        fill={ILLUSTRATION_COLORS.brown}
      />
      <Stroke d="M-40 30Q10 37 38 26" color={ILLUSTRATION_COLORS.gold} width={2.5} />
      <Stroke d={`M-44 43${'q5.5 5 11 0'.repeat(8)}`} color={ILLUSTRATION_COLORS.sky} width={4} />
    </>
  );
}

export function Compass(): ReactNode {
  return (
    <>
      <Circle cy={-41} r={7} fill="none" stroke={ILLUSTRATION_COLORS.terracotta} strokeWidth={4} />
      <Circle cy={8} r={42} fill={ILLUSTRATION_COLORS.gold} />
      <Circle cy={8} r={35} fill={ILLUSTRATION_COLORS.lapis} />
      <Path d={createStarPath(0, 8, 32, 0.35)} fill={ILLUSTRATION_COLORS.turquoise} />
      <G transform="translate(0 8) rotate(40)">
        <Path d="M0 -32L8 0H-8Z" fill={ILLUSTRATION_COLORS.sunset} />
        <Path d="M0 32L8 0H-8Z" fill={ILLUSTRATION_COLORS.white} />
        <Circle r={4} fill={ILLUSTRATION_COLORS.night} />
      </G>
    </>
  );
}

export function Kite(): ReactNode {
  return (
    <>
      <Stroke d="M-10 16Q-10 36 -24 34T-40 47" color={ILLUSTRATION_COLORS.brown} />
      <Path
        d="M-20 22L-5 34L-4 24L-20 33ZM-36 29L-27 43L-23 31L-40 40Z"
        fill={ILLUSTRATION_COLORS.terracotta}
      />
      <Path d="M32 -49L18 -27L-10 -43Z" fill={ILLUSTRATION_COLORS.terracotta} />
      <Path d="M32 -49L18 -27L43 -9Z" fill={ILLUSTRATION_COLORS.gold} />
      <Path d="M-10 17L18 -27L-10 -43Z" fill={ILLUSTRATION_COLORS.turquoise} />
      <Path d="M-10 17L18 -27L43 -9Z" fill={ILLUSTRATION_COLORS.dusk} />
      <Stroke d="M31 -48L-9 16M-9 -42L42 -10" color={ILLUSTRATION_COLORS.ivory} width={1.5} />
    </>
  );
}

export function Balloon(): ReactNode {
  return (
    <>
      <Stroke d="M-10 24L-7 38M10 24L7 38" color={ILLUSTRATION_COLORS.brown} width={1.5} />
      <Path
        d="M-11 24C-52 -8 -38 -50 0 -50C38 -50 52 -8 11 24Z"
        fill={ILLUSTRATION_COLORS.terracotta}
      />
      <Path d="M-7 24C-32 -10 -24 -50 0 -50C24 -50 32 -10 7 24Z" fill={ILLUSTRATION_COLORS.gold} />
      <Path d="M-3 24C-12 -10 -11 -50 0 -50C11 -50 12 -10 3 24Z" fill={ILLUSTRATION_COLORS.teal} />
      <Stroke d="M-11 24H11" color={ILLUSTRATION_COLORS.teal} width={4} />
      <Path d="M-10 37H10L8 50H-8Z" fill={ILLUSTRATION_COLORS.brown} />
    </>
  );
}
