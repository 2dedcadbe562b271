import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { GLAZES, Stroke } from '../../../ui/artwork';
import { createStarPath } from '../../../ui/star-path';

export function Dhow(): ReactNode {
  return (
    <>
      <Stroke d="M2 26V-34" color={GLAZES.brown} width={3} />
      <Path d="M-30 -46Q-14 -14 -34 16Q6 8 44 10Q20 -28 -30 -46Z" fill={GLAZES.sunset} />
      <Path d="M-30 -46Q0 -18 -8 12L14 10Q10 -24 -30 -46Z" fill={GLAZES.white} />
      <Stroke d="M-32 -46Q20 -28 45 10" color={GLAZES.brown} width={2.5} />
      <Path d="M-48 18H-28L-24 25Q22 28 50 14Q38 36 22 44H-32Q-44 34 -48 18Z" fill={GLAZES.brown} />
      <Stroke d="M-40 30Q10 37 38 26" color={GLAZES.gold} width={2.5} />
      <Stroke d={`M-44 43${'q5.5 5 11 0'.repeat(8)}`} color={GLAZES.sky} width={4} />
    </>
  );
}

export function Compass(): ReactNode {
  return (
    <>
      <Circle cy={-41} r={7} fill="none" stroke={GLAZES.terracotta} strokeWidth={4} />
      <Circle cy={8} r={42} fill={GLAZES.gold} />
      <Circle cy={8} r={35} fill={GLAZES.lapis} />
      <Path d={createStarPath(0, 8, 32, 0.35)} fill={GLAZES.turquoise} />
      <G transform="translate(0 8) rotate(40)">
        <Path d="M0 -32L8 0H-8Z" fill={GLAZES.sunset} />
        <Path d="M0 32L8 0H-8Z" fill={GLAZES.white} />
        <Circle r={4} fill={GLAZES.night} />
      </G>
    </>
  );
}

export function Kite(): ReactNode {
  return (
    <>
      <Stroke d="M-10 16Q-10 36 -24 34T-40 47" color={GLAZES.brown} />
      <Path d="M-20 22L-5 34L-4 24L-20 33ZM-36 29L-27 43L-23 31L-40 40Z" fill={GLAZES.terracotta} />
      <Path d="M32 -49L18 -27L-10 -43Z" fill={GLAZES.terracotta} />
      <Path d="M32 -49L18 -27L43 -9Z" fill={GLAZES.gold} />
      <Path d="M-10 17L18 -27L-10 -43Z" fill={GLAZES.turquoise} />
      <Path d="M-10 17L18 -27L43 -9Z" fill={GLAZES.dusk} />
      <Stroke d="M31 -48L-9 16M-9 -42L42 -10" color={GLAZES.ivory} width={1.5} />
    </>
  );
}

export function Balloon(): ReactNode {
  return (
    <>
      <Stroke d="M-10 24L-7 38M10 24L7 38" color={GLAZES.brown} width={1.5} />
      <Path d="M-11 24C-52 -8 -38 -50 0 -50C38 -50 52 -8 11 24Z" fill={GLAZES.terracotta} />
      <Path d="M-7 24C-32 -10 -24 -50 0 -50C24 -50 32 -10 7 24Z" fill={GLAZES.gold} />
      <Path d="M-3 24C-12 -10 -11 -50 0 -50C11 -50 12 -10 3 24Z" fill={GLAZES.teal} />
      <Stroke d="M-11 24H11" color={GLAZES.teal} width={4} />
      <Path d="M-10 37H10L8 50H-8Z" fill={GLAZES.brown} />
    </>
  );
}
