export { ScanHubScreen as default } from '../../../features/scans/scan-hub-screen';
