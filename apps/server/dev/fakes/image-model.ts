// SKELETON (owner: wallet). Must stay callable without arguments.
import type { ImageModel } from '../../src/models/image-model';

export function createFakeImageModel(): ImageModel {
  return {};
}
