import type { ReactNode } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { COLORS } from '../colors';
import { Shadow, Stroke } from '../shapes';

export function Camel(): ReactNode {
  return (
    <>
      <Shadow radius={40} />
      <Stroke d="M8 -42L6 -22L4 -2h4M-22 -42L-20 -22L-16 -2h4" color={COLORS.brown} width={4.2} />
      <Stroke d="M-37 -54Q-44 -46 -42 -32" color={COLORS.brown} width={2} />
      <Stroke d="M16 -42L19 -22L19 -2h4M-30 -42L-34 -22L-32 -2h4" color={COLORS.wood} width={4.6} />
      <Path
        d="M-38 -48C-40 -62 -30 -66 -23 -70C-16 -86 -2 -86 5 -72C9 -65 16 -62 22 -58C30 -54 33 -62 33 -74C33 -86 38 -91 45 -90L57 -87C62 -85 61 -78 55 -78L45 -77C45 -58 40 -44 22 -40L20 -24L11 -37Q-6 -32 -22 -39L-34 -22Z"
        fill={COLORS.wood}
      />
      <Path d="M35 -86L32 -95L40 -90Z" fill={COLORS.wood} />
      <Path
        d="M-30 -62Q-24 -65 -20 -69C-14 -81 -4 -82 1 -71Q-12 -62 -30 -62Z"
        fill={COLORS.ochre}
        opacity={0.55}
      />
      <Circle cx={46} cy={-85} r={1.4} fill={COLORS.charcoal} />
      <Stroke d="M54 -81h5" color={COLORS.darkWood} width={0.9} />
    </>
  );
}

export function PackCamel(): ReactNode {
  return (
    <>
      <Camel />
      <Path d="M-25 -69C-16 -88 -2 -87 7 -70L8 -46H-26Z" fill={COLORS.teal} />
      <Stroke d="M-25 -49H7" color={COLORS.gold} width={2} />
      <Rect x={-19} y={-68} width={20} height={22} rx={5} fill={COLORS.terracotta} />
      <Stroke d="M-18 -61H0M-9 -82V-68" color={COLORS.ivory} width={1.4} />
      <Stroke d="M52 -88V-78Q34 -50 7 -64" color={COLORS.terracotta} width={1.4} />
    </>
  );
}

export function Elephant(): ReactNode {
  return (
    <>
      <Shadow radius={44} />
      <Path d="M-24 -26h13V0h-13ZM18 -26h12V0H18Z" fill={COLORS.slate} />
      <Stroke d="M-41 -44Q-48 -36 -46 -24" color={COLORS.slate} width={2} />
      <Path
        d="M-42 -38C-42 -70 0 -70 14 -62C26 -76 50 -68 50 -46C50 -34 50 -24 56 -22Q60 -22 61 -28L67 -26Q65 -12 53 -14C44 -16 41 -26 39 -34Q30 -30 22 -30L18 -22V0H4V-19Q-10 -16 -24 -21V0H-38Z"
        fill={COLORS.lightSlate}
      />
      <Path
        d="M22 -62C4 -70 -2 -48 6 -36C14 -24 28 -38 22 -62Z"
        fill={COLORS.slate}
        opacity={0.6}
      />
      <Path d="M37 -37Q44 -30 54 -34Q46 -25 35 -32Z" fill={COLORS.ivory} />
      <Circle cx={38} cy={-51} r={1.7} fill={COLORS.charcoal} />
      <Stroke d="M-35 -1h2m4 0h2M7 -1h2m4 0h2" color={COLORS.ivory} width={2} />
    </>
  );
}

const GIRAFFE_SPOTS = [
  [-16, -56, 4],
  [-6, -60, 3.5],
  [-7, -50, 3],
  [4, -55, 4],
  [9, -67, 3.4],
  [13, -52, 2.6],
  [15, -79, 2.8],
  [19, -91, 2.4],
  [22, -102, 2],
];

export function Giraffe(): ReactNode {
  return (
    <>
      <Shadow radius={28} />
      <Stroke d="M6 -46L5 -2M-13 -46L-11 -24L-12 -2" color={COLORS.ochre} width={3.6} />
      <Stroke d="M13 -48L15 -2M-19 -48L-21 -24L-21 -2" color={COLORS.gold} width={4} />
      <Stroke
        d="M-23 -56Q-29 -48 -28 -36M23 -116L21 -124M27 -117L27 -125M2 -69Q13 -88 19 -111M-23 -1h4M-14 -1h4M3 -1h4M13 -1h4"
        color={COLORS.brown}
        width={2}
      />
      <Path
        d="M-24 -52Q-24 -64 -8 -65Q2 -66 6 -74L20 -112Q24 -120 31 -116L42 -108Q44 -102 37 -102L28 -104L19 -62Q20 -42 8 -42H-14Q-24 -42 -24 -52ZM21 -112L12 -117L22 -117Z"
        fill={COLORS.gold}
      />
      {GIRAFFE_SPOTS.map(([x, y, radius]) => (
        <Circle key={x} cx={x} cy={y} r={radius} fill={COLORS.terracotta} />
      ))}
      <Circle cx={30} cy={-111} r={1.3} fill={COLORS.charcoal} />
    </>
  );
}

export function Sheep(): ReactNode {
  return (
    <>
      <Shadow radius={22} />
      <Stroke d="M-12 -12V-1M-5 -12V-1M7 -12V-1M13 -12V-1" color={COLORS.darkWood} width={3} />
      <Path d="M-18 -13A7 7 0 0 0 -6 -10A8 8 0 0 0 7 -10A7 7 0 0 0 18 -14Z" fill={COLORS.sand} />
      <Path
        d="M-18 -13A7 7 0 0 1 -21 -25A8 8 0 0 1 -10 -32A8 8 0 0 1 3 -33A8 8 0 0 1 16 -29A9 9 0 0 1 18 -14Q0 -7 -18 -13Z"
        fill={COLORS.white}
      />
      <Path
        d="M16 -31Q24 -36 29 -28L32 -21Q31 -16 25 -18Q16 -21 16 -31ZM18 -30Q10 -30 10 -24Q16 -23 18 -30Z"
        fill={COLORS.brown}
      />
      <Ellipse cx={21} cy={-33} rx={6} ry={3.5} fill={COLORS.white} />
      <Circle cx={25} cy={-27} r={1.1} fill={COLORS.ivory} />
    </>
  );
}

export function Ram(): ReactNode {
  return (
    <>
      <Sheep />
      <Stroke
        d="M22 -34C16 -42 6 -36 9 -27C11 -22 18 -23 17 -28"
        color={COLORS.ochre}
        width={3.4}
      />
    </>
  );
}

function Cow({ bodyPath }: { bodyPath: string }): ReactNode {
  return (
    <>
      <Shadow radius={36} />
      <Stroke d="M-18 -38V-2M12 -38V-2" color={COLORS.brown} width={4} />
      <Stroke d="M-26 -38V-2M20 -38V-2" color={COLORS.terracotta} width={4.5} />
      <Stroke d="M-32 -42Q-40 -34 -38 -18" color={COLORS.brown} width={2} />
      <Path d={bodyPath} fill={COLORS.terracotta} />
      <Path d="M-24 -45Q-14 -48 -12 -42Q-14 -36 -21 -37Q-26 -39 -24 -45Z" fill={COLORS.ivory} />
      <Stroke d="M29 -53Q23 -57 26 -63M39 -53Q45 -57 42 -63" color={COLORS.ivory} width={2.4} />
      <Path
        d="M27 -51Q18 -54 18 -47Q23 -44 27 -47ZM41 -51Q50 -54 50 -47Q45 -44 41 -47Z"
        fill={COLORS.brown}
      />
      <Rect x={25.5} y={-56} width={17} height={24} rx={8} fill={COLORS.clay} />
      <Ellipse cx={34} cy={-34} rx={8.5} ry={6} fill={COLORS.sand} />
      <Stroke d="M30 -46v.1M38 -46v.1M31.5 -34v.1M36.5 -34v.1" color={COLORS.charcoal} width={2} />
    </>
  );
}

export function FatCow(): ReactNode {
  return (
    <Cow bodyPath="M-35 -36Q-35 -56 -12 -55Q14 -57 32 -48L30 -30Q26 -10 -4 -10Q-35 -10 -35 -36Z" />
  );
}

export function ThinCow(): ReactNode {
  return (
    <>
      <Cow bodyPath="M-33 -40L-29 -51Q-4 -43 14 -50L32 -48L28 -36L18 -28Q2 -28 -14 -36L-28 -30Z" />
      <Stroke d="M-3 -43v8M3 -44v10M9 -44v11" color={COLORS.darkWood} width={1} />
    </>
  );
}
