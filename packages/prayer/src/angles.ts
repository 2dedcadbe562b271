/** Returns the equivalent angle in [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** The shortest turn from `start` to `end`, in [-180, 180). Positive is clockwise. */
export function computeTurnAngle(start: number, end: number): number {
  return normalizeDegrees(end - start + 180) - 180;
}

/**
 * Moves `previous` by `factor` of the shortest turn to `sample`. The result is not normalized, so
 * an animation between consecutive results never spins the long way round at north.
 */
export function smoothAngle(previous: number, sample: number, factor: number): number {
  return previous + factor * computeTurnAngle(previous, sample);
}
