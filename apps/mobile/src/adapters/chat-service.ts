import { chatEventSchema } from '@companion/contracts/chat';
import { ApiError } from '../ports/api-error';
import type { ChatService } from '../ports/chat-service';
import type { ApiClient } from './http/api-client';

export function createChatService(apiClient: ApiClient): ChatService {
  return {
    async chat(body, { signal, onSources, onSummaryDelta }) {
      const lastEvent = await apiClient.requestEvents(
        { path: '/v1/chat', body, signal },
        chatEventSchema,
        ({ event, data }) => {
          if (event === 'sources') onSources(data);
          if (event === 'summary_delta') onSummaryDelta(data.text);
        },
      );
      if (lastEvent?.event === 'answer') return { kind: 'answer', answer: lastEvent.data };
      if (lastEvent?.event === 'refusal') return { kind: 'refusal', ...lastEvent.data };
      throw new ApiError('server_error', '/v1/chat ended without an answer or refusal event');
    },
  };
}
