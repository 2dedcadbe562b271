import { readHadithSummaryRecords } from '../../generate/hadith-summary-files';
import type { ContentCheck } from '../content-check';
import { verifyHadithSummary } from '../verify-hadith-summary';

export const check: ContentCheck = (context) => {
  const records = readHadithSummaryRecords();
  return {
    counts: { summaries: records.length, hadith: new Set(records.map(({ ref }) => ref)).size },
    failures: records.flatMap((record) => verifyHadithSummary(context, record)),
  };
};
