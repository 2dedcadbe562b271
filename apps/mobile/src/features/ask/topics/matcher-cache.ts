import { detectQuestionLanguage } from '@companion/knowledge-base/search/question-language';
import type { TopicIndex } from '@companion/knowledge-base/search/topic-index';
import {
  createTopicMatcher,
  type TopicMatcher,
  type TopicQuery,
} from '@companion/knowledge-base/search/topic-matcher';

/** A matcher is released when the content cache evicts its index. */
const matchers = new WeakMap<TopicIndex, TopicMatcher>();

export function getIndexPath(query: TopicQuery): string {
  return `topics/${detectQuestionLanguage(query)}/index`;
}

export function getMatcher(index: TopicIndex): TopicMatcher {
  const matcher = matchers.get(index) ?? createTopicMatcher(index);
  matchers.set(index, matcher);
  return matcher;
}
