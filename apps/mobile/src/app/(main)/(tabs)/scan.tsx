export { ScanHubScreen as default } from '../../../features/scans';
