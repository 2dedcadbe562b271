import { computeExpectedField } from '../../src/features/worship/qibla/magnetic-model';
import type { MotionSample, MotionSensors } from '../../src/ports/motion-sensors';
import type { DeviceState, SimulatedDevice } from '../simulated-device';
import { simulateMotion } from './simulate-motion';

/** Enough for the compass's filters to settle. */
const SAMPLES_PER_CHANGE = 60;
const MAGNET_FIELD_STRENGTH = 200;

/** The simulated phone is upright, which suits both the dial and the camera view. */
function createSample({ magneticHeading, compassCondition, position }: DeviceState): MotionSample {
  const earthFieldStrength = position
    ? computeExpectedField(position, new Date()).strength
    : undefined;
  const fieldStrength =
    compassCondition === 'interference' ? MAGNET_FIELD_STRENGTH : earthFieldStrength;
  return simulateMotion({ magneticHeading, pitch: 90, fieldStrength });
}

/** Emits on subscription and on each change of the simulated compass, instead of on a timer. */
export function createFakeMotionSensors(device: SimulatedDevice): MotionSensors {
  function watchCompass(listener: (state: DeviceState) => void): () => void {
    listener(device.getState());
    return device.subscribe((state, previousState) => {
      const hasTurned = state.magneticHeading !== previousState.magneticHeading;
      if (hasTurned || state.compassCondition !== previousState.compassCondition) listener(state);
    });
  }

  return {
    isAvailable: async () => device.getState().compassCondition !== 'absent',
    subscribeToMotion: (listener) =>
      watchCompass((state) => {
        const sample = createSample(state);
        for (let index = 0; index < SAMPLES_PER_CHANGE; index++) listener(sample);
      }),
    subscribeToSystemHeading: (listener) =>
      watchCompass(({ isLocationAllowed, magneticHeading, compassCondition }) => {
        if (isLocationAllowed)
          listener({ magneticHeading, isAccurate: compassCondition !== 'inaccurate' });
      }),
  };
}
