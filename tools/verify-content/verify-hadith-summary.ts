import { isDeepStrictEqual } from 'node:util';
import type { HadithSummaryRecord } from '@companion/scripture/hadith-summary-schema';
import type { CheckContext } from './content-check';
import { verifyRefs } from './verify-refs';

/** Returns the failures of one summary. */
export function verifyHadithSummary(
  context: CheckContext,
  { ref, grades, searchTerms }: HadithSummaryRecord,
): string[] {
  const { failures } = verifyRefs(context, [{ id: 'summary', refs: [ref] }], {
    hadithSummary: 'none',
  });
  const hadith = context.hadithByRef.get(ref);
  if (!hadith) return failures;

  if (!isDeepStrictEqual(grades, hadith.grades)) {
    failures.push(`summary: ${ref} must have the grades ${JSON.stringify(hadith.grades)}`);
  }
  const absentTerms = searchTerms.filter(
    (term) => !hadith.text.toLowerCase().includes(term.toLowerCase()),
  );
  return [
    ...failures,
    ...absentTerms.map((term) => `summary: ${ref} does not contain the search term "${term}"`),
  ];
}

/** Two summaries of one hadith could disagree, and only one of them would be shown. */
export function verifyUniqueSummaries(records: { ref: string; fileName: string }[]): string[] {
  return records.flatMap((record) => {
    const firstRecord = records.find(({ ref }) => ref === record.ref) ?? record;
    return firstRecord === record
      ? []
      : `summary: ${record.ref} in ${record.fileName} already has a summary in ${firstRecord.fileName}`;
  });
}
