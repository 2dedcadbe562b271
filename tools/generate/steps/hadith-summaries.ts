import { resolveRepositoryPath } from '../../repository-paths';
import type { GenerateStep } from '../generate-step';
import { HADITH_SUMMARY_DIRECTORY, readHadithSummaryRecords } from '../hadith-summary-files';
import { createLazyJsonFiles } from '../lazy-json';

export const step: GenerateStep = {
  modulePath: import.meta.filename,
  outputDirectory: resolveRepositoryPath('packages/scripture/generated/hadith-summaries'),
  inputPaths: [HADITH_SUMMARY_DIRECTORY],
  createFiles() {
    const entries = readHadithSummaryRecords().map(({ ref, grades, summary }) => [
      ref,
      { grades, summary },
    ]);
    return createLazyJsonFiles('summaries', Object.fromEntries(entries));
  },
};
