import { hadithGradeSchema } from '@companion/contracts/evidence';
import { localizedTextSchema } from '@companion/contracts/language';
import { z } from 'zod';

/** The format of each file in content/hadith-summaries. */
export const hadithSummaryFileSchema = z.array(
  z.strictObject({
    ref: z.string(),
    grades: z.array(hadithGradeSchema),
    /** Words of the hadith's English text, by which content verification confirms `ref`. */
    searchTerms: z.array(z.string().trim().min(1)).min(1),
    summary: z.union([localizedTextSchema, z.strictObject({ en: z.string().min(1) })]),
    /** Identifies the English summary that was translated. */
    sourceHash: z.string().optional(),
  }),
);
export type HadithSummaryRecord = z.infer<typeof hadithSummaryFileSchema>[number];
