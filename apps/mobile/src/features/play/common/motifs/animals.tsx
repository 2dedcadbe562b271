import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import {
  Elephant,
  Eye,
  ILLUSTRATION_COLORS,
  Highlight,
  PackCamel,
  Stroke,
} from '../../../../ui/artwork';

export function CamelMotif(): ReactNode {
  return <PackCamel x={-8} y={45} scale={0.95} />;
}

export function Bee(): ReactNode {
  return (
    <>
      <Ellipse
        cx={-4}
        cy={-23}
        rx={12}
        ry={20}
        transform="rotate(-30)"
        fill={ILLUSTRATION_COLORS.white}
        stroke={ILLUSTRATION_COLORS.turquoise}
        strokeWidth={2}
      />
      <Ellipse
        cx={0}
        cy={-20}
        rx={12}
        ry={19}
        transform="rotate(14)"
        fill={ILLUSTRATION_COLORS.white}
        stroke={ILLUSTRATION_COLORS.turquoise}
        strokeWidth={2}
      />
      <Path d="M-36 9L-49 16L-36 21Z" fill={ILLUSTRATION_COLORS.night} />
      <Ellipse cy={14} rx={39} ry={26} fill={ILLUSTRATION_COLORS.saffron} />
      <Path
        d="M-26 -5L-16 -10Q-24 14 -16 38L-26 33Q-32 14 -26 -5ZM-4 -12L8 -11.5Q0 14 8 39.5L-4 40Q-12 14 -4 -12Z"
        fill={ILLUSTRATION_COLORS.night}
      />
      <Stroke
        d="M22 -7Q22 -20 29 -23M29 -3Q34 -15 42 -14M22 21Q27 26 32 20"
        color={ILLUSTRATION_COLORS.night}
      />
      <Eye x={25} y={9} scale={1.3} />
    </>
  );
}

export function Whale(): ReactNode {
  return (
    <>
      <Stroke
        d="M18 -20Q16 -42 4 -34M18 -20Q20 -42 32 -34"
        color={ILLUSTRATION_COLORS.sky}
        width={4}
      />
      <Path
        d="M49 16C49 -24 -4 -24 -16 4Q-28 16 -31 -4Q-18 -10 -20 -23Q-31 -21 -35 -14Q-40 -21 -50 -20Q-51 -8 -40 -3C-42 28 -16 39 14 39Q49 39 49 16Z"
        fill={ILLUSTRATION_COLORS.lapis}
      />
      <Path d="M48 22Q44 39 14 39Q-8 39 -22 30Q16 32 48 22Z" fill={ILLUSTRATION_COLORS.white} />
      <Path d="M10 22Q6 40 -8 39Q-8 28 -2 20Z" fill={ILLUSTRATION_COLORS.turquoise} />
      <Circle cx={27} cy={8} r={5} fill={ILLUSTRATION_COLORS.white} />
      <Eye x={28} y={8} />
      <Highlight d="M0 -2Q6 -9 15 -9" />
    </>
  );
}

export function ElephantMotif(): ReactNode {
  return <Elephant x={-9} y={30} scale={0.88} />;
}

export function Cat(): ReactNode {
  return (
    <>
      <Stroke d="M-12 42C-44 44 -24 14 -36 4" color={ILLUSTRATION_COLORS.terracotta} width={8} />
      <Path
        d="M-2 -8C-22 10 -24 36 -14 48H28C34 28 30 6 22 -8Z"
        fill={ILLUSTRATION_COLORS.sunset}
      />
      <Path d="M3 -2H21Q24 20 12 30Q0 20 3 -2Z" fill={ILLUSTRATION_COLORS.ivory} />
      <Path
        d="M-12 -26L-11 -48L4 -38H18L33 -48L34 -26C42 6 -20 6 -12 -26Z"
        fill={ILLUSTRATION_COLORS.sunset}
      />
      <Path
        d="M-8 -42L-1 -37L-8 -32ZM30 -42L23 -37L30 -32ZM8 -16H14L11 -12Z"
        fill={ILLUSTRATION_COLORS.crimson}
      />
      <Stroke
        d="M6 -36V-31M11 -36V-29M16 -36V-31M-14 14L-6 17M-18 25L-9 27M12 35V47"
        color={ILLUSTRATION_COLORS.terracotta}
        width={2.5}
      />
      <Stroke
        d="M5 -9Q9 -7 11 -12Q13 -7 17 -9M-4 -14L-19 -16M-4 -11L-18 -8M26 -14L40 -16M26 -11L39 -8"
        color={ILLUSTRATION_COLORS.brown}
        width={1.2}
      />
      <Eye x={1} y={-22} />
      <Eye x={21} y={-22} />
    </>
  );
}

export function Butterfly(): ReactNode {
  return (
    <>
      {[1, -1].map((side) => (
        <G key={side} transform={`scale(${side} 1)`}>
          <Path d="M2 2C44 -4 46 40 22 40Q6 38 2 2Z" fill={ILLUSTRATION_COLORS.rose} />
          <Path d="M2 4C6 -38 50 -48 48 -20Q44 8 2 4Z" fill={ILLUSTRATION_COLORS.violet} />
          <Circle cx={31} cy={-18} r={8} fill={ILLUSTRATION_COLORS.saffron} />
          <Circle cx={16} cy={-6} r={3.5} fill={ILLUSTRATION_COLORS.ivory} />
          <Circle cx={22} cy={23} r={6} fill={ILLUSTRATION_COLORS.ivory} />
          <Stroke d="M1 -18Q3 -34 11 -38" color={ILLUSTRATION_COLORS.night} />
        </G>
      ))}
      <Stroke d="M0 -16V24" color={ILLUSTRATION_COLORS.night} width={8} />
    </>
  );
}
