import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, HeroPanel, ListGroup, Section, Text } from '../../../ui';
import { ConversationRow } from './conversation-row';
import { SuggestedQuestions } from './suggested-questions';
import { useConversations } from './use-conversations';

const RECENT_CONVERSATION_COUNT = 3;

interface ConversationsSectionProps {
  onSendSuggestion: (text: string) => Promise<void>;
}

/** The newest conversations, or suggestions for the first one. */
export function ConversationsSection({ onSendSuggestion }: ConversationsSectionProps): ReactNode {
  const { t } = useTranslation('ask/conversation');
  const conversations = useConversations();
  if (!conversations) return null;
  if (conversations.length === 0) {
    return (
      <Column gap="sm">
        <HeroPanel>
          <Column gap="xs">
            <Text role="heading" variant="heading" color="onHero">
              {t('empty.title')}
            </Text>
            <Text variant="caption" color="onHeroMuted">
              {t('empty.message')}
            </Text>
          </Column>
        </HeroPanel>
        <SuggestedQuestions onSend={onSendSuggestion} />
      </Column>
    );
  }
  return (
    <Section
      title={t('conversations.title')}
      action={
        <Button
          variant="plain"
          label={t('conversations.seeAll')}
          onPress={() => router.push('/conversations')}
        />
      }
    >
      <ListGroup>
        {conversations.slice(0, RECENT_CONVERSATION_COUNT).map((conversation) => (
          <ConversationRow key={conversation.id} conversation={conversation} />
        ))}
      </ListGroup>
    </Section>
  );
}
