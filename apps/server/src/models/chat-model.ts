// SKELETON (owner: server). Use createOpenAiClient and toModelError from ./openai-client.
import type { ModelConfig } from '../config';

export type ChatModel = object;

export function createOpenAiChatModel(_config: ModelConfig): ChatModel {
  return {};
}
