import { normalizeDegrees } from '@companion/prayer/angles';
import { toRadians } from '@companion/prayer/geodesy';
import * as Location from 'expo-location';
import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { MotionSensors, SystemHeading, Vector3 } from '../ports/motion-sensors';

const UPDATE_INTERVAL_MS = 33;
const ROTATION_INTERVAL_MS = 250;

/** Level 2 is "medium" on Android, but on iOS it allows an error of 35°. */
const MIN_ACCURACY_LEVEL = Platform.OS === 'android' ? 2 : 3;

/** iOS reports gravity; Android reports the opposite force, which supports the phone. */
function toGravity({ x, y, z }: Vector3): Vector3 {
  return Platform.OS === 'android' ? { x: -x, y: -y, z: -z } : { x, y, z };
}

/** `rotation` is the device's anticlockwise turn from its natural orientation, in degrees. */
function toWindowAxes({ x, y, z }: Vector3, rotation: number): Vector3 {
  const sine = Math.sin(toRadians(rotation));
  const cosine = Math.cos(toRadians(rotation));
  return { x: x * cosine - y * sine, y: x * sine + y * cosine, z };
}

/** Android 16 ignores the portrait lock on large screens, and its sensors ignore the window. */
function watchWindowRotation(listener: (rotation: number) => void): { remove(): void } | undefined {
  if (Platform.OS !== 'android') return undefined;
  DeviceMotion.setUpdateInterval(ROTATION_INTERVAL_MS);
  return DeviceMotion.addListener(({ orientation }) => listener(orientation));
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
  let windowRotation = 0;
  return {
    async isAvailable() {
      return (await Magnetometer.isAvailableAsync()) && (await Accelerometer.isAvailableAsync());
    },

    subscribeToMotion(listener) {
      let gravity: Vector3 | undefined;
      Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      const rotationSubscription = watchWindowRotation((rotation) => {
        windowRotation = rotation;
      });
      const accelerometerSubscription = Accelerometer.addListener((acceleration) => {
        gravity = toWindowAxes(toGravity(acceleration), windowRotation);
      });
      const magnetometerSubscription = Magnetometer.addListener((field) => {
        if (gravity) listener({ gravity, magneticField: toWindowAxes(field, windowRotation) });
      });
      return () => {
        rotationSubscription?.remove();
        accelerometerSubscription.remove();
        magnetometerSubscription.remove();
      };
    },

    subscribeToSystemHeading(listener) {
      // The compass falls back to the motion samples when there is no system heading.
      const pendingSubscription = watchSystemHeading(({ magneticHeading, isAccurate }) =>
        listener({
          magneticHeading: normalizeDegrees(magneticHeading + windowRotation),
          isAccurate,
        }),
      ).catch(() => undefined);
      return () => {
        void pendingSubscription.then((subscription) => subscription?.remove());
      };
    },
  };
}
