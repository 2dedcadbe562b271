/** Window axes: x points to the right edge, y to the top edge and z out of the screen. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export interface MotionSample {
  /** In g, pointing at the ground: z is -1 when the phone lies face up. */
  gravity: Vector3;
  /** In microtesla. */
  magneticField: Vector3;
}

export interface SystemHeading {
  /** Degrees clockwise from magnetic north to the top edge. Valid only while the phone lies flat. */
  magneticHeading: number;
  isAccurate: boolean;
}

/** Each subscribe method returns its unsubscribe function. */
export interface MotionSensors {
  /** False when the device lacks a magnetometer or an accelerometer. */
  isAvailable(): Promise<boolean>;
  /** Emits about 30 samples a second and needs no permission. */
  subscribeToMotion(listener: (sample: MotionSample) => void): () => void;
  /** Emits only while location permission is granted. */
  subscribeToSystemHeading(listener: (heading: SystemHeading) => void): () => void;
}
