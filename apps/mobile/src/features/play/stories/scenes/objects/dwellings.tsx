import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import {
  createArcadePath,
  createArchPath,
  createDomePath,
  ILLUSTRATION_COLORS,
  PlacedGroup,
  Shadow,
  Stroke,
  Tent,
} from '../../../../../ui/artwork';

export function House(): ReactNode {
  return (
    <>
      <Shadow radius={50} />
      <Rect x={-8} y={-72} width={42} height={34} fill={ILLUSTRATION_COLORS.ochre} />
      <Rect x={22} y={-72} width={12} height={34} fill={ILLUSTRATION_COLORS.clay} />
      <Rect x={-42} y={-46} width={84} height={46} fill={ILLUSTRATION_COLORS.ivory} />
      <Rect x={24} y={-46} width={18} height={46} fill={ILLUSTRATION_COLORS.sand} />
      <Rect x={-45} y={-49} width={90} height={5} rx={2} fill={ILLUSTRATION_COLORS.clay} />
      <Stroke
        d="M-34 -39h.1M-20 -39h.1M-6 -39h.1M8 -39h.1M22 -39h.1M35 -39h.1"
        color={ILLUSTRATION_COLORS.brown}
        width={3}
      />
      <Path
        d={createArchPath({ x: -16, y: 0, width: 19, height: 31 })}
        fill={ILLUSTRATION_COLORS.teal}
      />
      <Path
        d={
          createArchPath({ x: 10, y: -16, width: 10, height: 15 }) +
          createArchPath({ x: 7, y: -54, width: 8, height: 12 })
        }
        fill={ILLUSTRATION_COLORS.brown}
      />
    </>
  );
}

export function TentObject(): ReactNode {
  return (
    <>
      <Shadow radius={62} />
      <Tent x={0} y={-37} scale={1.15} />
    </>
  );
}

export function Tower(): ReactNode {
  return (
    <>
      <Shadow radius={24} />
      <Path d="M-19 0L-14 -72H14L19 0Z" fill={ILLUSTRATION_COLORS.ochre} />
      <Path d="M6 0L5 -72H14L19 0Z" fill={ILLUSTRATION_COLORS.clay} />
      <Path d="M-19 -70V-88h7v6h8v-6h8v6h8v-6h7V-70Z" fill={ILLUSTRATION_COLORS.gold} />
      <Stroke d="M-18 -70H18M-15 -36H15" color={ILLUSTRATION_COLORS.terracotta} width={2} />
      <Path
        d={
          createArchPath({ x: -2, y: 0, width: 12, height: 21 }) +
          createArchPath({ x: -2, y: -46, width: 7, height: 14 })
        }
        fill={ILLUSTRATION_COLORS.darkWood}
      />
    </>
  );
}

export function Fortress(): ReactNode {
  return (
    <>
      <Shadow radius={72} />
      <Path d={`M-63 0V-54${'h7v7h7v-7'.repeat(9)}V0Z`} fill={ILLUSTRATION_COLORS.clay} />
      <Path d="M-24 0V-78h9v7h10v-7h10v7h10v-7h9V0Z" fill={ILLUSTRATION_COLORS.sunset} />
      <Stroke
        d="M-62 -38H-25M25 -38H62M-23 -60H23"
        color={ILLUSTRATION_COLORS.terracotta}
        width={2}
      />
      <Path
        d={createArchPath({ x: 0, y: 0, width: 24, height: 38 })}
        fill={ILLUSTRATION_COLORS.darkWood}
      />
      <Path
        d="M-52 -30h5v12h-5ZM-38 -30h5v12h-5ZM33 -30h5v12h-5ZM47 -30h5v12h-5Z"
        fill={ILLUSTRATION_COLORS.darkWood}
      />
    </>
  );
}

export function EgyptianPalace(): ReactNode {
  return (
    <>
      <Shadow radius={84} />
      <Rect x={-22} y={-54} width={44} height={54} fill={ILLUSTRATION_COLORS.sand} />
      <Rect x={-10} y={-38} width={20} height={38} fill={ILLUSTRATION_COLORS.lapis} />
      <Rect x={-24} y={-58} width={48} height={6} fill={ILLUSTRATION_COLORS.terracotta} />
      {[false, true].map((isMirrored) => (
        <PlacedGroup key={String(isMirrored)} x={0} y={0} isMirrored={isMirrored}>
          <Path d="M18 0L24 -74H70L80 0Z" fill={ILLUSTRATION_COLORS.ivory} />
          <Path d="M21 -80H73L70 -73H24Z" fill={ILLUSTRATION_COLORS.gold} />
          <Stroke d="M26 -66H69" color={ILLUSTRATION_COLORS.turquoise} width={3} />
          <Stroke d="M25 -60H71" color={ILLUSTRATION_COLORS.terracotta} width={1.5} />
          <Rect x={31} y={-46} width={36} height={36} fill={ILLUSTRATION_COLORS.brown} />
          <Stroke d="M40 -44V-12M58 -44V-12" color={ILLUSTRATION_COLORS.ochre} width={4} />
          <Path d="M34 -46h12l-4 8h-4ZM52 -46h12l-4 8h-4Z" fill={ILLUSTRATION_COLORS.green} />
        </PlacedGroup>
      ))}
    </>
  );
}

export function Palace(): ReactNode {
  return (
    <>
      <Shadow radius={78} />
      <Path
        d={createDomePath({ x: 0, y: -62, width: 48, height: 38 }, 0.2)}
        fill={ILLUSTRATION_COLORS.turquoise}
      />
      <Rect x={-62} y={-42} width={124} height={42} fill={ILLUSTRATION_COLORS.sand} />
      <Rect x={-62} y={-45} width={124} height={4} fill={ILLUSTRATION_COLORS.terracotta} />
      {[-64, 64].map((x) => (
        <PlacedGroup key={x} x={x} y={0}>
          <Rect x={-10} y={-64} width={20} height={64} fill={ILLUSTRATION_COLORS.ivory} />
          <Rect x={4} y={-64} width={6} height={64} fill={ILLUSTRATION_COLORS.sand} />
          <Path d="M-13 -62V-74h6v4h4v-4h6v4h4v-4h6V-62Z" fill={ILLUSTRATION_COLORS.gold} />
          <Path
            d={createArchPath({ x: -1, y: -42, width: 7, height: 13 })}
            fill={ILLUSTRATION_COLORS.teal}
          />
        </PlacedGroup>
      ))}
      <Rect x={-27} y={-62} width={54} height={62} fill={ILLUSTRATION_COLORS.ivory} />
      <Rect x={-30} y={-65} width={60} height={5} fill={ILLUSTRATION_COLORS.gold} />
      <Path
        d={createArchPath({ x: 0, y: 0, width: 34, height: 50 })}
        fill={ILLUSTRATION_COLORS.gold}
      />
      <Path
        d={createArchPath({ x: 0, y: 0, width: 25, height: 43 })}
        fill={ILLUSTRATION_COLORS.teal}
      />
      <Path
        d={
          createArcadePath({ x: -40, y: -12, width: 24, height: 20 }, 2) +
          createArcadePath({ x: 40, y: -12, width: 24, height: 20 }, 2)
        }
        fill={ILLUSTRATION_COLORS.brown}
      />
    </>
  );
}

export function RockHouse(): ReactNode {
  return (
    <>
      <Rect
        x={-39}
        y={-108}
        width={78}
        height={108}
        rx={3}
        fill={ILLUSTRATION_COLORS.brown}
        opacity={0.55}
      />
      <Path d="M-34 0V-102h7v5h7v5h7v5H13v-5h7v-5h7v-5h7V0Z" fill={ILLUSTRATION_COLORS.sunset} />
      <Stroke
        d="M-34 -80H34M-34 -70H34M-27 -68V-2M27 -68V-2M-18 -42L0 -56L18 -42Z"
        color={ILLUSTRATION_COLORS.terracotta}
        width={2.5}
      />
      <Rect x={-11} y={-37} width={22} height={37} fill={ILLUSTRATION_COLORS.darkWood} />
      <Path d="M-18 -3H18v3h5v4H-23V0h5Z" fill={ILLUSTRATION_COLORS.sand} />
    </>
  );
}

export function Granary(): ReactNode {
  return (
    <>
      <Shadow radius={32} />
      <Path d="M-28 0C-32 -40 -18 -68 0 -68S32 -40 28 0Z" fill={ILLUSTRATION_COLORS.ivory} />
      <Path
        d="M10 0Q20 -44 0 -68C18 -68 32 -40 28 0Z"
        fill={ILLUSTRATION_COLORS.gold}
        opacity={0.6}
      />
      <Stroke
        d="M-28 -22Q0 -17 28 -22M-23 -44Q0 -40 23 -44"
        color={ILLUSTRATION_COLORS.ochre}
        width={1.2}
      />
      <Rect x={-9} y={-20} width={16} height={20} rx={1} fill={ILLUSTRATION_COLORS.brown} />
      <Stroke
        d="M14 0L6 -60M23 0L14 -60M13 -10h8M11 -22h8M10 -34h8M8 -46h8"
        color={ILLUSTRATION_COLORS.wood}
        width={1.5}
      />
      <Path d="M-14 2Q0 -18 13 2Z" fill={ILLUSTRATION_COLORS.flame} />
    </>
  );
}
