import { chatEventSchema, chatRequestSchema } from '@companion/contracts/chat';
import { errorBodySchema } from '@companion/contracts/errors';
import { sendEventStream } from '../../http/event-stream';
import type { Server } from '../../http/server-type';
import { createStartQueue } from '../../rate-limits/start-queue';
import type { ServerContext } from '../../server-context';
import { answerQuestion } from './answer-question';

export async function registerChatRoutes(server: Server, context: ServerContext): Promise<void> {
  const deadlineMs = context.config.deadlinesMs.chat;
  const startQueue = createStartQueue();

  server.post(
    '/chat',
    {
      config: { capability: 'chat' },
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
      await sendEventStream(reply, { deadlineMs }, async function* (signal) {
        await startQueue.waitForStart();
        signal.throwIfAborted();
        const options = { signal, log: request.log };
        for await (const event of answerQuestion(context, request.body, options)) {
          const isLibraryAnswer = event.event === 'answer' && event.data.isFromLibrary;
          if (isLibraryAnswer) await request.quota?.refundDailyBudget();
          yield event;
        }
      });
    },
  );
}
