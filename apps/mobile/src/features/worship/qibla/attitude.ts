import { normalizeDegrees } from '@companion/prayer/angles';
import { toDegrees } from '@companion/prayer/geodesy';
import type { MotionSample } from '../../../ports/motion-sensors';
import { computeCrossProduct, normalizeVector } from './vectors';

/** All angles are in degrees, and headings are clockwise from magnetic north. */
export interface Attitude {
  /** Unstable while the phone is upright. */
  topEdgeHeading: number;
  /** Unstable while the phone lies flat. */
  cameraHeading: number;
  /** Of the rear camera above the horizon: -90 when the phone lies face up, 0 when it is upright. */
  cameraElevation: number;
  /** Clockwise around the camera axis, as the user sees it. */
  roll: number;
}

/** Returns undefined when the vectors define no north, as in free fall or with a zero field. */
export function computeAttitude({ gravity, magneticField }: MotionSample): Attitude | undefined {
  const down = normalizeVector(gravity);
  const east = normalizeVector(computeCrossProduct(gravity, magneticField));
  if (!down || !east) return undefined;

  const north = computeCrossProduct(east, down);
  return {
    topEdgeHeading: normalizeDegrees(toDegrees(Math.atan2(east.y, north.y))),
    cameraHeading: normalizeDegrees(toDegrees(Math.atan2(-east.z, -north.z))),
    cameraElevation: toDegrees(Math.asin(down.z)),
    roll: toDegrees(Math.atan2(down.x, -down.y)),
  };
}
