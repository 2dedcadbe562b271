import type { ReactNode } from 'react';
import { Ellipse, Path } from 'react-native-svg';
import { COLORS } from './colors';

interface StrokeProps {
  d: string;
  color: string;
  width: number;
  opacity?: number;
}

/** An unfilled path with round ends and joins. */
export function Stroke({ color, width, ...pathProps }: StrokeProps): ReactNode {
  return (
    <Path
      {...pathProps}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** The shadow on the ground below an object's origin. */
export function Shadow({ radius }: { radius: number }): ReactNode {
  return <Ellipse rx={radius} ry={2 + radius / 18} fill={COLORS.night} opacity={0.16} />;
}
