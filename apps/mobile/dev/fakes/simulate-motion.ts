import { toRadians } from '@companion/prayer/geodesy';
import type { MotionSample, Vector3 } from '../../src/ports/motion-sensors';

/** Angles are in degrees and apply in the order listed. */
export interface SimulatedPose {
  magneticHeading: number;
  /** How far the top edge is raised: 0 is flat and face up, 90 is upright. */
  pitch?: number;
  /** Clockwise around the camera axis, as the user sees it. */
  roll?: number;
  /** In microtesla. The default is typical of Europe and Asia. */
  fieldStrength?: number;
  /** Of the field below the horizon. It is negative in the southern hemisphere. */
  fieldInclination?: number;
}

function rotatePlane(first: number, second: number, degrees: number): [number, number] {
  const [cosine, sine] = [Math.cos(toRadians(degrees)), Math.sin(toRadians(degrees))];
  return [first * cosine - second * sine, first * sine + second * cosine];
}

/** The readings of ideal sensors in a phone that has the given pose. */
export function simulateMotion(pose: SimulatedPose): MotionSample {
  const { magneticHeading, pitch = 0, roll = 0, fieldStrength = 46, fieldInclination = 60 } = pose;

  function toDeviceAxes(north: number, up: number): Vector3 {
    const [right, forward] = rotatePlane(0, north, magneticHeading);
    const [top, z] = rotatePlane(forward, up, -pitch);
    const [x, y] = rotatePlane(right, top, roll);
    return { x, y, z };
  }

  return {
    gravity: toDeviceAxes(0, -1),
    magneticField: toDeviceAxes(...rotatePlane(fieldStrength, 0, -fieldInclination)),
  };
}
