export { StoryScreen as default } from '../../../features/play/stories/reader/story-screen';
