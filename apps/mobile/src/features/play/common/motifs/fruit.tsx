import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS, Highlight, PlacedGroup, Stroke } from '../../../../ui/artwork';

const LEAF_PATH = 'M0 0Q12 -18 34 -8Q20 10 0 0Z';
const GRAPE_ROW_LENGTHS = [4, 3, 3, 2, 1];

export function Pomegranate(): ReactNode {
  return (
    <>
      <Path
        d="M-16 -26L-22 -43L-12 -38L-7 -46L-2 -38L8 -43L2 -26Z"
        fill={ILLUSTRATION_COLORS.crimson}
      />
      <Circle cx={-7} cy={6} r={37} fill={ILLUSTRATION_COLORS.crimson} />
      <Highlight d="M-35 0Q-33 -15 -20 -21" />
      <Circle
        cx={20}
        cy={21}
        r={23}
        fill={ILLUSTRATION_COLORS.ivory}
        stroke={ILLUSTRATION_COLORS.rose}
        strokeWidth={4}
      />
      {[0, 60, 120, 180, 240, 300].map((angle) => (
        <G key={angle} transform={`translate(20 21) rotate(${angle})`}>
          <Stroke
            d="M0 6V8M-4 13L-4.5 15M4 13L4.5 15"
            color={ILLUSTRATION_COLORS.crimson}
            width={5.5}
          />
        </G>
      ))}
    </>
  );
}

export function Grapes(): ReactNode {
  return (
    <>
      <Stroke d="M0 -24Q0 -40 -10 -46" color={ILLUSTRATION_COLORS.brown} width={4} />
      <Path d={LEAF_PATH} transform="translate(0 -34)" fill={ILLUSTRATION_COLORS.green} />
      {GRAPE_ROW_LENGTHS.flatMap((length, row) =>
        Array.from({ length }, (_, column) => (
          <PlacedGroup
            key={`${row}:${column}`}
            x={(column - (length - 1) / 2) * 17}
            y={row * 14 - 19}
          >
            <Circle
              r={10.5}
              fill={ILLUSTRATION_COLORS.violet}
              stroke={ILLUSTRATION_COLORS.dusk}
              strokeWidth={1.5}
            />
            <Circle
              cx={-3.5}
              cy={-3.5}
              r={2.3}
              fill={ILLUSTRATION_COLORS.white}
              fillOpacity={0.5}
            />
          </PlacedGroup>
        )),
      )}
    </>
  );
}

export function Fig(): ReactNode {
  return (
    <>
      <Stroke d="M-14 -30Q-14 -38 -9 -40" color={ILLUSTRATION_COLORS.green} width={6} />
      <Path
        d="M-19 -32H-9C-6 -14 18 -10 18 14C18 42 -46 42 -46 14C-46 -10 -22 -14 -19 -32Z"
        fill={ILLUSTRATION_COLORS.violet}
      />
      <Highlight d="M-38 12Q-37 0 -28 -7" />
      <Path
        d="M20 -20C24 -4 45 0 45 20C45 47 -5 47 -5 20C-5 0 16 -4 20 -20Z"
        fill={ILLUSTRATION_COLORS.ivory}
        stroke={ILLUSTRATION_COLORS.dusk}
        strokeWidth={3.5}
        strokeLinejoin="round"
      />
      <Path
        d="M20 -4C25 5 38 8 38 21C38 38 2 38 2 21C2 8 15 5 20 -4Z"
        fill={ILLUSTRATION_COLORS.crimson}
      />
      <Stroke
        d="M20 8V12M12 13L14 16M28 13L26 16M8 22H12M32 22H28M13 29L15 27M27 29L25 27M20 20V23"
        color={ILLUSTRATION_COLORS.sand}
      />
    </>
  );
}

export function Olives(): ReactNode {
  return (
    <>
      <Path
        d="M-28 -16Q-28 -38 -6 -42Q-10 -22 -28 -16ZM2 -20Q12 -42 36 -40Q24 -22 2 -20ZM22 -19Q44 -22 50 0Q30 -2 22 -19ZM-34 -13Q-30 8 -46 20Q-50 0 -34 -13Z"
        fill={ILLUSTRATION_COLORS.green}
      />
      <Stroke
        d="M-46 -8Q-12 -26 28 -19M-16 -18L-14 0M10 -20L17 -4"
        color={ILLUSTRATION_COLORS.brown}
        width={3}
      />
      <Ellipse cx={-14} cy={20} rx={16} ry={22} fill={ILLUSTRATION_COLORS.lightGreen} />
      <Ellipse
        cx={17}
        cy={20}
        rx={15}
        ry={21}
        transform="rotate(-14)"
        fill={ILLUSTRATION_COLORS.dusk}
      />
      <Highlight d="M-23 19Q-23 11 -19 7M13 15Q11 8 14 3" />
    </>
  );
}

export function Bananas(): ReactNode {
  return (
    <>
      {[22, 0, -22].map((angle) => (
        <G key={angle} transform={`translate(22 -32) rotate(${angle})`}>
          <Path
            d="M-3 0H4C14 42 -22 66 -56 50L-57 45C-24 46 -2 32 -3 0Z"
            fill={ILLUSTRATION_COLORS.saffron}
            stroke={ILLUSTRATION_COLORS.terracotta}
            strokeWidth={1.2}
          />
          <Stroke d="M1 14C0 40 -22 54 -48 49" color={ILLUSTRATION_COLORS.sunset} width={1.5} />
          <Circle cx={-56} cy={47.5} r={3} fill={ILLUSTRATION_COLORS.brown} />
        </G>
      ))}
      <Stroke d="M22 -31L24 -40" color={ILLUSTRATION_COLORS.brown} width={8} />
    </>
  );
}

export function Watermelon(): ReactNode {
  return (
    <>
      <Path d="M-50 -25A50 50 0 0 0 50 -25Z" fill={ILLUSTRATION_COLORS.green} />
      <Path d="M-44 -25A44 44 0 0 0 44 -25Z" fill={ILLUSTRATION_COLORS.mist} />
      <Path d="M-40 -25A40 40 0 0 0 40 -25Z" fill={ILLUSTRATION_COLORS.crimson} />
      <Stroke
        d="M-26 -16L-29 -14M-17 -4L-19 -1M0 2V6M17 -4L19 -1M26 -16L29 -14M-8 -15L-9 -12M8 -15L9 -12"
        color={ILLUSTRATION_COLORS.night}
        width={3.5}
      />
    </>
  );
}

export function Orange(): ReactNode {
  return (
    <>
      <Circle cy={8} r={37} fill={ILLUSTRATION_COLORS.sunset} />
      <Path
        d="M22 -22A37 37 0 1 1 -26 34C8 44 36 14 22 -22Z"
        fill={ILLUSTRATION_COLORS.terracotta}
        fillOpacity={0.3}
      />
      <Highlight d="M-28 4Q-26 -12 -13 -18" />
      <Stroke d="M14 22h.1M22 12h.1M6 28h.1M12 12h.1" color={ILLUSTRATION_COLORS.terracotta} />
      <Stroke d="M0 -25L-3 -40" color={ILLUSTRATION_COLORS.brown} width={4} />
      <Path d={LEAF_PATH} transform="translate(0 -32)" fill={ILLUSTRATION_COLORS.green} />
    </>
  );
}

export function Honey(): ReactNode {
  return (
    <>
      <Stroke d="M8 -20L30 -44" color={ILLUSTRATION_COLORS.brown} width={5} />
      <Path
        d="M-24 -18H24C44 0 42 36 24 46H-24C-42 36 -44 0 -24 -18Z"
        fill={ILLUSTRATION_COLORS.terracotta}
      />
      <Path
        d="M-25 -18H25Q32 -10 30 -6Q24 -2 22 -7V2C22 10 12 10 12 2V-5Q4 -10 -4 -5Q-10 0 -16 -6V0C-16 8 -26 8 -26 0Q-36 -6 -25 -18Z"
        fill={ILLUSTRATION_COLORS.saffron}
      />
      <Rect x={-29} y={-27} width={58} height={11} rx={5} fill={ILLUSTRATION_COLORS.gold} />
      <Path
        d="M0 8L7 12V20L0 24L-7 20V12ZM-7 20L0 24V32L-7 36L-14 32V24ZM7 20L14 24V32L7 36L0 32V24Z"
        fill={ILLUSTRATION_COLORS.saffron}
        stroke={ILLUSTRATION_COLORS.ivory}
        strokeWidth={1.6}
      />
    </>
  );
}
