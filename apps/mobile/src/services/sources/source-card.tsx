import { getHadithSummary } from '@companion/scripture/hadith-summaries';
import { getQuranEvidence } from '@companion/scripture/quran-text';
import { parseQuranRef } from '@companion/scripture/source-ref';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/language-context';
import { HadithEvidenceCard } from './hadith-evidence-card';
import { QuranEvidenceCard } from './quran-evidence-card';

/** Shows a ref that bundled content cites, offline: the verses, or our summary of the hadith. */
export function SourceCard({ sourceRef }: { sourceRef: string }): ReactNode {
  const language = useLanguage();
  if (parseQuranRef(sourceRef))
    return <QuranEvidenceCard evidence={getQuranEvidence(sourceRef, language)} />;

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
