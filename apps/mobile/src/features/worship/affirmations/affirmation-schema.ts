import { localizedTextSchema } from '@companion/contracts/language';
import { sourceRefSchema } from '@companion/scripture/source-ref';
import { z } from 'zod';

export const EMOTIONS = ['patience', 'anger', 'grief', 'gratitude', 'hope', 'strength'] as const;
export type Emotion = (typeof EMOTIONS)[number];

export const affirmationSchema = z.strictObject({
  id: z.string().min(1),
  emotion: z.enum(EMOTIONS),
  ref: sourceRefSchema,
  /** Words of the verse's English translation, by which content verification confirms `ref`. */
  searchTerms: z.array(z.string().min(1)).default([]),
  /** A model-written sentence that `ref` supports. It must never be shown as a quotation. */
  text: localizedTextSchema,
});
export type Affirmation = z.infer<typeof affirmationSchema>;
