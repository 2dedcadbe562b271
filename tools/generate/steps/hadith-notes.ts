import { resolveRepositoryPath } from '../../repository-paths';
import type { GenerateStep } from '../generate-step';
import { HADITH_NOTE_PATH, readHadithNoteRecords } from '../hadith-note-file';
import { createLazyJsonFiles } from '../lazy-json';

export const step: GenerateStep = {
  modulePath: import.meta.filename,
  outputDirectory: resolveRepositoryPath('packages/scripture/generated/hadith-notes'),
  inputPaths: [HADITH_NOTE_PATH],
  createFiles: () => createLazyJsonFiles('notes', readHadithNoteRecords()),
};
