import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { ILLUSTRATION_COLORS, PlacedGroup, type Placement } from '../../../../../ui/artwork';
import { placeShapes } from './shape-paths';

const RAY_COUNT = 14;
const RAY_LENGTH = 400;

export function Sunburst({ x, y, opacity }: { x: number; y: number; opacity: number }): ReactNode {
  function formatRayEnd(rayPosition: number): string {
    const angle = (rayPosition * 2 * Math.PI) / RAY_COUNT;
    return `${Math.round(x + RAY_LENGTH * Math.cos(angle))} ${Math.round(y + RAY_LENGTH * Math.sin(angle))}`;
  }
  const rays = Array.from(
    { length: RAY_COUNT },
    (_, index) => `M${x} ${y}L${formatRayEnd(index)}L${formatRayEnd(index + 0.5)}Z`,
  );
  return <Path d={rays.join('')} fill={ILLUSTRATION_COLORS.ivory} fillOpacity={opacity} />;
}

/** A two-tone cumulus, 100 units wide and 34 tall. */
export function CloudBank({
  color,
  shadeColor,
  ...placement
}: Placement & { color: string; shadeColor: string }): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Path
        d="M-50 0a9 9 0 0 1 13-7a12 12 0 0 1 17-11a17 17 0 0 1 33-3a11 11 0 0 1 17 10a9 9 0 0 1 12 6q6 0 8 5Z"
        fill={color}
      />
      <Path d="M-38 0q6-6 14-3q8-10 19-4q12-12 23-1q10-3 15 3q11-1 17 5Z" fill={shadeColor} />
    </PlacedGroup>
  );
}

/** Small four-pointed stars at each point of an SVG point list. */
export function StarField({ points }: { points: string }): ReactNode {
  return (
    <Path
      d={placeShapes('q0 3 3 3q-3 0-3 3q0-3-3-3q3 0 3-3z', points)}
      fill={ILLUSTRATION_COLORS.ivory}
    />
  );
}
