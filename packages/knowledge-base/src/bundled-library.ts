import type { Language } from '@companion/contracts/language';
import loaders from '../generated/topics/loaders.cjs';
import { detectQuestionLanguage } from './search/question-language';
import type { TopicIndex } from './search/topic-index';
import {
  createTopicMatcher,
  type TopicMatch,
  type TopicMatcher,
  type TopicQuery,
} from './search/topic-matcher';
import { localizeTopic, type LocalizedTopic, type Topic, type TopicText } from './topic-schema';

// For the server and the tools. The app reads the same data from assets, to keep it out of bytecode.

const matchers: Partial<Record<Language, TopicMatcher>> = {};

export function listTopics(): Topic[] {
  return loaders.topics() as Topic[];
}

/** The current translations by topic ID. */
export function getTranslations(language: Language): Record<string, TopicText> {
  return loaders.translations[language]() as Record<string, TopicText>;
}

export function getTopicIndex(language: Language): TopicIndex {
  return loaders.indexes[language]() as TopicIndex;
}

export function getTopic(topicId: string, language: Language): LocalizedTopic | undefined {
  const topic = listTopics().find(({ id }) => id === topicId);
  return topic && localizeTopic(topic, language, getTranslations(language));
}

/** Builds the matcher on first use. */
export function getTopicMatcher(language: Language): TopicMatcher {
  matchers[language] ??= createTopicMatcher(getTopicIndex(language));
  return matchers[language];
}

export function matchTopics(query: TopicQuery): TopicMatch[] {
  return getTopicMatcher(detectQuestionLanguage(query))(query);
}
