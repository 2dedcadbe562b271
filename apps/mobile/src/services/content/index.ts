export { ContentPlaceholder } from './content-placeholder';
export { mapContent, useContent, useContents, type ContentState } from './use-content';
export { getVersesPath, useArabicVerses, useQuranEvidence } from './use-quran-text';
