import type { KeepAwake } from '../../src/ports/keep-awake';
import type { SimulatedDevice } from '../simulated-device';

export function createFakeKeepAwake(device: SimulatedDevice): KeepAwake {
  return {
    acquireLock() {
      device.setState(({ wakeLockCount }) => ({ wakeLockCount: wakeLockCount + 1 }));
      return () => device.setState(({ wakeLockCount }) => ({ wakeLockCount: wakeLockCount - 1 }));
    },
  };
}
