// SKELETON (owner: scan). Must stay callable without arguments.
import type { VisionModel } from '../../src/models/vision-model';

export function createFakeVisionModel(): VisionModel {
  return {};
}
