// SKELETON (owner: calls). Use createOpenAiClient and toModelError from ./openai-client.
import type { ModelConfig } from '../config';

export type TranscriptionModel = object;

export function createOpenAiTranscriptionModel(_config: ModelConfig): TranscriptionModel {
  return {};
}
