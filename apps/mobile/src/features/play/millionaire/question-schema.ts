import { LANGUAGES, localizedTextSchema, type Language } from '@companion/contracts/language';
import { sourceRefSchema } from '@companion/scripture/source-ref';
import { z } from 'zod';
import { LEVEL_COUNT } from './ladder';

const optionSchema = z.union([z.int(), localizedTextSchema]);
export type QuestionOption = z.infer<typeof optionSchema>;

const surahFactSchema = z.enum([
  'surahCount',
  'verseCount',
  'surahNumber',
  'firstSurah',
  'lastSurah',
  'longestSurah',
  'surahWithoutBasmala',
]);
export type SurahFact = z.infer<typeof surahFactSchema>;

/** How content verification confirms the answer. */
const evidenceSchema = z.union([
  z.strictObject({
    /** Words of the English text of `ref` that establish the answer. */
    searchTerms: z.array(z.string().trim().min(1)).min(1),
    /** The answer is the name of the surah that contains `ref`. */
    isAnswerSurah: z.literal(true).optional(),
  }),
  z.strictObject({ surahFact: surahFactSchema }),
]);

export function formatOption(option: QuestionOption, language: Language): string {
  return typeof option === 'number' ? option.toLocaleString(language) : option[language];
}

function areOptionsDistinct(options: QuestionOption[]): boolean {
  return LANGUAGES.every((language) => {
    const values = options.map((option) =>
      typeof option === 'number' ? option : option[language],
    );
    return new Set(values).size === options.length;
  });
}

export const questionPackSchema = z.array(
  z
    .strictObject({
      id: z.string().regex(/^[a-z0-9-]+$/),
      level: z.int().min(1).max(LEVEL_COUNT),
      ref: sourceRefSchema,
      evidence: evidenceSchema,
      prompt: localizedTextSchema,
      answer: optionSchema,
      distractors: z.array(optionSchema).length(3),
      hint: localizedTextSchema,
      /** A model-written sentence that `ref` supports. It must never be shown as a quotation. */
      explanation: localizedTextSchema,
    })
    .refine(({ answer, distractors }) => areOptionsDistinct([answer, ...distractors]), {
      error: 'answer and distractors must be distinct in every language',
    }),
);
export type Question = z.infer<typeof questionPackSchema>[number];
