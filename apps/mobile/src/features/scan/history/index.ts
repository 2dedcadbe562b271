export type { Scan } from './collections';
export { PhotoPicker } from './photo-picker';
export { PhotoPreview, ScanPhoto } from './photo-preview';
export { LabelArtwork, PageArtwork } from './scan-artwork';
export { ScanMenu } from './scan-menu';
export { storedHalalResultSchema, type StoredHalalResult } from './stored-halal-result';
export { mapFromStoredTranslation, mapToStoredTranslation } from './stored-translation';
export { useScan, useScanRepository } from './use-scans';
export { useVerdictLabel } from './use-verdict-label';
