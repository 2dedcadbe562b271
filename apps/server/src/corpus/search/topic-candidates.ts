import { getTopic, matchTopics } from '@companion/knowledge-base/bundled-library';
import type { TopicMatch, TopicQuery } from '@companion/knowledge-base/search/topic-matcher';
import type { Topic } from '@companion/knowledge-base/topic-schema';

export interface TopicCandidate extends Omit<TopicMatch, 'topicId'> {
  topic: Topic;
}

const MAX_TOPIC_COUNT = 3;

/** The best first. A model's `rewrittenQueries` may drop details, so they never match strongly. */
export function findTopicCandidates(
  query: TopicQuery,
  rewrittenQueries: string[],
): TopicCandidate[] {
  const rewrittenMatches = rewrittenQueries
    .flatMap((question) => matchTopics({ question, language: 'en' }))
    .map((match) => ({ ...match, isStrongMatch: false }));
  return [...matchTopics(query), ...rewrittenMatches]
    .sort(
      (left, right) =>
        Number(right.isStrongMatch) - Number(left.isStrongMatch) || right.score - left.score,
    )
    .filter(
      (match, index, matches) =>
        matches.findIndex(({ topicId }) => topicId === match.topicId) === index,
    )
    .slice(0, MAX_TOPIC_COUNT)
    .flatMap(({ topicId, ...match }) => {
      const topic = getTopic(topicId, 'en');
      return topic ? { ...match, topic } : [];
    });
}
