// SKELETON (owner: server). Must stay callable without arguments.
import type { ChatModel } from '../../src/models/chat-model';

export function createFakeChatModel(): ChatModel {
  return {};
}
