export { ContentPlaceholder } from './content-placeholder';
export { mapContent, useContent, useContents, type ContentState } from './use-content';
export {
  getVersesPath,
  listEvidencePaths,
  selectQuranEvidence,
  useArabicVerses,
  useQuranEvidence,
} from './use-quran-text';
