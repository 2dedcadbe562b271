import { z } from 'zod';
import { hadithEvidenceSchema, hadithGradeSchema, quranEvidenceSchema } from './evidence';
import { languageSchema } from './language';

export const MAX_QUOTE_LENGTH = 2000;

/** The body of POST /v1/quote-check. */
export const quoteCheckRequestSchema = z.object({
  /** A message as it was forwarded, in Arabic or any app language. */
  text: z.string().min(1).max(MAX_QUOTE_LENGTH),
  /** The language into which the source of an Arabic quotation is translated. */
  language: languageSchema,
});
export type QuoteCheckRequest = z.infer<typeof quoteCheckRequestSchema>;

/** The concatenated runs are the whole text. */
const markedTextSchema = z.array(z.object({ text: z.string(), isDifferent: z.boolean() }));
export type MarkedText = z.infer<typeof markedTextSchema>;

const comparisonSchema = z.object({
  language: z.union([languageSchema, z.literal('ar')]),
  quotation: markedTextSchema,
  /** The part of the source that corresponds to the quotation. */
  source: markedTextSchema,
});
export type Comparison = z.infer<typeof comparisonSchema>;

const quotedSourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('quran'), evidence: quranEvidenceSchema }),
  z.object({ kind: z.literal('hadith'), evidence: hadithEvidenceSchema }),
]);
export type QuotedSource = z.infer<typeof quotedSourceSchema>;

const checkedTextSchema = z.object({
  /** The part of the message to which the result applies. */
  text: z.string(),
  /** The library's topic about this popular saying. */
  topicId: z.string().optional(),
});

const quoteResultSchema = z.discriminatedUnion('status', [
  checkedTextSchema.extend({ status: z.literal('found'), source: quotedSourceSchema }),
  checkedTextSchema.extend({
    status: z.literal('close'),
    source: quotedSourceSchema,
    comparison: comparisonSchema,
  }),
  // A report that fails the admission rule has no `HadithEvidence`, so nothing can cite it.
  checkedTextSchema.extend({
    status: z.enum(['weak', 'ungraded']),
    ref: z.string(),
    grades: z.array(hadithGradeSchema),
    isExact: z.boolean(),
    comparison: comparisonSchema,
    /** An admitted hadith whose wording is close. */
    similarHadith: hadithEvidenceSchema.optional(),
  }),
  checkedTextSchema.extend({ status: z.enum(['not_found', 'too_short']) }),
]);
export type QuoteResult = z.infer<typeof quoteResultSchema>;

/** One result for each quotation of the message, in reading order. */
export const quoteCheckSchema = z.object({ results: z.array(quoteResultSchema).min(1) });
export type QuoteCheck = z.infer<typeof quoteCheckSchema>;
