import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { ILLUSTRATION_COLORS, PlacedGroup, Shadow, Stroke } from '../../../../../ui/artwork';

function Leaf({
  x,
  y,
  angle,
  color,
}: {
  x: number;
  y: number;
  angle: number;
  color: string;
}): ReactNode {
  return (
    <>
      <G transform={`translate(${x} ${y}) rotate(${angle})`}>
        <Path d="M-11 0Q0 -10 11 0Q0 10 -11 0Z" fill={color} />
        <Stroke d="M-14 0H6" color={ILLUSTRATION_COLORS.deepGreen} width={0.8} />
      </G>
    </>
  );
}

export function Leaves(): ReactNode {
  return (
    <>
      <Leaf x={-44} y={-24} angle={30} color={ILLUSTRATION_COLORS.lightGreen} />
      <Leaf x={-6} y={-6} angle={-25} color={ILLUSTRATION_COLORS.gold} />
      <Leaf x={-36} y={22} angle={70} color={ILLUSTRATION_COLORS.gold} />
      <Leaf x={32} y={18} angle={40} color={ILLUSTRATION_COLORS.lightGreen} />
      <Leaf x={-62} y={66} angle={-10} color={ILLUSTRATION_COLORS.gold} />
    </>
  );
}

const FRUIT_POSITIONS = [
  [-28, -46],
  [-16, -64],
  [-9, -46],
  [2, -76],
  [12, -58],
  [21, -70],
  [29, -47],
];

export function FruitTree(): ReactNode {
  return (
    <>
      <Shadow radius={26} />
      <Path
        d="M-7 0Q-2 -18 -5 -28L-16 -42L-12 -44L0 -33L11 -46L15 -43L5 -28Q3 -14 8 0Z"
        fill={ILLUSTRATION_COLORS.brown}
      />
      <Path
        d="M-28 -35A15 15 0 0 1 -33 -62A19 19 0 0 1 -10 -82A19 19 0 0 1 22 -79A16 16 0 0 1 35 -60A14 14 0 0 1 24 -35Q0 -42 -28 -35Z"
        fill={ILLUSTRATION_COLORS.deepGreen}
      />
      <Path
        d="M-30 -43A12 12 0 0 1 -31 -62A18 18 0 0 1 -9 -81A18 18 0 0 1 20 -77A14 14 0 0 1 14 -52A16 16 0 0 1 -10 -47A13 13 0 0 1 -30 -43Z"
        fill={ILLUSTRATION_COLORS.green}
      />
      <Path
        d="M-24 -68q2 -8 10 -8q-2 8 -10 8ZM-6 -62q2 -7 9 -7q-2 7 -9 7ZM-26 -54q2 -6 8 -5q-2 6 -8 5Z"
        fill={ILLUSTRATION_COLORS.lightGreen}
      />
      {FRUIT_POSITIONS.map(([x, y], index) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={3.3}
          fill={index % 2 === 0 ? ILLUSTRATION_COLORS.sunset : ILLUSTRATION_COLORS.flame}
        />
      ))}
    </>
  );
}

export function BentPalm(): ReactNode {
  return (
    <>
      <Path d="M-5 0Q-2 -38 26 -58L29 -54Q6 -34 4 0Z" fill={ILLUSTRATION_COLORS.brown} />
      {[-62, -36, -10, 16, 44].map((angle, index) => (
        <Path
          key={angle}
          d="M0 0Q18 -13 44 2Q34 -1 30 2Q24 -2 19 1Q10 -2 0 0Z"
          transform={`translate(26 -56) rotate(${angle})`}
          fill={index % 2 === 0 ? ILLUSTRATION_COLORS.deepGreen : ILLUSTRATION_COLORS.green}
        />
      ))}
    </>
  );
}

export function Flowers(): ReactNode {
  return (
    <>
      <Stroke
        d="M0 0V-20M-3 0Q-6 -8 -12 -13M3 0Q8 -6 12 -11"
        color={ILLUSTRATION_COLORS.deepGreen}
        width={1.2}
      />
      <Path
        d="M0 0Q-12 0 -15 -6Q-5 -7 0 0ZM0 -6Q2 -14 8 -15Q8 -8 0 -6Z"
        fill={ILLUSTRATION_COLORS.deepGreen}
      />
      {[
        { x: 0, y: -22, color: ILLUSTRATION_COLORS.rose },
        { x: -13, y: -14, color: ILLUSTRATION_COLORS.ivory },
        { x: 13, y: -12, color: ILLUSTRATION_COLORS.sunset },
      ].map(({ x, y, color }) => (
        <PlacedGroup key={x} x={x} y={y}>
          <Path
            d="M-2 -2.6A2.5 2.5 0 1 1 2 -2.6A2.5 2.5 0 1 1 3 1A2.5 2.5 0 1 1 0 3.2A2.5 2.5 0 1 1 -3 1A2.5 2.5 0 1 1 -2 -2.6Z"
            fill={color}
          />
          <Circle r={1.8} fill={ILLUSTRATION_COLORS.flame} />
        </PlacedGroup>
      ))}
    </>
  );
}

export function Reeds(): ReactNode {
  return (
    <>
      <Path
        d="M-14 0Q-16 -30 -30 -48Q-10 -32 -8 0ZM6 0Q10 -34 28 -50Q16 -26 13 0Z"
        fill={ILLUSTRATION_COLORS.deepGreen}
      />
      <Path
        d="M-6 0Q-8 -26 -16 -40Q0 -26 0 0ZM12 0Q20 -20 34 -26Q22 -14 19 0ZM-22 0Q-24 -14 -34 -22Q-18 -16 -16 0Z"
        fill={ILLUSTRATION_COLORS.green}
      />
      <Stroke
        d="M2 0Q0 -40 4 -76M-9 0Q-8 -36 -13 -64M8 0Q10 -30 17 -62"
        color={ILLUSTRATION_COLORS.green}
        width={1.6}
      />
      <Stroke
        d="M2.5 -56L3.5 -70M-11 -46L-12.5 -58M14 -46L16 -57"
        color={ILLUSTRATION_COLORS.brown}
        width={5}
      />
    </>
  );
}

export function Lotus(): ReactNode {
  return (
    <>
      <Path d="M0 0L22 -3C16 -9 -22 -8 -22 0C-22 7 16 8 22 2Z" fill={ILLUSTRATION_COLORS.green} />
      <Path
        d="M0 -2Q-14 -2 -16 -13Q-5 -12 0 -2Q5 -12 16 -13Q14 -2 0 -2Z"
        fill={ILLUSTRATION_COLORS.rose}
      />
      <Path d="M0 -2Q-10 -10 0 -21Q10 -10 0 -2Z" fill={ILLUSTRATION_COLORS.ivory} />
    </>
  );
}

const GRAIN_PATH = [-40, -46, -52, -58]
  .map((y) => `M0 ${y}q-6 -1 -5 -8q5 2 5 8q0 -6 5 -8q1 7 -5 8Z`)
  .join('');

/** Seven ears, as in the king's dream. */
function Sheaf({ color }: { color: string }): ReactNode {
  return (
    <>
      {[-30, -20, -10, 0, 10, 20, 30].map((angle, index) => (
        <G key={angle} transform={`rotate(${angle}) scale(${index % 2 === 0 ? 0.82 : 1})`}>
          <Stroke d="M0 0V-70" color={color} width={1.2} />
          <Path d={GRAIN_PATH} fill={color} />
        </G>
      ))}
    </>
  );
}

export function Wheat(): ReactNode {
  return <Sheaf color={ILLUSTRATION_COLORS.deepGreen} />;
}

export function DryWheat(): ReactNode {
  return <Sheaf color={ILLUSTRATION_COLORS.wood} />;
}

const GOURD_LEAF_POSITIONS = [
  [42, -20],
  [48, -46],
  [34, -68],
  [12, -82],
  [-14, -84],
  [-38, -74],
  [-54, -58],
  [22, -60],
  [-4, -68],
] as const;

export function GourdVine(): ReactNode {
  return (
    <>
      <Shadow radius={54} />
      <Stroke
        d="M34 0Q52 -50 18 -70Q-20 -86 -52 -56"
        color={ILLUSTRATION_COLORS.deepGreen}
        width={4}
      />
      <Stroke
        d="M-52 -56q-12 14 -4 20q7 2 5 -5M-26 -72V-54M10 -68V-46M36 -4q16 -8 22 0q2 7 -5 5"
        color={ILLUSTRATION_COLORS.green}
        width={1.3}
      />
      {GOURD_LEAF_POSITIONS.map(([x, y], index) => (
        <G key={x} transform={`translate(${x} ${y}) rotate(${x * 1.4})`}>
          <Path
            d="M0 9Q-14 14 -16 2Q-18 -8 -8 -8Q-6 -15 0 -18Q6 -15 8 -8Q18 -8 16 2Q14 14 0 9Z"
            fill={index % 2 === 0 ? ILLUSTRATION_COLORS.green : ILLUSTRATION_COLORS.lightGreen}
          />
          <Stroke
            d="M0 9V-11M0 6L-10 -2M0 6L10 -2"
            color={ILLUSTRATION_COLORS.deepGreen}
            width={0.9}
            opacity={0.6}
          />
        </G>
      ))}
      <Path d="M-29 -55h6q2 7 1 10a9 9 0 1 1 -8 0q-1 -3 1 -10Z" fill={ILLUSTRATION_COLORS.gold} />
      <Path d="M7 -47h6q2 6 1 9a8 8 0 1 1 -8 0q-1 -3 1 -9Z" fill={ILLUSTRATION_COLORS.sunset} />
    </>
  );
}

export function Seaweed(): ReactNode {
  return (
    <>
      <Path d="M-4 0Q-14 -16 -5 -30T-6 -62Q10 -44 2 -28T4 0Z" fill={ILLUSTRATION_COLORS.green} />
      <Path
        d="M6 0Q4 -14 13 -22T18 -46Q28 -28 18 -18T13 0ZM-14 0Q-24 -10 -19 -20T-24 -38Q-10 -30 -13 -18T-7 0Z"
        fill={ILLUSTRATION_COLORS.turquoise}
      />
    </>
  );
}

export function Coral(): ReactNode {
  return (
    <>
      <Stroke
        d="M0 0V-28M0 -8Q-14 -10 -14 -24M0 -14Q12 -14 13 -30M-13 -17L-22 -20M10 -19L20 -20M0 -24L-5 -34"
        color={ILLUSTRATION_COLORS.rose}
        width={4.5}
      />
    </>
  );
}
