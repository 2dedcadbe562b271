import { z } from 'zod';
import type { Claim } from '../../grounding/claim';

const sentenceSchema = z.object({ sourceIds: z.array(z.string()), text: z.string() });
export type DraftSentence = z.infer<typeof sentenceSchema>;

/** Not a discriminated union, whose JSON schema (`oneOf`) providers reject. */
const blockSchema = z.union([
  z.object({ type: z.enum(['paragraph', 'step']), sentences: z.array(sentenceSchema) }),
  z.object({ type: z.enum(['recitation']), id: z.string() }),
]);
export type DraftBlock = z.infer<typeof blockSchema>;

/** The keys that a model writes first. An unfinished draft that has them all can be streamed. */
export const draftOpeningSchema = z.object({
  refusal: z.string().nullable(),
  kind: z.enum(['fiqh', 'belief_or_history', 'conversation']),
  needsSupport: z.boolean(),
  needsReferral: z.boolean(),
  topicIds: z.array(z.string()),
  blocks: z.array(blockSchema),
});
export type DraftOpening = z.infer<typeof draftOpeningSchema>;

/** The model's untrusted output. */
export const answerDraftSchema = draftOpeningSchema.extend({
  quranIds: z.array(z.string()),
  hadith: z.array(z.object({ id: z.string(), explanation: z.string() })),
  schools: z.object({
    hanafi: z.string(),
    maliki: z.string(),
    shafii: z.string(),
    hanbali: z.string(),
  }),
});
export type AnswerDraft = z.infer<typeof answerDraftSchema>;

/** A sentence or a recitation of the summary. */
export interface SummaryClaim extends Claim {
  /** The type of the block that this claim opens; undefined when it continues one. */
  openedBlockType?: DraftBlock['type'];
}
