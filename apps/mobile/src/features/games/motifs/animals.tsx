import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { GLAZES, Star } from '../../../ui/artwork';
import { Eye, Highlight, Stroke } from './details';

export function Camel(): ReactNode {
  return (
    <>
      <Stroke d="M-24 10L-20 28L-22 43M4 10L1 28L2 43" color={GLAZES.terracotta} width={5.5} />
      <Stroke d="M-33 6L-36 27L-34 43M12 8L15 27L14 43" color={GLAZES.sunset} width={6} />
      <Stroke d="M-39 -6Q-47 0 -46 14" color={GLAZES.brown} width={3} />
      <Path
        d="M-41 0Q-42 -12 -31 -17C-22 -38 -4 -38 5 -17Q12 -8 18 -12Q22 -18 21 -32Q22 -43 33 -42L46 -38Q52 -32 46 -28L34 -27C36 -4 30 8 16 13Q-8 22 -32 14Q-40 10 -41 0Z"
        fill={GLAZES.sunset}
      />
      <Path d="M23 -37L20 -47L29 -41Z" fill={GLAZES.terracotta} />
      <Path d="M-29 -21C-20 -38 -5 -37 3 -21V3H-29Z" fill={GLAZES.teal} />
      <Stroke d="M-29 3H3M-27 3V8M-20 3V8M-13 3V8M-6 3V8M1 3V8" color={GLAZES.saffron} />
      <Star x={-13} y={-13} scale={1.5} />
      <Eye x={34} y={-36} scale={0.7} />
    </>
  );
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
        fill={GLAZES.white}
        stroke={GLAZES.turquoise}
        strokeWidth={2}
      />
      <Ellipse
        cx={0}
        cy={-20}
        rx={12}
        ry={19}
        transform="rotate(14)"
        fill={GLAZES.white}
        stroke={GLAZES.turquoise}
        strokeWidth={2}
      />
      <Path d="M-36 9L-49 16L-36 21Z" fill={GLAZES.night} />
      <Ellipse cy={14} rx={39} ry={26} fill={GLAZES.saffron} />
      <Path
        d="M-26 -5L-16 -10Q-24 14 -16 38L-26 33Q-32 14 -26 -5ZM-4 -12L8 -11.5Q0 14 8 39.5L-4 40Q-12 14 -4 -12Z"
        fill={GLAZES.night}
      />
      <Stroke d="M22 -7Q22 -20 29 -23M29 -3Q34 -15 42 -14M22 21Q27 26 32 20" color={GLAZES.night} />
      <Eye x={25} y={9} scale={1.3} />
    </>
  );
}

export function Whale(): ReactNode {
  return (
    <>
      <Stroke d="M18 -20Q16 -42 4 -34M18 -20Q20 -42 32 -34" color={GLAZES.sky} width={4} />
      <Path
        d="M49 16C49 -24 -4 -24 -16 4Q-28 16 -31 -4Q-18 -10 -20 -23Q-31 -21 -35 -14Q-40 -21 -50 -20Q-51 -8 -40 -3C-42 28 -16 39 14 39Q49 39 49 16Z"
        fill={GLAZES.lapis}
      />
      <Path d="M48 22Q44 39 14 39Q-8 39 -22 30Q16 32 48 22Z" fill={GLAZES.white} />
      <Path d="M10 22Q6 40 -8 39Q-8 28 -2 20Z" fill={GLAZES.turquoise} />
      <Circle cx={27} cy={8} r={5} fill={GLAZES.white} />
      <Eye x={28} y={8} />
      <Highlight d="M0 -2Q6 -9 15 -9" />
    </>
  );
}

export function Elephant(): ReactNode {
  return (
    <>
      <Stroke d="M-42 -6Q-49 2 -47 14" color={GLAZES.slate} width={3} />
      <Path d="M-44 0C-44 -36 16 -34 18 -4V38H3V20H-24V38H-40Z" fill={GLAZES.slate} />
      <Circle cx={20} cy={-16} r={21} fill={GLAZES.slate} />
      <Stroke d="M36 -16Q38 0 35 16Q35 33 46 25" color={GLAZES.slate} width={9} />
      <Path d="M-34 -20Q-22 -28 -8 -26V4H-34Z" fill={GLAZES.terracotta} />
      <Star x={-22} y={-9} scale={1.3} color={GLAZES.saffron} />
      <Path
        d="M14 -32C-14 -46 -16 2 6 4Q18 -4 14 -32Z"
        fill={GLAZES.rose}
        stroke={GLAZES.slate}
        strokeWidth={5}
      />
      <Path d="M24 -3Q26 8 35 8Q29 3 29 -4Z" fill={GLAZES.white} />
      <Stroke d="M-36 36H-28M7 36H14" color={GLAZES.ivory} width={3} />
      <Eye x={27} y={-19} />
    </>
  );
}

export function Hoopoe(): ReactNode {
  return (
    <>
      {[-65, -40, -15, 10, 35].map((angle) => (
        <G key={angle} transform={`translate(13 -20) rotate(${angle})`}>
          <Ellipse cy={-15} rx={4.5} ry={13} fill={GLAZES.sunset} />
          <Ellipse cy={-24} rx={3.3} ry={4.5} fill={GLAZES.night} />
        </G>
      ))}
      <Stroke d="M-2 28V46H5M8 26L11 46H18" color={GLAZES.brown} width={2.5} />
      <Path
        d="M24 -19Q40 -18 50 -7Q36 -13 24 -12ZM-20 14L-50 26L-45 35L-14 26Z"
        fill={GLAZES.night}
      />
      <Path
        d="M1 -14C0 -32 28 -32 27 -13Q24 -6 26 4C28 32 -8 40 -28 22Q-16 2 1 -6Z"
        fill={GLAZES.sunset}
      />
      <Path d="M8 2C14 24 -14 32 -34 23Q-16 -2 8 2Z" fill={GLAZES.night} />
      <Stroke d="M-2 4L3 18M-11 7L-6 23M-19 13L-15 24" color={GLAZES.white} width={3.2} />
      <Eye x={17} y={-18} scale={0.85} />
    </>
  );
}

export function Sheep(): ReactNode {
  return (
    <>
      <Stroke d="M-28 16V35M-16 18V35M6 18V35M17 16V35" color={GLAZES.brown} width={6} />
      <Path
        d="M-36 -16A13 13 0 0 1 -16 -26A14 14 0 0 1 8 -26A13 13 0 0 1 26 -12A14 14 0 0 1 25 12A13 13 0 0 1 4 21A14 14 0 0 1 -19 21A13 13 0 0 1 -38 9A13 13 0 0 1 -36 -16Z"
        fill={GLAZES.white}
        stroke={GLAZES.sand}
        strokeWidth={2}
      />
      <Stroke d="M-26 -6Q-22 1 -16 -4M-8 7Q-3 13 3 8M-6 -14Q-1 -8 4 -13" color={GLAZES.sand} />
      <Stroke d="M20 -20L11 -14M39 -20L46 -14" color={GLAZES.brown} width={7} />
      <Ellipse cx={30} cy={-11} rx={13} ry={17} fill={GLAZES.brown} />
      <Path
        d="M19 -22A6 6 0 0 1 23 -33A8 8 0 0 1 37 -33A6 6 0 0 1 41 -22Q30 -18 19 -22Z"
        fill={GLAZES.white}
      />
      <Stroke
        d="M22 -13Q24 -10 27 -13M33 -13Q36 -10 38 -13M27 -2L30 1L33 -2"
        color={GLAZES.ivory}
        width={1.6}
      />
    </>
  );
}

export function Cat(): ReactNode {
  return (
    <>
      <Stroke d="M-12 42C-44 44 -24 14 -36 4" color={GLAZES.terracotta} width={8} />
      <Path d="M-2 -8C-22 10 -24 36 -14 48H28C34 28 30 6 22 -8Z" fill={GLAZES.sunset} />
      <Path d="M3 -2H21Q24 20 12 30Q0 20 3 -2Z" fill={GLAZES.ivory} />
      <Path d="M-12 -26L-11 -48L4 -38H18L33 -48L34 -26C42 6 -20 6 -12 -26Z" fill={GLAZES.sunset} />
      <Path
        d="M-8 -42L-1 -37L-8 -32ZM30 -42L23 -37L30 -32ZM8 -16H14L11 -12Z"
        fill={GLAZES.crimson}
      />
      <Stroke
        d="M6 -36V-31M11 -36V-29M16 -36V-31M-14 14L-6 17M-18 25L-9 27M12 35V47"
        color={GLAZES.terracotta}
        width={2.5}
      />
      <Stroke
        d="M5 -9Q9 -7 11 -12Q13 -7 17 -9M-4 -14L-19 -16M-4 -11L-18 -8M26 -14L40 -16M26 -11L39 -8"
        color={GLAZES.brown}
        width={1.2}
      />
      <Eye x={1} y={-22} />
      <Eye x={21} y={-22} />
    </>
  );
}

export function Fish(): ReactNode {
  return (
    <>
      <Path
        d="M-22 0L-49 -22Q-41 0 -49 22ZM-12 -16Q-4 -40 22 -21ZM-6 18Q0 38 18 21Z"
        fill={GLAZES.terracotta}
      />
      <Path d="M-30 0C-10 -30 32 -32 49 0C32 32 -10 30 -30 0Z" fill={GLAZES.sunset} />
      <Stroke d="M16 -20Q6 0 16 20M-8 -15Q-14 0 -8 15" color={GLAZES.ivory} width={6} />
      <Circle cx={30} cy={-5} r={6} fill={GLAZES.white} />
      <Eye x={31} y={-5} scale={1.15} />
      <Stroke d="M35 8Q39 10 43 7" color={GLAZES.terracotta} />
    </>
  );
}

export function Butterfly(): ReactNode {
  return (
    <>
      {[1, -1].map((side) => (
        <G key={side} transform={`scale(${side} 1)`}>
          <Path d="M2 2C44 -4 46 40 22 40Q6 38 2 2Z" fill={GLAZES.rose} />
          <Path d="M2 4C6 -38 50 -48 48 -20Q44 8 2 4Z" fill={GLAZES.violet} />
          <Circle cx={31} cy={-18} r={8} fill={GLAZES.saffron} />
          <Circle cx={16} cy={-6} r={3.5} fill={GLAZES.ivory} />
          <Circle cx={22} cy={23} r={6} fill={GLAZES.ivory} />
          <Stroke d="M1 -18Q3 -34 11 -38" color={GLAZES.night} />
        </G>
      ))}
      <Stroke d="M0 -16V24" color={GLAZES.night} width={8} />
    </>
  );
}
