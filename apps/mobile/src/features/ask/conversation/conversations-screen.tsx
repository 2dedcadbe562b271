import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '../../../database/use-live-query';
import { Card, EmptyState, LoadingState, Screen, SearchField, spacing } from '../../../ui';
import type { Conversation } from './collections';
import { ConversationRow } from './conversation-row';
import { createConversationSearch } from './conversation-search';
import { useConversationRepository, useConversations } from './use-conversations';

function ConversationList({ conversations }: { conversations: Conversation[] }): ReactNode {
  const { t } = useTranslation('ask/conversation');
  if (conversations.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('conversations.notFound')}
        message={t('conversations.notFoundHint')}
      />
    );
  }
  return (
    <FlashList
      data={conversations}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Card isPadded={false} style={{ marginBottom: spacing.sm }}>
          <ConversationRow conversation={item} />
        </Card>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

interface SearchResultsProps {
  conversations: Conversation[];
  query: string;
}

/** Reads every message, so it is mounted only once the user types. */
function SearchResults({ conversations, query }: SearchResultsProps): ReactNode {
  const messages = useLiveQuery(useConversationRepository().queryAllMessages());
  const searchConversations = useMemo(
    () => messages && createConversationSearch(conversations, messages),
    [conversations, messages],
  );
  if (!searchConversations) return <LoadingState />;
  return <ConversationList conversations={searchConversations(query)} />;
}

export function ConversationsScreen(): ReactNode {
  const { t } = useTranslation('ask/conversation');
  const conversations = useConversations();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  return (
    <Screen title={t('conversations.title')} layout="fixed">
      <SearchField label={t('conversations.search')} value={text} onChangeText={setText} />
      {!conversations && <LoadingState />}
      {conversations && query === '' && <ConversationList conversations={conversations} />}
      {conversations && query !== '' && (
        <SearchResults conversations={conversations} query={query} />
      )}
    </Screen>
  );
}
