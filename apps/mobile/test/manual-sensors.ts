import { act } from '@testing-library/react-native';
import { simulateMotion, type SimulatedPose } from '../dev/fakes/simulate-motion';
import type { MotionSample, MotionSensors } from '../src/ports/motion-sensors';

/** Sensors that emit only when the test calls `emitPose`. */
export function createManualSensors() {
  const listeners = new Set<(sample: MotionSample) => void>();
  const motionSensors: MotionSensors = {
    isAvailable: async () => true,
    subscribeToSystemHeading: () => () => undefined,
    subscribeToMotion(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const emitPose = (pose: SimulatedPose) =>
    act(() => listeners.forEach((listener) => listener(simulateMotion(pose))));
  return { motionSensors, listeners, emitPose };
}
