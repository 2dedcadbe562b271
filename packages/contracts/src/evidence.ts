import { z } from 'zod';
import { languageSchema } from './language';

export const quranEvidenceSchema = z.object({
  ref: z.string(),
  arabicText: z.string(),
  /** The published translation; empty when the edition has no sound text for this passage. */
  text: z.string(),
  language: languageSchema,
  translator: z.string(),
});
export type QuranEvidence = z.infer<typeof quranEvidenceSchema>;

export const hadithGradeSchema = z.object({ grader: z.string(), grade: z.string() });
export type HadithGrade = z.infer<typeof hadithGradeSchema>;

export const hadithEvidenceSchema = z.object({
  ref: z.string(),
  /** Empty when `isSummary` is true. */
  arabicText: z.string(),
  /** Always English. */
  text: z.string(),
  /** True when `text` is our one-sentence summary, which must not be shown as a quotation. */
  isSummary: z.boolean(),
  grade: z.enum(['sahih', 'hasan']),
  /** Empty for Bukhari and Muslim, whose compilers are the graders. */
  grades: z.array(hadithGradeSchema),
  isDisputed: z.boolean(),
  speaker: z.enum(['prophet', 'companion', 'successor', 'companionOrSuccessor']),
  /** Model-written, in the answer's language; present only when that is not English. */
  explanation: z.string().optional(),
});
export type HadithEvidence = z.infer<typeof hadithEvidenceSchema>;
