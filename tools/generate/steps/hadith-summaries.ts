import { resolveRepositoryPath } from '../../repository-paths';
import type { GenerateStep } from '../generate-step';
import { HADITH_SUMMARY_DIRECTORY, readHadithSummaryRecords } from '../hadith-summary-files';

export const step: GenerateStep = {
  modulePath: import.meta.filename,
  outputDirectory: resolveRepositoryPath('packages/scripture/generated/hadith-summaries'),
  inputPaths: [HADITH_SUMMARY_DIRECTORY],
  createFiles() {
    const entries = readHadithSummaryRecords().map(({ ref, grades, summary }) => [
      ref,
      { grades, summary },
    ]);
    return {
      'summaries.json': JSON.stringify(Object.fromEntries(entries)),
      'load-summaries.cjs': "module.exports = () => require('./summaries.json');\n",
      'load-summaries.d.cts':
        'declare function loadSummaries(): unknown;\nexport = loadSummaries;\n',
    };
  },
};
