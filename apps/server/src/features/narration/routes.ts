import { finished } from 'node:stream';
import {
  narrationRequestSchema,
  type NarrationEvent,
  type NarrationRequest,
} from '@companion/contracts/narration';
import { expandHonorifics } from '@companion/stories/expand-honorifics';
import { loadStoryPages } from '@companion/stories/story-pages';
import { ApiError } from '../../http/api-error';
import { sendEventStream } from '../../http/event-stream';
import type { Server } from '../../http/server-type';
import type { ServerContext } from '../../server-context';
import { createClipCache } from './clip-cache';

/** The file, and the base64 event that waits for a slow client. */
const BYTES_PER_CLIP_BYTE = 2.5;

function getPageText({ storyId, pageIndex, language }: NarrationRequest): string {
  const page = loadStoryPages(storyId)[pageIndex];
  if (!page) throw new ApiError('not_found', `storyId ${storyId} has no pageIndex ${pageIndex}`);
  return page.text[language];
}

export async function registerNarrationRoutes(
  server: Server,
  context: ServerContext,
): Promise<void> {
  const deadlineMs = context.config.deadlinesMs.narration;
  const { voiceName, voiceLanguages } = context.config;
  const clipCache = createClipCache(context);

  server.post(
    '/narration',
    {
      config: { capability: 'narration' },
      schema: {
        summary: 'Narrate one page of a bundled story',
        description: 'Server-sent events: heartbeats, then one `narration` or `error`.',
        body: narrationRequestSchema,
      },
    },
    async (request, reply) => {
      const { storyId, pageIndex, language } = request.body;
      const text = getPageText(request.body);
      if (!voiceLanguages.includes(language)) {
        throw new ApiError(
          'language_unsupported',
          `language must be one of ${voiceLanguages.join(', ')}, received ${language}`,
        );
      }

      await sendEventStream(reply, { deadlineMs }, async function* (signal) {
        const { wav, isCached } = await clipCache.loadClip({
          pageKey: `${storyId}/${pageIndex}/${language}`,
          text: expandHonorifics(text, language),
          signal,
        });
        if (isCached) await request.quota?.refundDailyBudget();
        finished(reply.raw, context.mediaMemory.reserveBytes(wav.length * BYTES_PER_CLIP_BYTE));
        const data = { text, voiceName, wavBase64: wav.toString('base64') };
        yield { event: 'narration', data } satisfies NarrationEvent;
      });
    },
  );
}
