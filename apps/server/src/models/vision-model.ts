// SKELETON (owner: scan). Use createOpenAiClient and toModelError from ./openai-client.
import type { ModelConfig } from '../config';

export type VisionModel = object;

export function createOpenAiVisionModel(_config: ModelConfig): VisionModel {
  return {};
}
