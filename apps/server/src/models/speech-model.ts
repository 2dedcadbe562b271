// SKELETON (owner: calls). Use createOpenAiClient and toModelError from ./openai-client.
import type { ModelConfig } from '../config';

export type SpeechModel = object;

export function createOpenAiSpeechModel(_config: ModelConfig): SpeechModel {
  return {};
}
