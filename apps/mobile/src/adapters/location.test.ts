import * as Location from 'expo-location';
import { createDeviceLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const expoLocation = jest.mocked(Location);

function createFix(latitude: number) {
  return { coords: { latitude, longitude: 31, accuracy: 3000 } } as Location.LocationObject;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  expoLocation.getLastKnownPositionAsync.mockResolvedValue(null);
});

afterEach(() => jest.useRealTimers());

describe('permissions', () => {
  it('checks the permission without a prompt', async () => {
    expect(await createDeviceLocation().hasPermission()).toBe(false);
    expect(expoLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('returns the answer to the prompt', async () => {
    expect(await createDeviceLocation().requestPermission()).toBe(true);
  });
});

describe('getPosition', () => {
  it('converts the accuracy of a new fix to kilometres', async () => {
    expoLocation.getCurrentPositionAsync.mockResolvedValue(createFix(30));

    expect(await createDeviceLocation().getPosition()).toEqual({
      latitude: 30,
      longitude: 31,
      accuracyKm: 3,
    });
  });

  it('prefers a recent fix to waiting for a new one', async () => {
    expoLocation.getLastKnownPositionAsync.mockResolvedValue(createFix(29));
    expoLocation.getCurrentPositionAsync.mockResolvedValue(createFix(30));

    expect(await createDeviceLocation().getPosition()).toMatchObject({ latitude: 29 });
  });

  it('resolves with undefined when location services are off', async () => {
    expoLocation.getCurrentPositionAsync.mockRejectedValue(
      new Error('Location services are disabled'),
    );

    expect(await createDeviceLocation().getPosition()).toBeUndefined();
  });

  it('resolves with undefined when no fix arrives within 20 seconds', async () => {
    expoLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

    const pendingPosition = createDeviceLocation().getPosition();
    await jest.advanceTimersByTimeAsync(20_000);

    expect(await pendingPosition).toBeUndefined();
  });
});
