export { ScanHistoryScreen as default } from '../../features/scans';
