export { LibraryScreen as default } from '../../../features/play/stories/library/library-screen';
