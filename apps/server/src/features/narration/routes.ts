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

/** A page is up to a minute of speech, and a self-hosted model can be slower than real time. */
const DEADLINE_MS = 120_000;

function getPageText({ storyId, pageIndex, language }: NarrationRequest): string {
  const page = loadStoryPages(storyId)[pageIndex];
  if (!page) throw new ApiError('not_found', `storyId ${storyId} has no pageIndex ${pageIndex}`);
  return page.text[language];
}

export async function registerNarrationRoutes(
  server: Server,
  context: ServerContext,
): Promise<void> {
  const { voiceName, voiceLanguages } = context.config;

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
      const { language } = request.body;
      const text = getPageText(request.body);
      if (!voiceLanguages.includes(language)) {
        throw new ApiError(
          'language_unsupported',
          `language must be one of ${voiceLanguages.join(', ')}, received ${language}`,
        );
      }

      await sendEventStream(reply, { deadlineMs: DEADLINE_MS }, async function* (signal) {
        const wav = await context.models.speech.synthesizeSpeech(
          { text: expandHonorifics(text, language), voiceName },
          signal,
        );
        const data = { text, voiceName, wavBase64: wav.toString('base64') };
        yield { event: 'narration', data } satisfies NarrationEvent;
      });
    },
  );
}
