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
  explanation: z.string().optional(),
});
