import { getHadithSummary } from '@companion/scripture/hadith-summaries';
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
  const language = useLanguage();
  const range = parseQuranRef(sourceRef);
  if (range) return <VerseRangeCard range={range} />;

  const hadithSummary = getHadithSummary(sourceRef);
  if (!hadithSummary) throw new RangeError(`sourceRef ${sourceRef} has no bundled summary`);
  const { summary, ...attribution } = hadithSummary;
  return (
    <HadithEvidenceCard
      evidence={{
        ...attribution,
        arabicText: '',
        text: summary[language] ?? summary.en,
        isSummary: true,
      }}
      textLanguage={language in summary ? language : 'en'}
    />
  );
}
