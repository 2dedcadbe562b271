export { LibraryScreen as default } from '../../../features/ask/topics/library-screen';
