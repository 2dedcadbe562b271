import { errorBodySchema } from '@companion/contracts/errors';
import {
  MAX_IMAGE_BYTE_COUNT,
  visionEventSchema,
  visionRequestSchema,
} from '@companion/contracts/vision';
import { sendEventStream } from '../../http/event-stream';
import type { Server } from '../../http/server-type';
import type { ServerContext } from '../../server-context';
import { registerFlatJsonParser } from './flat-json-parser';
import { prepareImage } from './prepare-image';
import { runVisionTask } from './run-vision-task';

const DEADLINE_MS = 120_000;
/** Base64 takes four characters for three bytes; the rest is room for the other fields. */
const BODY_LIMIT = Math.ceil(MAX_IMAGE_BYTE_COUNT / 3) * 4 + 1024;

export async function registerVisionRoutes(server: Server, context: ServerContext): Promise<void> {
  registerFlatJsonParser(server);

  server.post(
    '/vision',
    {
      config: { capability: 'vision' },
      bodyLimit: BODY_LIMIT,
      schema: {
        summary: 'Translate a photo, read its ingredient list or describe it',
        body: visionRequestSchema,
        response: {
          200: { content: { 'text/event-stream': { schema: visionEventSchema } } },
          default: errorBodySchema,
        },
      },
    },
    async (request, reply) => {
      const { task, language, imageBase64 } = request.body;
      const jpeg = await prepareImage(Buffer.from(imageBase64, 'base64'));
      await sendEventStream(reply, { deadlineMs: DEADLINE_MS }, async function* (signal) {
        const { corpus, models } = context;
        yield await runVisionTask(task, { corpus, model: models.vision, jpeg, language, signal });
      });
    },
  );
}
