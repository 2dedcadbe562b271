import path from 'node:path';
import {
  hadithSummaryFileSchema,
  type HadithSummaryRecord,
} from '@companion/scripture/hadith-summary-schema';
import { listJsonFiles, readJsonFile } from '../json-file';
import { resolveRepositoryPath } from '../repository-paths';

export const HADITH_SUMMARY_DIRECTORY = resolveRepositoryPath(
  'packages/scripture/content/hadith-summaries',
);

export function readHadithSummaryRecords(): (HadithSummaryRecord & { fileName: string })[] {
  return listJsonFiles(HADITH_SUMMARY_DIRECTORY).flatMap((filePath) =>
    readJsonFile(filePath, hadithSummaryFileSchema).map((record) => ({
      ...record,
      fileName: path.basename(filePath),
    })),
  );
}
