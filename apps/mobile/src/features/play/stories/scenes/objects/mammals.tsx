import type { ReactNode } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import {
  Camel,
  Elephant,
  ILLUSTRATION_COLORS,
  PackCamel,
  Shadow,
  Sheep,
  Stroke,
} from '../../../../../ui/artwork';

export function CamelObject(): ReactNode {
  return (
    <>
      <Shadow radius={40} />
      <Camel x={0} y={0} />
    </>
  );
}

export function PackCamelObject(): ReactNode {
  return (
    <>
      <Shadow radius={40} />
      <PackCamel x={0} y={0} />
    </>
  );
}

export function ElephantObject(): ReactNode {
  return (
    <>
      <Shadow radius={44} />
      <Elephant x={0} y={0} />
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
      <Stroke
        d="M6 -46L5 -2M-13 -46L-11 -24L-12 -2"
        color={ILLUSTRATION_COLORS.ochre}
        width={3.6}
      />
      <Stroke d="M13 -48L15 -2M-19 -48L-21 -24L-21 -2" color={ILLUSTRATION_COLORS.gold} width={4} />
      <Stroke
        d="M-23 -56Q-29 -48 -28 -36M23 -116L21 -124M27 -117L27 -125M2 -69Q13 -88 19 -111M-23 -1h4M-14 -1h4M3 -1h4M13 -1h4"
        color={ILLUSTRATION_COLORS.brown}
        width={2}
      />
      <Path
        d="M-24 -52Q-24 -64 -8 -65Q2 -66 6 -74L20 -112Q24 -120 31 -116L42 -108Q44 -102 37 -102L28 -104L19 -62Q20 -42 8 -42H-14Q-24 -42 -24 -52ZM21 -112L12 -117L22 -117Z"
        fill={ILLUSTRATION_COLORS.gold}
      />
      {GIRAFFE_SPOTS.map(([x, y, radius]) => (
        <Circle key={x} cx={x} cy={y} r={radius} fill={ILLUSTRATION_COLORS.terracotta} />
      ))}
      <Circle cx={30} cy={-111} r={1.3} fill={ILLUSTRATION_COLORS.charcoal} />
    </>
  );
}

export function SheepObject(): ReactNode {
  return (
    <>
      <Shadow radius={22} />
      <Sheep x={3} y={-20} scale={0.54} />
    </>
  );
}

export function Ram(): ReactNode {
  return (
    <>
      <SheepObject />
      <Stroke
        d="M15 -36C8 -44 1 -35 6 -30Q10 -28 10 -33M24 -36C31 -44 38 -35 33 -30Q29 -28 29 -33"
        color={ILLUSTRATION_COLORS.ochre}
        width={3.4}
      />
    </>
  );
}

function Cow({ bodyPath }: { bodyPath: string }): ReactNode {
  return (
    <>
      <Shadow radius={36} />
      <Stroke d="M-18 -38V-2M12 -38V-2" color={ILLUSTRATION_COLORS.brown} width={4} />
      <Stroke d="M-26 -38V-2M20 -38V-2" color={ILLUSTRATION_COLORS.terracotta} width={4.5} />
      <Stroke d="M-32 -42Q-40 -34 -38 -18" color={ILLUSTRATION_COLORS.brown} width={2} />
      <Path d={bodyPath} fill={ILLUSTRATION_COLORS.terracotta} />
      <Path
        d="M-24 -45Q-14 -48 -12 -42Q-14 -36 -21 -37Q-26 -39 -24 -45Z"
        fill={ILLUSTRATION_COLORS.ivory}
      />
      <Stroke
        d="M29 -53Q23 -57 26 -63M39 -53Q45 -57 42 -63"
        color={ILLUSTRATION_COLORS.ivory}
        width={2.4}
      />
      <Path
        d="M27 -51Q18 -54 18 -47Q23 -44 27 -47ZM41 -51Q50 -54 50 -47Q45 -44 41 -47Z"
        fill={ILLUSTRATION_COLORS.brown}
      />
      <Rect x={25.5} y={-56} width={17} height={24} rx={8} fill={ILLUSTRATION_COLORS.clay} />
      <Ellipse cx={34} cy={-34} rx={8.5} ry={6} fill={ILLUSTRATION_COLORS.sand} />
      <Stroke
        d="M30 -46v.1M38 -46v.1M31.5 -34v.1M36.5 -34v.1"
        color={ILLUSTRATION_COLORS.charcoal}
        width={2}
      />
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
      <Stroke d="M-3 -43v8M3 -44v10M9 -44v11" color={ILLUSTRATION_COLORS.darkWood} width={1} />
    </>
  );
}
