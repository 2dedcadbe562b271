import { hadithNoteSchema } from '@companion/contracts/evidence';
import { localizedTextSchema } from '@companion/contracts/language';
import { z } from 'zod';

const searchTermsSchema = z.array(z.string().min(1)).min(1);

const noteRecordSchema = z.strictObject({
  id: z.string(),
  status: hadithNoteSchema.shape.status,
  /** The reports that carry the note. */
  refs: z.array(z.string()).min(1),
  /** Content verification requires one of these in the English text of each of `refs`. */
  subjectTerms: searchTermsSchema,
  /** The hadith on which `text` rests. The English text of each holds all of its `searchTerms`. */
  sources: z.array(z.strictObject({ ref: z.string(), searchTerms: searchTermsSchema })).min(1),
  text: localizedTextSchema,
});

/** The format of content/hadith-notes.json, which is model-written. */
export const hadithNoteFileSchema = z.array(noteRecordSchema);
export type HadithNoteRecord = z.infer<typeof noteRecordSchema>;
