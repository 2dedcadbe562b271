import * as Location from 'expo-location';
import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { simulateMotion, type SimulatedPose } from '../../dev/fakes/simulate-motion';
import { computeAttitude } from '../features/worship/qibla/attitude';
import type { Vector3 } from '../ports/motion-sensors';
import { createMotionSensors } from './motion-sensors';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));
jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(),
  });
  return {
    Accelerometer: createSensor(),
    DeviceMotion: { ...createSensor(), addListener: jest.fn(() => ({ remove: jest.fn() })) },
    Magnetometer: createSensor(),
  };
});

const accelerometer = jest.mocked(Accelerometer);
const magnetometer = jest.mocked(Magnetometer);
const watchHeadingAsync = jest.mocked(Location.watchHeadingAsync);
const removeSubscription = jest.fn();

function emitReading(sensor: typeof accelerometer | typeof magnetometer, vector: Vector3) {
  sensor.addListener.mock.lastCall?.[0]({ ...vector, timestamp: 0 });
}

/** A face-up phone reads z = +1 on Android and z = -1 on iOS. */
function emitNativeReadings(pose: SimulatedPose) {
  const { gravity, magneticField } = simulateMotion(pose);
  const sign = Platform.OS === 'android' ? -1 : 1;
  emitReading(accelerometer, { x: gravity.x * sign, y: gravity.y * sign, z: gravity.z * sign });
  emitReading(magnetometer, magneticField);
}

function setLocationPermission(granted: boolean) {
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValue({ granted } as Location.LocationPermissionResponse);
}

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

beforeEach(() => {
  jest.clearAllMocks();
  setLocationPermission(true);
  accelerometer.addListener.mockReturnValue({ remove: removeSubscription });
  magnetometer.addListener.mockReturnValue({ remove: removeSubscription });
  watchHeadingAsync.mockResolvedValue({ remove: removeSubscription });
});

describe('isAvailable', () => {
  it('is false without a magnetometer', async () => {
    accelerometer.isAvailableAsync.mockResolvedValue(true);
    magnetometer.isAvailableAsync.mockResolvedValue(false);

    expect(await createMotionSensors().isAvailable()).toBe(false);
  });
});

describe('subscribeToMotion', () => {
  it('reports gravity as z = -1 for a phone that lies face up', () => {
    const listener = jest.fn();
    createMotionSensors().subscribeToMotion(listener);

    emitReading(accelerometer, { x: 0, y: 0, z: Platform.OS === 'android' ? 1 : -1 });
    emitReading(magnetometer, { x: 0, y: 20, z: -40 });

    expect(listener.mock.lastCall[0].gravity.z).toBe(-1);
  });

  it.each([
    ['upright', { pitch: 90 }],
    ['tilted past vertical', { pitch: 120 }],
    ['rolled', { pitch: 85, roll: 40 }],
  ])('yields the camera heading of a phone that is %s', (_description, pose) => {
    const listener = jest.fn();
    createMotionSensors().subscribeToMotion(listener);

    emitNativeReadings({ magneticHeading: 119, ...pose });

    expect(computeAttitude(listener.mock.lastCall[0])?.cameraHeading).toBeCloseTo(119);
  });

  it('emits nothing before the first accelerometer reading', () => {
    const listener = jest.fn();
    createMotionSensors().subscribeToMotion(listener);

    emitReading(magnetometer, { x: 0, y: 20, z: -40 });

    expect(listener).not.toHaveBeenCalled();
  });

  it('stops both sensors on unsubscribe', () => {
    const unsubscribe = createMotionSensors().subscribeToMotion(jest.fn());

    unsubscribe();

    expect(removeSubscription).toHaveBeenCalledTimes(2);
  });
});

describe('subscribeToSystemHeading', () => {
  it.each([
    [1, false],
    [2, Platform.OS === 'android'],
    [3, true],
  ])('maps accuracy level %i to isAccurate %s', async (accuracy, isAccurate) => {
    const listener = jest.fn();
    createMotionSensors().subscribeToSystemHeading(listener);
    await flushPromises();

    watchHeadingAsync.mock.lastCall?.[0]({ magHeading: 50, trueHeading: -1, accuracy });

    expect(listener).toHaveBeenCalledWith({ magneticHeading: 50, isAccurate });
  });

  it('does not subscribe without the location permission', async () => {
    setLocationPermission(false);

    createMotionSensors().subscribeToSystemHeading(jest.fn());
    await flushPromises();

    expect(watchHeadingAsync).not.toHaveBeenCalled();
  });

  it('removes a subscription that resolves after unsubscribe', async () => {
    const unsubscribe = createMotionSensors().subscribeToSystemHeading(jest.fn());

    unsubscribe();
    await flushPromises();

    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });

  it('has nothing to remove when the system rejects the subscription', async () => {
    watchHeadingAsync.mockRejectedValue(new Error('Location permission is denied'));
    const unsubscribe = createMotionSensors().subscribeToSystemHeading(jest.fn());

    unsubscribe();
    await flushPromises();

    expect(removeSubscription).not.toHaveBeenCalled();
  });
});

it.each([90, 180, -90])('follows an Android window that is rotated by %d°', (orientation) => {
  const listener = jest.fn();
  createMotionSensors().subscribeToMotion(listener);

  jest.mocked(DeviceMotion.addListener).mock.lastCall?.[0]({ orientation });
  emitReading(accelerometer, { x: 0, y: 0, z: Platform.OS === 'android' ? 1 : -1 });
  emitReading(magnetometer, { x: -20, y: 20, z: -40 });

  const expectedHeading = Platform.OS === 'android' ? (405 + orientation) % 360 : 45;
  expect(computeAttitude(listener.mock.lastCall[0]).topEdgeHeading).toBeCloseTo(expectedHeading);
});
