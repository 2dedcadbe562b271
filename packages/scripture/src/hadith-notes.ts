import { hadithNoteSchema, type HadithNote } from '@companion/contracts/evidence';
import { localizedTextSchema, type Language } from '@companion/contracts/language';
import { z } from 'zod';
import noteFile from '../content/hadith-notes.json';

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

/** Model-written. */
export const HADITH_NOTES = z.array(noteRecordSchema).parse(noteFile);

export function getHadithNote(ref: string, language: Language): HadithNote | undefined {
  const record = HADITH_NOTES.find(({ refs }) => refs.includes(ref));
  if (!record) return undefined;

  const { status, text, sources } = record;
  return {
    status,
    language,
    text: text[language],
    sourceRefs: sources.map((source) => source.ref),
  };
}
