import type { Vector3 } from '../../../ports/motion-sensors';

export function computeMagnitude({ x, y, z }: Vector3): number {
  return Math.hypot(x, y, z);
}

/** Returns undefined for a vector that has no direction. */
export function normalizeVector(vector: Vector3): Vector3 | undefined {
  const magnitude = computeMagnitude(vector);
  if (magnitude === 0 || !Number.isFinite(magnitude)) return undefined;
  return { x: vector.x / magnitude, y: vector.y / magnitude, z: vector.z / magnitude };
}

export function computeCrossProduct(left: Vector3, right: Vector3): Vector3 {
  return {
    x: left.y * right.z - left.z * right.y,
    y: left.z * right.x - left.x * right.z,
    z: left.x * right.y - left.y * right.x,
  };
}

/** One step of a low-pass filter: moves `previous` by `factor` of the way to `sample`. */
export function smoothVector(previous: Vector3, sample: Vector3, factor: number): Vector3 {
  return {
    x: previous.x + factor * (sample.x - previous.x),
    y: previous.y + factor * (sample.y - previous.y),
    z: previous.z + factor * (sample.z - previous.z),
  };
}
