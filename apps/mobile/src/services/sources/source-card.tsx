import { getHadithSummaryEvidence } from '@companion/scripture/hadith-summaries';
import { parseQuranRef, type VerseRange } from '@companion/scripture/source-ref';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/language-context';
import { ContentPlaceholder, useQuranEvidence } from '../content';
import { HadithEvidenceCard } from './hadith-evidence-card';
import { QuranEvidenceCard } from './quran-evidence-card';

function VerseRangeCard({ range }: { range: VerseRange }): ReactNode {
  const state = useQuranEvidence(range, useLanguage());
  if (state.status !== 'ready') return <ContentPlaceholder state={state} />;
  return <QuranEvidenceCard evidence={state.value} />;
}

/** Shows a ref that bundled content cites, offline: the verses, or our summary of the hadith. */
export function SourceCard({ sourceRef }: { sourceRef: string }): ReactNode {
  const range = parseQuranRef(sourceRef);
  if (range) return <VerseRangeCard range={range} />;

  const evidence = getHadithSummaryEvidence(sourceRef);
  if (!evidence) throw new RangeError(`sourceRef ${sourceRef} has no bundled summary`);
  return <HadithEvidenceCard evidence={evidence} />;
}
