export { LandmarksScreen as default } from '../../../features/play/jigsaw/landmarks-screen';
