import { chatEventSchema, chatRequestSchema } from '@companion/contracts/chat';
import { errorBodySchema } from '@companion/contracts/errors';
import { identifyClient } from '../../http/client';
import { sendEventStream } from '../../http/event-stream';
import type { Server, ServerContext } from '../../server-context';
import { answerQuestion } from './answer-question';

export { answerQuestion };
export { containsArabicPassage, guardUncitedText } from './prose-guard';

const CHAT_DEADLINE_MS = 120_000;

export function registerChatRoutes(server: Server, context: ServerContext): void {
  server.post(
    '/v1/chat',
    {
      schema: {
        summary: 'Answer a question from the Qur’an, hadith and the four schools',
        body: chatRequestSchema,
        response: {
          200: { content: { 'text/event-stream': { schema: chatEventSchema } } },
          default: errorBodySchema,
        },
      },
    },
    async (request, reply) => {
      await context.rateLimiter.consume('chat', identifyClient(request));
      await sendEventStream(reply, { deadlineMs: CHAT_DEADLINE_MS }, (signal) =>
        answerQuestion(context, request.body, { style: 'written', signal }),
      );
    },
  );
}
