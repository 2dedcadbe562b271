import {
  hadithNoteFileSchema,
  type HadithNoteRecord,
} from '@companion/scripture/hadith-note-schema';
import { readJsonFile } from '../json-file';
import { resolveRepositoryPath } from '../repository-paths';

export const HADITH_NOTE_PATH = resolveRepositoryPath(
  'packages/scripture/content/hadith-notes.json',
);

export function readHadithNoteRecords(): HadithNoteRecord[] {
  return readJsonFile(HADITH_NOTE_PATH, hadithNoteFileSchema);
}
