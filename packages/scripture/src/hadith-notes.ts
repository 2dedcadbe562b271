import type { HadithNote } from '@companion/contracts/evidence';
import type { Language } from '@companion/contracts/language';
import loadNotes from '../generated/hadith-notes/load-notes.cjs';
import type { HadithNoteRecord } from './hadith-note-schema';

export function getHadithNote(ref: string, language: Language): HadithNote | undefined {
  // `npm run generate` validated the records.
  const record = (loadNotes() as HadithNoteRecord[]).find(({ refs }) => refs.includes(ref));
  if (!record) return undefined;

  const { status, text, sources } = record;
  return {
    status,
    language,
    text: text[language],
    sourceRefs: sources.map((source) => source.ref),
  };
}
