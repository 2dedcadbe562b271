import { z } from 'zod';
import { languageSchema } from './language';

/** Names a bundled page and carries no text, so that the server is no open speech proxy. */
export const narrationRequestSchema = z.strictObject({
  storyId: z.string().regex(/^[a-z-]{1,32}$/),
  pageIndex: z.int().nonnegative(),
  language: languageSchema,
});
export type NarrationRequest = z.infer<typeof narrationRequestSchema>;

const narrationSchema = z.object({
  /** The server's text of the page, which differs from the app's when their versions differ. */
  text: z.string(),
  voiceName: z.string(),
  wavBase64: z.string().min(1),
});
export type Narration = z.infer<typeof narrationSchema>;

/** POST /v1/narration sends the whole file in one event, so a partial download yields no event. */
export const narrationEventSchema = z.object({
  event: z.literal('narration'),
  data: narrationSchema,
});
export type NarrationEvent = z.infer<typeof narrationEventSchema>;
