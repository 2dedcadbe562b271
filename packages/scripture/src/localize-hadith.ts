import type { HadithEvidence } from '@companion/contracts/evidence';
import type { Language } from '@companion/contracts/language';
import { getHadithNote } from './hadith-notes';
import { getHadithSummary } from './hadith-summaries';

/** Adds our summary and note in `language`. Where we have none, `evidence` keeps its own. */
export function localizeHadith(evidence: HadithEvidence, language: Language): HadithEvidence {
  const summaryText = getHadithSummary(evidence.ref)?.summary[language];
  const hasSummary = summaryText !== undefined && summaryText !== evidence.text;
  return {
    ...evidence,
    summary: hasSummary ? { language, text: summaryText } : evidence.summary,
    note: getHadithNote(evidence.ref, language) ?? evidence.note,
  };
}
