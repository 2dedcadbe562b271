import { z } from 'zod';

/** One sentence of model prose, with the candidates on which it rests. */
const passageSchema = z.object({ sourceIds: z.array(z.string()), text: z.string() });
export type Passage = z.infer<typeof passageSchema>;

const proseSchema = z.array(passageSchema);

/** The model's untrusted output. Models write the keys in this order, so the summary streams early. */
export const answerDraftSchema = z.object({
  refusal: z.string().nullable(),
  kind: z.enum(['fiqh', 'belief_or_history', 'conversation']),
  topicId: z.string().nullable(),
  summary: proseSchema,
  quranIds: z.array(z.string()),
  hadith: z.array(z.object({ id: z.string(), explanation: z.string() })),
  schools: z.object({
    hanafi: proseSchema,
    maliki: proseSchema,
    shafii: proseSchema,
    hanbali: proseSchema,
  }),
  needsReferral: z.boolean(),
});
export type AnswerDraft = z.infer<typeof answerDraftSchema>;

const partialDraftSchema = z.object({
  refusal: z.literal('').nullish(),
  summary: proseSchema,
});

/** The summary passages of an unfinished draft that can no longer change; none after a refusal. */
export function getFinishedPassages(partialDraft: unknown): Passage[] {
  return partialDraftSchema.safeParse(partialDraft).data?.summary ?? [];
}
