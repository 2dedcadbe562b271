import { localizedTextSchema } from '@companion/contracts/language';
import { schoolSchema } from '@companion/contracts/school';
import { z } from 'zod';

const HALAL_STATUSES = ['halal', 'doubtful', 'haram'] as const;
export const statusSchema = z.enum(HALAL_STATUSES);
export type HalalStatus = z.infer<typeof statusSchema>;

/** 0 for halal, 1 for doubtful, 2 for haram. */
export function getSeverity(status: HalalStatus): number {
  return HALAL_STATUSES.indexOf(status);
}

export const ruleSchema = z.strictObject({
  status: statusSchema,
  reason: localizedTextSchema,
  evidenceRefs: z.array(z.string()).min(1),
  /** Key in manufacturer-questions.json. */
  questionId: z.string().optional(),
  /** Key in school-notes.json. */
  schoolTopicId: z.string().optional(),
});
export type Rule = z.infer<typeof ruleSchema>;

const citationSchema = z.strictObject({
  work: z.string(),
  volume: z.number().int(),
  page: z.number().int(),
  endPage: z.number().int().optional(),
  searchTerms: z.array(z.string()).min(2),
});

const positionSchema = z.discriminatedUnion('basis', [
  z.strictObject({
    basis: z.enum(['stated', 'inferred']),
    text: localizedTextSchema,
    citation: citationSchema,
    /** A later or minority view from secondary sources, which `citation` does not cover. */
    remark: localizedTextSchema.optional(),
  }),
  z.strictObject({ basis: z.literal('unsourced'), text: localizedTextSchema }),
]);
export type SchoolPosition = z.infer<typeof positionSchema>;

export const schoolTopicSchema = z.strictObject({
  title: localizedTextSchema,
  positions: z.record(schoolSchema, positionSchema),
});
export type SchoolTopic = z.infer<typeof schoolTopicSchema>;
