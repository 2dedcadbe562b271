import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, Section, Text } from '../../../ui';
import { useSubjectMatcher } from './feature-cards/subject-matcher';
import { TopicGroup, useMatchingTopics } from '../topics';
import { ConversationRow } from './conversation-row';
import { createConversationSearch } from './conversation-search';
import { FeatureCardView } from './feature-cards/feature-card-view';
import { findFeatureCard } from './feature-cards/find-feature-card';
import { useConversations } from './use-conversations';

const MAX_TOPIC_COUNT = 5;
const MAX_CONVERSATION_COUNT = 3;

/** What the phone already has for a question that the user is typing. */
export function DraftMatches({ text }: { text: string }): ReactNode {
  const { t } = useTranslation('ask/conversation');
  const matchSubject = useSubjectMatcher();
  const card = useMemo(() => findFeatureCard({ text }, matchSubject), [text, matchSubject]);
  const topics = useMatchingTopics(text, { isPartial: true }).value;
  const conversations = useConversations();
  const searchTitles = useMemo(
    () => createConversationSearch(conversations ?? [], []),
    [conversations],
  );
  const matchingConversations = searchTitles(text).slice(0, MAX_CONVERSATION_COUNT);
  return (
    <>
      {card && <FeatureCardView card={card} />}
      {topics?.length === 0 && !card && <Text color="textMuted">{t('composer.noMatches')}</Text>}
      {topics && topics.length > 0 && (
        <Section title={t('composer.matches')}>
          <TopicGroup topics={topics.slice(0, MAX_TOPIC_COUNT)} />
        </Section>
      )}
      {matchingConversations.length > 0 && (
        <Section title={t('conversations.title')}>
          <ListGroup>
            {matchingConversations.map((conversation) => (
              <ConversationRow key={conversation.id} conversation={conversation} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
