export { TrackerScreen as default } from '../../features/worship/tracker/tracker-screen';
