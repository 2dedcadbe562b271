// SKELETON
import type { CallService } from '../../src/ports/call-service';
import type { SimulatedDevice } from '../simulated-device';

export function createFakeCallService(device: SimulatedDevice): CallService {
  return {} as CallService;
}
