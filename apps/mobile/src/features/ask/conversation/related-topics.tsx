import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../ui';
import { TopicGroup, useMatchingTopics } from '../topics';
import type { Turn } from './turns';

const MAX_TOPIC_COUNT = 3;

/** The topics closest to a question, without those that its answer already shows. */
export function RelatedTopics({ turn }: { turn: Turn }): ReactNode {
  const { t } = useTranslation('ask/conversation');
  const { question, replies, previousQuestions } = turn;
  const answer = replies.at(-1)?.sections;
  // The subject of a photo question is in the photo, not in its words.
  const isHidden = !question || question.photo || answer?.isPlainReply || answer?.needsSupport;
  const matches =
    useMatchingTopics(isHidden ? '' : question.text, { previousQuestions }).value ?? [];
  const shownTopics = [...(answer?.topics ?? []), ...(answer?.searchResults?.topics ?? [])];
  const topics = matches.filter((match) => !shownTopics.some(({ id }) => id === match.id));
  if (topics.length === 0) return null;
  return (
    <Section title={t('relatedTopics')}>
      <TopicGroup topics={topics.slice(0, MAX_TOPIC_COUNT)} />
    </Section>
  );
}
