export { DownloadsScreen as default } from '../../../features/worship/recitation/downloads/downloads-screen';
