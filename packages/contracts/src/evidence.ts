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

const hadithTranslationSchema = z.object({
  language: languageSchema,
  text: z.string(),
  /** The credit that must accompany `text` and `explanation`. */
  publisher: z.string(),
  /** Present only when `text` translates another wording or an excerpt: the Arabic of that one. */
  variantArabicText: z.string().optional(),
  /** The publisher's own explanation. */
  explanation: z.string().optional(),
});
export type HadithTranslation = z.infer<typeof hadithTranslationSchema>;

/** Says why the ruling of an authentic report does not apply as it reads. */
export const hadithNoteSchema = z.object({
  status: z.enum(['abrogated', 'restricted', 'contested']),
  language: languageSchema,
  text: z.string(),
  sourceRefs: z.array(z.string()),
});
export type HadithNote = z.infer<typeof hadithNoteSchema>;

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
  /** When false, `speaker` is only the likelier one and must not be named. */
  isSpeakerCertain: z.boolean().optional(),
  /** A published translation into the answer's language. */
  translation: hadithTranslationSchema.optional(),
  /** Our summary in the answer's language, unless `text` already is that summary. */
  summary: z.object({ language: languageSchema, text: z.string() }).optional(),
  note: hadithNoteSchema.optional(),
  /** Model-written, in the answer's language; present only when nothing else is in that language. */
  explanation: z.string().optional(),
});
export type HadithEvidence = z.infer<typeof hadithEvidenceSchema>;
