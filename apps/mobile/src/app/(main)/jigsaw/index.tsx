export { LandmarksScreen as default } from '../../../features/jigsaw';
