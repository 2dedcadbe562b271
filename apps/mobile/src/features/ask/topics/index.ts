export { EnglishNotice } from './english-notice';
export { SubjectsSection } from './subjects-section';
export { TopicBookmarkButton } from './topic-bookmark-button';
export { findLibraryAnswer, useLocalizedTopics } from './topic-content';
export { TopicGroup } from './topic-list';
export { useTopics, useTopicsCitingVerse } from './use-catalog';
export { useMatchingTopics } from './use-matching-topics';
