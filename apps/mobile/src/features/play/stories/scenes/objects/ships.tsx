import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import {
  createArcadePath,
  createArchPath,
  ILLUSTRATION_COLORS,
  PlacedGroup,
  Shadow,
  Stroke,
} from '../../../../../ui/artwork';

export function Ark(): ReactNode {
  return (
    <>
      <Rect x={-46} y={-72} width={92} height={32} fill={ILLUSTRATION_COLORS.sand} />
      <Rect x={30} y={-72} width={16} height={32} fill={ILLUSTRATION_COLORS.ochre} />
      <Path d="M-56 -70L-40 -90H40L56 -70Z" fill={ILLUSTRATION_COLORS.terracotta} />
      <Stroke d="M-47 -80H47" color={ILLUSTRATION_COLORS.brown} width={1.2} opacity={0.5} />
      <Path
        d={createArcadePath({ x: -7, y: -52, width: 68, height: 13 }, 4)}
        fill={ILLUSTRATION_COLORS.darkWood}
      />
      <Path
        d="M-96 -62Q-70 -44 0 -44T96 -62Q92 -14 58 0H-58Q-92 -14 -96 -62Z"
        fill={ILLUSTRATION_COLORS.wood}
      />
      <Path
        d="M-81 -19Q0 -6 81 -19Q72 -6 58 0H-58Q-72 -6 -81 -19Z"
        fill={ILLUSTRATION_COLORS.brown}
      />
      <Stroke
        d="M-91 -43Q0 -24 91 -43M-87 -31Q0 -15 87 -31M-50 -45v9M44 -45v9M-28 -34v10M62 -37v10M-62 -26v9M28 -23v9"
        color={ILLUSTRATION_COLORS.brown}
        width={1.3}
      />
      <Stroke
        d="M-97 -68L-96 -62Q-70 -44 0 -44T96 -62L97 -68"
        color={ILLUSTRATION_COLORS.darkWood}
        width={4}
      />
      <Path
        d={createArchPath({ x: 0, y: -14, width: 18, height: 24 })}
        fill={ILLUSTRATION_COLORS.darkWood}
      />
    </>
  );
}

export function ArkFrame(): ReactNode {
  return (
    <>
      <Shadow radius={96} />
      <Stroke d="M-88 0L-70 -34M88 0L70 -34" color={ILLUSTRATION_COLORS.ochre} width={3} />
      <Stroke
        d="M-96 -78Q-92 -20 -58 -6H58Q92 -20 96 -78M-68 -66Q-68 -26 -46 -8M-42 -62Q-42 -26 -28 -8M-14 -60Q-14 -26 -10 -8M14 -60Q14 -26 10 -8M42 -62Q42 -26 28 -8M68 -66Q68 -26 46 -8"
        color={ILLUSTRATION_COLORS.brown}
        width={4}
      />
      <Stroke d="M-94 -66Q0 -40 94 -66" color={ILLUSTRATION_COLORS.wood} width={4} />
      <Path
        d="M-90 -48L-30 -40V-31H20V-22H78Q70 -9 58 -4H-58Q-82 -16 -90 -48Z"
        fill={ILLUSTRATION_COLORS.wood}
      />
      <Stroke
        d="M-83 -33L-30 -31M-77 -22H20M-68 -13H68"
        color={ILLUSTRATION_COLORS.brown}
        width={1.2}
      />
      <Stroke
        d="M40 0L54 -58M52 0L66 -58M43 -11h12M46 -23h12M49 -35h12M52 -47h12"
        color={ILLUSTRATION_COLORS.sand}
        width={2}
      />
    </>
  );
}

export function Ship(): ReactNode {
  return (
    <>
      <Stroke d="M0 -20V-116M-52 -62L44 -122" color={ILLUSTRATION_COLORS.darkWood} width={3} />
      <Path d="M-50 -62L42 -120Q70 -78 52 -42Q0 -58 -50 -62Z" fill={ILLUSTRATION_COLORS.ivory} />
      <Path
        d="M-8 -88L10 -100Q26 -74 18 -51L-2 -55Q2 -72 -8 -88Z"
        fill={ILLUSTRATION_COLORS.terracotta}
      />
      <Stroke d="M52 -42L66 -32M-50 -62L-62 -34" color={ILLUSTRATION_COLORS.darkWood} width={0.9} />
      <Rect x={-44} y={-44} width={20} height={18} rx={2} fill={ILLUSTRATION_COLORS.ochre} />
      <Rect x={-22} y={-40} width={16} height={14} rx={2} fill={ILLUSTRATION_COLORS.teal} />
      <Rect x={6} y={-38} width={20} height={14} rx={2} fill={ILLUSTRATION_COLORS.sand} />
      <Rect x={28} y={-40} width={16} height={14} rx={2} fill={ILLUSTRATION_COLORS.clay} />
      <Path
        d="M-72 -42Q-50 -26 0 -27Q50 -26 80 -46Q66 -6 40 2H-44Q-66 -10 -72 -42Z"
        fill={ILLUSTRATION_COLORS.wood}
      />
      <Stroke
        d="M-72 -42Q-50 -26 0 -27Q50 -26 80 -46"
        color={ILLUSTRATION_COLORS.darkWood}
        width={3}
      />
      <Stroke d="M-62 -23Q0 -10 66 -25" color={ILLUSTRATION_COLORS.gold} width={2} />
    </>
  );
}

export function Logs(): ReactNode {
  return (
    <>
      <Shadow radius={36} />
      {[
        { x: -4, y: -6 },
        { x: 6, y: -17 },
      ].map(({ x, y }) => (
        <PlacedGroup key={x} x={x} y={y}>
          <Rect x={-30} y={-6} width={58} height={12} rx={6} fill={ILLUSTRATION_COLORS.brown} />
          <Stroke d="M-22 -1h18M2 2h12" color={ILLUSTRATION_COLORS.darkWood} width={1} />
          <Circle cx={24} r={6} fill={ILLUSTRATION_COLORS.sand} />
          <Circle cx={24} r={2.6} fill={ILLUSTRATION_COLORS.ochre} />
        </PlacedGroup>
      ))}
    </>
  );
}
