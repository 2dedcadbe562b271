export { ScanHistoryScreen as default } from '../../features/scan/history/scan-history-screen';
