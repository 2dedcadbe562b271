export { LibraryScreen } from './library/library-screen';
export { StoryScreen } from './reader/story-screen';
