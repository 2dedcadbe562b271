import * as Location from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { MotionSensors, SystemHeading, Vector3 } from '../ports/motion-sensors';

const UPDATE_INTERVAL_MS = 33;

/** Level 2 is "medium" on Android, but on iOS it allows an error of 35°. */
const MIN_ACCURACY_LEVEL = Platform.OS === 'android' ? 2 : 3;

/** iOS reports gravity; Android reports the opposite force, which supports the phone. */
function toGravity({ x, y, z }: Vector3): Vector3 {
  return Platform.OS === 'android' ? { x: -x, y: -y, z: -z } : { x, y, z };
}

async function watchSystemHeading(
  listener: (heading: SystemHeading) => void,
): Promise<Location.LocationSubscription | undefined> {
  // Without the permission iOS rejects the subscription, and Android rejects its removal in a
  // promise that expo-location does not return.
  const { granted } = await Location.getForegroundPermissionsAsync();
  if (!granted) return undefined;

  // `trueHeading` is -1 until a position exists, so the caller applies the declination itself.
  return Location.watchHeadingAsync(({ magHeading, accuracy }) => {
    listener({ magneticHeading: magHeading, isAccurate: accuracy >= MIN_ACCURACY_LEVEL });
  });
}

export function createMotionSensors(): MotionSensors {
  return {
    async isAvailable() {
      return (await Magnetometer.isAvailableAsync()) && (await Accelerometer.isAvailableAsync());
    },

    subscribeToMotion(listener) {
      let gravity: Vector3 | undefined;
      Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      const accelerometerSubscription = Accelerometer.addListener((acceleration) => {
        gravity = toGravity(acceleration);
      });
      const magnetometerSubscription = Magnetometer.addListener(({ x, y, z }) => {
        if (gravity) listener({ gravity, magneticField: { x, y, z } });
      });
      return () => {
        accelerometerSubscription.remove();
        magnetometerSubscription.remove();
      };
    },

    subscribeToSystemHeading(listener) {
      // The compass falls back to the motion samples when there is no system heading.
      const pendingSubscription = watchSystemHeading(listener).catch(() => undefined);
      return () => {
        void pendingSubscription.then((subscription) => subscription?.remove());
      };
    },
  };
}
