import * as Location from 'expo-location';
import { firstValueFrom, from, timeout } from 'rxjs';
import type { DeviceLocation } from '../ports/location';

const MAX_FIX_AGE_MS = 5 * 60_000;
const FIX_TIMEOUT_MS = 20_000;

async function getFix(): Promise<Location.LocationObject> {
  const recentFix = await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS });
  if (recentFix) return recentFix;

  const newFix = Location.getCurrentPositionAsync({
    // Lower accuracies use the network instead of GPS, so they fail in airplane mode.
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
  return firstValueFrom(from(newFix).pipe(timeout(FIX_TIMEOUT_MS)));
}

export function createDeviceLocation(): DeviceLocation {
  return {
    async hasPermission() {
      return (await Location.getForegroundPermissionsAsync()).granted;
    },
    async requestPermission() {
      return (await Location.requestForegroundPermissionsAsync()).granted;
    },
    async getPosition() {
      try {
        const { latitude, longitude, accuracy } = (await getFix()).coords;
        return { latitude, longitude, accuracyKm: (accuracy ?? 0) / 1000 };
      } catch {
        // expo-location rejects when location services are off.
        return undefined;
      }
    },
  };
}
