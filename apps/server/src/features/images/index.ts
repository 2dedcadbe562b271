import { imageRequestSchema } from '@companion/contracts/images';
import { identifyClient } from '../../http/client';
import { sendEventStream } from '../../http/event-stream';
import type { Server, ServerContext } from '../../server-context';
import { generateImage } from './generate-image';

/** Generation alone can take two minutes. */
const DEADLINE_MS = 180_000;

export function registerImageRoutes(server: Server, context: ServerContext): void {
  server.post(
    '/v1/images',
    {
      schema: {
        summary: 'Generate an image',
        description: 'Server-sent events: heartbeats, then one `image`, `refusal` or `error`.',
        body: imageRequestSchema,
      },
    },
    async (request, reply) => {
      await context.rateLimiter.consume('image', identifyClient(request));
      await sendEventStream(reply, { deadlineMs: DEADLINE_MS }, async function* (signal) {
        yield await generateImage(context.models, request.body, signal);
      });
    },
  );
}
