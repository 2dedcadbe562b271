import type { HadithEvidence, HadithGrade } from '@companion/contracts/evidence';
import type { LocalizedText } from '@companion/contracts/language';
import loadSummaries from '../generated/hadith-summaries/load-summaries.cjs';
import { gradeHadith, type HadithGrading } from './hadith-grading';
import { parseHadithRef } from './source-ref';

/** English always; the other languages when the app shows the hadith offline. */
type SummaryText = Partial<LocalizedText> & { en: string };

/** One model-written sentence about a hadith. It must never be shown as a quotation. */
export interface HadithSummary extends HadithGrading {
  ref: string;
  summary: SummaryText;
}

/** `npm run generate` validated the records. */
function getRecordsByRef(): Record<string, { grades: HadithGrade[]; summary: SummaryText }> {
  return loadSummaries() as ReturnType<typeof getRecordsByRef>;
}

/** Returns undefined when `ref` has no summary or fails the admission rule. */
export function getHadithSummary(ref: string): HadithSummary | undefined {
  const collection = parseHadithRef(ref)?.collection;
  const record = getRecordsByRef()[ref];
  if (!collection || !record) return undefined;

  const grading = gradeHadith(collection, record.grades);
  return grading && { ref, summary: record.summary, ...grading };
}

/** The English summary in the shape of the API's hadith evidence. */
export function getHadithSummaryEvidence(ref: string): HadithEvidence | undefined {
  const hadithSummary = getHadithSummary(ref);
  if (!hadithSummary) return undefined;

  const { summary, ...attribution } = hadithSummary;
  return { ...attribution, arabicText: '', text: summary.en, isSummary: true };
}

export function listSummarizedRefs(): string[] {
  return Object.keys(getRecordsByRef());
}
