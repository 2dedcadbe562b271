import {
  hadithSummaryFileSchema,
  type HadithSummaryRecord,
} from '@companion/scripture/hadith-summary-schema';
import { listJsonFiles, readJsonFile } from '../json-file';
import { resolveRepositoryPath } from '../repository-paths';

export const HADITH_SUMMARY_DIRECTORY = resolveRepositoryPath(
  'packages/scripture/content/hadith-summaries',
);

/** A ref repeats when several subjects cite that hadith. */
export function readHadithSummaryRecords(): HadithSummaryRecord[] {
  return listJsonFiles(HADITH_SUMMARY_DIRECTORY).flatMap((filePath) =>
    readJsonFile(filePath, hadithSummaryFileSchema),
  );
}
