import type { DeviceLocation } from '../../src/ports/location';
import type { SimulatedDevice } from '../simulated-device';

export function createFakeLocation(device: SimulatedDevice): DeviceLocation {
  return {
    hasPermission: async () => device.getState().isLocationAllowed,
    requestPermission: async () => device.getState().isLocationAllowed,
    async getPosition() {
      const { position } = device.getState();
      return position ? { ...position, accuracyKm: 0.02 } : undefined;
    },
  };
}
