import { readHadithSummaryRecords } from '../../generate/hadith-summary-files';
import type { ContentCheck } from '../content-check';
import { verifyHadithSummary, verifyUniqueSummaries } from '../verify-hadith-summary';
import { verifySummaryTranslations } from '../verify-translations';

export const verifyContent: ContentCheck = (context) => {
  const records = readHadithSummaryRecords();
  return {
    counts: {
      summaries: records.length,
      translated: records.filter(({ summary }) => Object.keys(summary).length > 1).length,
    },
    failures: [
      ...verifyUniqueSummaries(records),
      ...records.flatMap((record) => verifyHadithSummary(context, record)),
      ...records.flatMap(verifySummaryTranslations),
    ],
  };
};
