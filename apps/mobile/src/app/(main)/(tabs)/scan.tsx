export { ScanHubScreen as default } from '../../../features/scan/history/scan-hub-screen';
