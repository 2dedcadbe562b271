import { toRadians } from '@companion/prayer/geodesy';
import type { Attitude } from './attitude';
import type { CompassState } from './compass-state';

/** Along the long side of a typical main camera. expo-camera does not report the actual value. */
const VERTICAL_FIELD_OF_VIEW = 66;
const FOCAL_LENGTH = 0.5 / Math.tan(toRadians(VERTICAL_FIELD_OF_VIEW / 2));

/** The offsets at which the marker is still inside a portrait preview. */
const MAX_OFFSET = { x: 0.3, y: 0.42 };

/** Within this turn angle, only tilting the phone can have moved the marker out of view. */
const MAX_TILT_ONLY_TURN_ANGLE = 10;

export type ArrowDirection = 'left' | 'right' | 'up' | 'down';

/** The offset from the centre of the preview, rightwards and downwards, in preview heights. */
export interface MarkerOffset {
  x: number;
  y: number;
}

/**
 * Projects the point of the horizon that lies `turnAngle` degrees clockwise from the camera's
 * heading through a pinhole camera. Returns undefined when that point is out of view.
 */
export function projectMarker(
  turnAngle: number,
  attitude: Pick<Attitude, 'cameraElevation' | 'roll'>,
): MarkerOffset | undefined {
  const turn = toRadians(turnAngle);
  const elevation = toRadians(attitude.cameraElevation);
  const roll = toRadians(attitude.roll);

  const depth = Math.cos(turn) * Math.cos(elevation);
  if (depth <= 0) return undefined;

  const levelX = (FOCAL_LENGTH * Math.sin(turn)) / depth;
  const levelY = FOCAL_LENGTH * Math.tan(elevation);
  const x = levelX * Math.cos(roll) + levelY * Math.sin(roll);
  const y = levelY * Math.cos(roll) - levelX * Math.sin(roll);
  return Math.abs(x) <= MAX_OFFSET.x && Math.abs(y) <= MAX_OFFSET.y ? { x, y } : undefined;
}

/** The movement that brings a marker that is out of view back into it. */
export function selectArrowDirection({
  turnAngle,
  guidance,
  attitude,
}: CompassState): ArrowDirection {
  if (guidance !== 'aligned' && Math.abs(turnAngle) > MAX_TILT_ONLY_TURN_ANGLE) return guidance;
  return attitude.cameraElevation < 0 ? 'up' : 'down';
}
