// SKELETON
import type { Microphone } from '../../src/ports/microphone';
import type { SimulatedDevice } from '../simulated-device';

export function createFakeMicrophone(device: SimulatedDevice): Microphone {
  return {} as Microphone;
}
