export { TopicBookmarksScreen as default } from '../../../features/ask/topics/topic-bookmarks-screen';
