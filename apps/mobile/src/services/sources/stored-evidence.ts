import { languageSchema } from '@companion/contracts/language';
import { z } from 'zod';

// Stored in the `messages` and `scans` collections and versioned with them, apart from the API.

export const storedQuranEvidenceSchema = z.object({
  ref: z.string(),
  arabicText: z.string(),
  text: z.string(),
  language: languageSchema,
  translator: z.string(),
});

export const storedHadithEvidenceSchema = z.object({
  ref: z.string(),
  arabicText: z.string(),
  text: z.string(),
  isSummary: z.boolean(),
  grade: z.enum(['sahih', 'hasan']),
  grades: z.array(z.object({ grader: z.string(), grade: z.string() })),
  isDisputed: z.boolean(),
  speaker: z.enum(['prophet', 'companion', 'successor', 'companionOrSuccessor']),
  isSpeakerCertain: z.boolean().optional(),
  translation: z
    .object({
      language: languageSchema,
      text: z.string(),
      publisher: z.string(),
      variantArabicText: z.string().optional(),
      explanation: z.string().optional(),
    })
    .optional(),
  summary: z.object({ language: languageSchema, text: z.string() }).optional(),
  note: z
    .object({
      status: z.enum(['abrogated', 'restricted', 'contested']),
      language: languageSchema,
      text: z.string(),
      sourceRefs: z.array(z.string()),
    })
    .optional(),
  explanation: z.string().optional(),
});
