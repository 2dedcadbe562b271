// SKELETON (owner: wallet). Use createOpenAiClient and toModelError from ./openai-client.
import type { ModelConfig } from '../config';

export type ImageModel = object;

export function createOpenAiImageModel(_config: ModelConfig): ImageModel {
  return {};
}
