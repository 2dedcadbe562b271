import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { ILLUSTRATION_COLORS } from './illustration-colors';
import { PlacedGroup, type Placement } from './placement';

const FROND_PATH = 'M0 0Q16 -15 34 2Q28 -1 25 1Q21 -3 17 -1Q12 -4 0 0Z';
const FROND_ANGLES = [38, 8, -24, -56];

/** 90 units tall. */
export function Palm(placement: Placement): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Path d="M-4 0Q-3 -34 3 -62H7Q3 -32 4 0Z" fill={ILLUSTRATION_COLORS.brown} />
      {[1, -1].map((side) => (
        <G key={side} transform={`translate(5 -61) scale(${side} 1)`}>
          {FROND_ANGLES.map((angle, index) => (
            <Path
              key={angle}
              d={FROND_PATH}
              transform={`rotate(${angle})`}
              fill={index % 2 === 0 ? ILLUSTRATION_COLORS.deepGreen : ILLUSTRATION_COLORS.green}
            />
          ))}
          <Circle cx={3} cy={4} r={2.6} fill={ILLUSTRATION_COLORS.terracotta} />
        </G>
      ))}
    </PlacedGroup>
  );
}

/** 70 units tall. */
export function Cypress(placement: Placement): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Path d="M-1.5 0V-8H1.5V0Z" fill={ILLUSTRATION_COLORS.brown} />
      <Path d="M0 -70C9 -50 17 -6 0 -6C-17 -6 -9 -50 0 -70Z" fill={ILLUSTRATION_COLORS.green} />
      <Path d="M0 -70C9 -50 17 -6 0 -6Z" fill={ILLUSTRATION_COLORS.deepGreen} />
    </PlacedGroup>
  );
}

/** 60 units tall. */
export function Tree(placement: Placement): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Path d="M-3.5 0L-2 -28H2L3.5 0Z" fill={ILLUSTRATION_COLORS.brown} />
      <Circle cx={12} cy={-31} r={13} fill={ILLUSTRATION_COLORS.deepGreen} />
      <Circle cx={-12} cy={-31} r={13} fill={ILLUSTRATION_COLORS.green} />
      <Circle cy={-43} r={17} fill={ILLUSTRATION_COLORS.green} />
      <Circle cx={-6} cy={-47} r={7} fill={ILLUSTRATION_COLORS.lightGreen} opacity={0.55} />
    </PlacedGroup>
  );
}

/** 18 units tall. */
export function Bush(placement: Placement): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Path d="M0 0A9 10 0 1 1 17 0Z" fill={ILLUSTRATION_COLORS.deepGreen} />
      <Path d="M-18 0A8 8 0 0 1 -11 -11A10.5 10.5 0 1 1 7 0Z" fill={ILLUSTRATION_COLORS.green} />
    </PlacedGroup>
  );
}
