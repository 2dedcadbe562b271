export { LibraryScreen as default } from '../../../features/stories';
