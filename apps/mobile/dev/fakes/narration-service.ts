// SKELETON
import type { NarrationService } from '../../src/ports/narration-service';
import type { SimulatedDevice } from '../simulated-device';

export function createFakeNarrationService(device: SimulatedDevice): NarrationService {
  return {} as NarrationService;
}
