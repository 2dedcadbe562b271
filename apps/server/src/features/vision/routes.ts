import { errorBodySchema } from '@companion/contracts/errors';
import {
  MAX_IMAGE_BYTE_COUNT,
  visionEventSchema,
  visionRequestSchema,
  type VisionRequest,
} from '@companion/contracts/vision';
import { sendEventStream } from '../../http/event-stream';
import type { Server } from '../../http/server-type';
import type { ServerContext } from '../../server-context';
import { registerFlatJsonParser } from './flat-json-parser';
import { createPhotoAdmission } from './photo-admission';
import { runVisionTask } from './run-vision-task';

/** Base64 takes four characters for three bytes; 1,024 bytes are for the other fields. */
const BODY_LIMIT = Math.ceil(MAX_IMAGE_BYTE_COUNT / 3) * 4 + 1024;

/** Empties `body.imageBase64`, which the request would otherwise retain until the model answers. */
function takeImageFile(body: VisionRequest): Buffer {
  const file = Buffer.from(body.imageBase64, 'base64');
  body.imageBase64 = '';
  return file;
}

export async function registerVisionRoutes(server: Server, context: ServerContext): Promise<void> {
  const deadlineMs = context.config.deadlinesMs.vision;
  const admission = createPhotoAdmission(context.mediaMemory);
  registerFlatJsonParser(server);

  server.post(
    '/vision',
    {
      config: { capability: 'vision' },
      bodyLimit: BODY_LIMIT,
      onRequest: async (request, reply) => admission.admitUpload(request, reply),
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
      const { task, language } = request.body;
      const jpeg = await admission.preparePhoto(takeImageFile(request.body), reply);
      await sendEventStream(reply, { deadlineMs }, async function* (signal) {
        const model = context.models.vision;
        yield await runVisionTask(task, {
          ...context,
          model,
          jpeg,
          language,
          signal,
          log: request.log,
        });
      });
    },
  );
}
