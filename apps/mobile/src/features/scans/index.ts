export type { Scan } from './collections';
export { PhotoPicker } from './photo-picker';
export { PhotoPreview, ScanPhoto } from './photo-preview';
export { PageArtwork } from './scan-artwork';
export { ScanHistoryScreen } from './scan-history-screen';
export { ScanHubScreen } from './scan-hub-screen';
export { ScanMenu } from './scan-menu';
export { useScan, useScanRepository } from './use-scans';
