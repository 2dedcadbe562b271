// SKELETON
import type { KeepAwake } from '../../src/ports/keep-awake';
import type { SimulatedDevice } from '../simulated-device';

export function createFakeKeepAwake(device: SimulatedDevice): KeepAwake {
  return {} as KeepAwake;
}
