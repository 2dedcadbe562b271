export { EnglishFallback } from './english-fallback';
export { HadithEvidenceCard } from './hadith-evidence-card';
export { ManualCitation, useCitationLabel } from './manual-citation';
export { QuranEvidenceCard } from './quran-evidence-card';
export { SourceCard } from './source-card';
export { SourceLinks } from './source-links';
export { useGradersText } from './use-graders-text';
export { useHadithFormatter } from './use-hadith-formatter';
export { useSourceLabel } from './use-source-label';
