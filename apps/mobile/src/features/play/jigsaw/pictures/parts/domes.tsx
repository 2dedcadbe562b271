import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { ILLUSTRATION_COLORS, type Footprint } from '../../../../../ui/artwork';
import { createEllipseShape, type Point } from './shape-paths';

/** Cubic Bézier points from base to apex, as fractions of the radius and of the height. */
const PROFILES = {
  round: { radii: [1, 1, 0.55, 0], heights: [0, 0.55, 1, 1] },
  pointed: { radii: [1, 1.08, 0.5, 0], heights: [0, 0.55, 0.86, 1] },
  onion: {
    radii: [0.84, 1.08, 1.08, 0.66, 0.4, 0.1, 0],
    heights: [0, 0.2, 0.54, 0.73, 0.85, 0.88, 1],
  },
  cone: { radii: [1, 0.66, 0.33, 0], heights: [0, 0.33, 0.66, 1] },
};
type DomeProfile = keyof typeof PROFILES;

const RIB_MERIDIANS = [-0.86, -0.6, -0.3, 0.02];

/** The surface between two meridians, where -1 is the left outline and 1 the right. */
function createSegmentPath(
  { x, y, width, height }: Footprint,
  profile: DomeProfile,
  startMeridian: number,
  endMeridian: number,
): string {
  const { radii, heights } = PROFILES[profile];
  const listPoints = (meridian: number): Point[] =>
    radii.map((radius, index) => [
      x + (radius * meridian * width) / 2,
      y - (heights[index] ?? 0) * height,
    ]);
  const [base, ...ascent] = listPoints(startMeridian);
  const descent = listPoints(endMeridian).reverse().slice(1);
  return `M${String(base)}C${[...ascent, ...descent].join(' ')}Z`;
}

function createFinialPath({ x, y, width, height }: Footprint): string {
  const radius = 0.7 + width / 45;
  const apexY = y - height;
  return (
    `M${x - radius * 0.6} ${apexY + 1}L${x} ${apexY - radius * 7}L${x + radius * 0.6} ${apexY + 1}Z` +
    `M${x} ${apexY - radius * 1.4}${createEllipseShape(radius)}` +
    `M${x} ${apexY - radius * 3.4}${createEllipseShape(radius * 0.7)}`
  );
}

export interface DomeStyle {
  profile: DomeProfile;
  color: string;
  shadeColor: string;
  hasRibs?: boolean;
}

/** Domes of one style, lit from the left. */
export function Domes({
  footprints,
  profile,
  color,
  shadeColor,
  hasRibs = false,
}: DomeStyle & { footprints: Footprint[] }): ReactNode {
  const joinSegments = (start: number, end: number): string =>
    footprints.map((footprint) => createSegmentPath(footprint, profile, start, end)).join('');
  const ribs = hasRibs ? RIB_MERIDIANS.map((start) => joinSegments(start, start + 0.04)) : [];
  return (
    <>
      <Path d={footprints.map(createFinialPath).join('')} fill={ILLUSTRATION_COLORS.gold} />
      <Path d={joinSegments(-1, 1)} fill={color} />
      <Path d={joinSegments(0.3, 1) + ribs.join('')} fill={shadeColor} fillOpacity={0.55} />
      <Path d={joinSegments(0.66, 1)} fill={shadeColor} />
    </>
  );
}
