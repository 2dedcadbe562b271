import { imageRequestSchema } from '@companion/contracts/images';
import { sendEventStream } from '../../http/event-stream';
import type { Server } from '../../http/server-type';
import type { ServerContext } from '../../server-context';
import { generateImage } from './generate-image';

export async function registerImageRoutes(server: Server, context: ServerContext): Promise<void> {
  const deadlineMs = context.config.deadlinesMs.image;

  server.post(
    '/images',
    {
      config: { capability: 'image' },
      schema: {
        summary: 'Generate an image',
        description: 'Server-sent events: heartbeats, then one `image`, `refusal` or `error`.',
        body: imageRequestSchema,
      },
    },
    async (request, reply) => {
      await sendEventStream(reply, { deadlineMs }, async function* (signal) {
        const event = await generateImage(context, request.body, signal);
        if (event.event === 'refusal') await request.quota?.refundDailyBudget();
        yield event;
      });
    },
  );
}
