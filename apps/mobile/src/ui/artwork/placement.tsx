import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

/** Where an object's origin goes: by default the centre of a sky object and the base of any other. */
export interface Placement {
  x: number;
  y: number;
  scale?: number;
  isMirrored?: boolean;
}

export function PlacedGroup({
  x,
  y,
  scale = 1,
  isMirrored = false,
  children,
}: Placement & { children: ReactNode }): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) scale(${isMirrored ? -scale : scale} ${scale})`}>
      {children}
    </G>
  );
}
