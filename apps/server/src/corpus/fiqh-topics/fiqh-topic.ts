import { schoolSchema } from '@companion/contracts/school';
import { hadithRefSchema, quranRefSchema } from '@companion/scripture/source-ref';
import { z } from 'zod';
import { requiredTermsSchema } from '../text-analysis/required-terms';
import { MANUAL_IDS } from './manuals';

const textSchema = z.string().trim().min(1);

const citationSchema = z.strictObject({
  work: z.enum(MANUAL_IDS),
  volume: z.int().positive(),
  page: z.int().positive(),
  endPage: z.int().positive().optional(),
  /** Arabic terms of the ruling, by which content verification locates the page. */
  searchTerms: z.array(textSchema).min(1),
});
export type Citation = z.infer<typeof citationSchema>;

/** 'inferred' applies a principle that the page states to a case that it does not mention. */
const positionSchema = z.discriminatedUnion('basis', [
  z.strictObject({
    text: textSchema,
    basis: z.enum(['stated', 'inferred']),
    citation: citationSchema,
  }),
  z.strictObject({ text: textSchema, basis: z.literal('unsourced') }),
]);

export const fiqhTopicSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
  title: textSchema,
  kind: z.enum(['classical', 'modern']),
  /** English variants of the question, as people type them. */
  questions: z.array(textSchema).min(1),
  requiredTerms: requiredTermsSchema,
  summary: textSchema,
  quranRefs: z.array(quranRefSchema),
  hadithRefs: z.array(hadithRefSchema),
  needsReferral: z.boolean(),
  positions: z.record(schoolSchema, positionSchema),
});
export type FiqhTopic = z.infer<typeof fiqhTopicSchema>;

export function listTopicRefs({ quranRefs, hadithRefs }: FiqhTopic): string[] {
  return [...quranRefs, ...hadithRefs];
}
