import type { ReactNode } from 'react';
import { Path, type PathProps } from 'react-native-svg';

interface StrokeProps extends PathProps {
  color: string;
  width?: number;
}

/** An unfilled path. */
export function Stroke({ color, width = 1, ...pathProps }: StrokeProps): ReactNode {
  return <Path fill="none" stroke={color} strokeWidth={width} {...pathProps} />;
}
