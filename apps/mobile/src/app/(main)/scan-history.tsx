export { ScanHistoryScreen as default } from '../../features/scans/scan-history-screen';
