export { PlayScreen as default } from '../../../features/play/hub/play-screen';
