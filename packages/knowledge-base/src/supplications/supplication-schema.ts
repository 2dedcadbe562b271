import { localizedTextSchema } from '@companion/contracts/language';
import { z } from 'zod';
import { citationSchema } from '../citation';

const textSchema = z.string().trim().min(1);

/** Words of any language that people search by and that the title lacks. */
const keywordsSchema = z.array(textSchema);

const commonFields = {
  id: textSchema,
  title: localizedTextSchema,
  keywords: keywordsSchema,
  transliteration: textSchema,
};

const quotedFields = {
  ...commonFields,
  /** Each occurs verbatim in the source. There are several where a narrator's aside is left out. */
  arabicPassages: z.array(textSchema).min(1),
  translation: localizedTextSchema,
};

export const supplicationSchema = z.discriminatedUnion('kind', [
  z.strictObject({ ...quotedFields, kind: z.literal('hadith'), ref: textSchema }),
  /** A school's wording that the hadith collections lack. */
  z.strictObject({ ...quotedFields, kind: z.literal('manual'), citation: citationSchema }),
  /** Whole verses, which are shown with the published translation. */
  z.strictObject({ ...commonFields, kind: z.literal('verses'), ref: textSchema }),
  /** The verses without the narration that introduces the supplication. */
  z.strictObject({
    ...commonFields,
    kind: z.literal('verseExcerpt'),
    ref: textSchema,
    firstWordIndex: z.int().positive(),
    translation: localizedTextSchema,
  }),
]);
export type Supplication = z.infer<typeof supplicationSchema>;

/** The occasions whose supplications are all recited, in order. */
const DAILY_SET_IDS = ['morning', 'evening', 'after-prayer', 'sleep'] as const;
export type DailySetId = (typeof DAILY_SET_IDS)[number];

const occasionIdSchema = z.enum([
  ...DAILY_SET_IDS,
  'waking',
  'home',
  'mosque',
  'prayer',
  'food',
  'fasting',
  'travel',
  'illness',
  'distress',
  'guidance',
  'forgiveness',
  'family',
  'company',
  'weather',
  'death',
  'pilgrimage',
  'any-time',
]);
export type OccasionId = z.infer<typeof occasionIdSchema>;

export function isDailySetId(occasionId: string): occasionId is DailySetId {
  return DAILY_SET_IDS.some((setId) => setId === occasionId);
}

export const occasionSchema = z.strictObject({
  id: occasionIdSchema,
  title: localizedTextSchema,
  keywords: keywordsSchema,
  items: z.array(
    z.strictObject({
      supplicationId: textSchema,
      count: z.int().positive().default(1),
      /** The hadith that gives the occasion and the count, unless the words' own source does. */
      ref: textSchema.optional(),
      note: localizedTextSchema.optional(),
    }),
  ),
});
