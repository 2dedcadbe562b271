import type { Answer, ChatRequest, Sources } from '@companion/contracts/chat';

export type ChatReply =
  { kind: 'answer'; answer: Answer } | { kind: 'refusal'; text: string; needsSupport?: boolean };

export interface ChatOptions {
  signal: AbortSignal;
  onSources: (sources: Sources) => void;
  onSummaryDelta: (text: string) => void;
}

export interface ChatService {
  /** Rejects with an ApiError when the request fails. */
  chat(request: ChatRequest, options: ChatOptions): Promise<ChatReply>;
}
