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
  /** The library topic that holds the schools' positions. */
  schoolTopicId: z.string().optional(),
  /** What a school's fatwa bodies say about food products. It comes from secondary sources. */
  schoolRemarks: z.partialRecord(schoolSchema, localizedTextSchema).optional(),
});
export type Rule = z.infer<typeof ruleSchema>;
