import { readHadithNoteRecords } from '../../generate/hadith-note-file';
import type { ContentCheck } from '../content-check';
import { verifyRefs } from '../verify-refs';
import { verifySearchTerms } from '../verify-search-terms';

export const verifyContent: ContentCheck = (context) => {
  const records = readHadithNoteRecords();
  const items = records.map(({ id, refs, sources }) => ({
    id,
    refs: [...refs, ...sources.map(({ ref }) => ref)],
  }));
  const { counts, failures } = verifyRefs(context, items, { hadithSummary: 'none' });

  for (const { id, refs, subjectTerms, sources } of records) {
    for (const { ref, searchTerms } of sources) {
      failures.push(...verifySearchTerms(context, { id, ref }, searchTerms));
    }
    for (const ref of refs) {
      const absentTermCount = verifySearchTerms(context, { id, ref }, subjectTerms).length;
      if (absentTermCount === subjectTerms.length) {
        failures.push(`${id}: ${ref} contains none of the subjectTerms`);
      }
    }
  }
  return { counts, failures };
};
