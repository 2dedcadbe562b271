import { useId, type ReactNode } from 'react';
import { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { createStarPath } from '../star-path';
import { ILLUSTRATION_COLORS } from './illustration-colors';
import { PlacedGroup, type Placement } from './placement';

const STAR_PATH = createStarPath(0, 0, 6, 0.45);

interface SkyProps {
  width: number;
  height: number;
  /** From top to bottom; at least two. */
  colors: readonly string[];
}

interface SkyObjectProps extends Placement {
  color?: string;
}

export function Sky({ width, height, colors }: SkyProps): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          {colors.map((color, index) => (
            <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
    </>
  );
}

export function Sun({ color = ILLUSTRATION_COLORS.gold, ...placement }: SkyObjectProps): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Circle r={30} fill={color} opacity={0.16} />
      <Circle r={23} fill={color} opacity={0.28} />
      <Circle r={16} fill={color} />
    </PlacedGroup>
  );
}

export function Crescent({
  color = ILLUSTRATION_COLORS.ivory,
  ...placement
}: SkyObjectProps): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Path d="M2 -16A16 16 0 1 0 15 6A12.8 12.8 0 0 1 2 -16Z" fill={color} />
    </PlacedGroup>
  );
}

export function Star({
  color = ILLUSTRATION_COLORS.ivory,
  ...placement
}: SkyObjectProps): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Path d={STAR_PATH} fill={color} />
    </PlacedGroup>
  );
}

export function Cloud({
  color = ILLUSTRATION_COLORS.white,
  ...placement
}: SkyObjectProps): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Path
        d="M-24 9A7.5 7.5 0 0 1 -20 -5A13 13 0 0 1 4 -9A10 10 0 0 1 20 -3A6.3 6.3 0 1 1 24 9Z"
        fill={color}
      />
    </PlacedGroup>
  );
}

export function Bird({
  color = ILLUSTRATION_COLORS.deepTeal,
  ...placement
}: SkyObjectProps): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Path d="M-10 -3Q-4 -6 0 0Q4 -7 11 -5Q4 -3 0 3Q-4 -3 -10 -3Z" fill={color} />
    </PlacedGroup>
  );
}
