import type { ReactNode } from 'react';
import { Circle, Ellipse, Path, type PathProps } from 'react-native-svg';
import { ILLUSTRATION_COLORS } from './illustration-colors';
import { PlacedGroup, type Placement } from './placement';

const SHADOW_OPACITY = 0.16;

interface StrokeProps extends PathProps {
  d: string;
  color: string;
  width?: number;
}

/** An unfilled path, by default with round ends and joins. */
export function Stroke({ color, width = 2, opacity, ...pathProps }: StrokeProps): ReactNode {
  return (
    <Path
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...pathProps}
    />
  );
}

/** Darkens the part of an object that `d` outlines. */
export function Shade({ d }: { d: string }): ReactNode {
  return <Path d={d} fill={ILLUSTRATION_COLORS.night} fillOpacity={SHADOW_OPACITY} />;
}

/** The shadow on the ground below an object's origin. */
export function Shadow({ radius }: { radius: number }): ReactNode {
  return (
    <Ellipse
      rx={radius}
      ry={2 + radius / 18}
      fill={ILLUSTRATION_COLORS.night}
      fillOpacity={SHADOW_OPACITY}
    />
  );
}

export function Highlight({ d }: { d: string }): ReactNode {
  return <Stroke d={d} color={ILLUSTRATION_COLORS.white} width={3.5} opacity={0.45} />;
}

export function Eye(placement: Placement): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Circle r={3} fill={ILLUSTRATION_COLORS.night} />
      <Circle cx={1} cy={-1} r={1} fill={ILLUSTRATION_COLORS.white} />
    </PlacedGroup>
  );
}
