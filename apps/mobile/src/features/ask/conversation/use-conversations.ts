import { useMemo } from 'react';
import { useDatabase } from '../../../database/database-context';
import { useLiveQuery } from '../../../database/use-live-query';
import { useDependencies } from '../../../ports/dependencies';
import type { Conversation, Message } from './collections';
import {
  createConversationRepository,
  mapFromStoredMessage,
  type ConversationRepository,
} from './conversation-repository';

export function useConversationRepository(): ConversationRepository {
  const database = useDatabase();
  const dependencies = useDependencies();
  return useMemo(
    () => createConversationRepository(database, dependencies),
    [database, dependencies],
  );
}

export function useConversations(): Conversation[] | undefined {
  return useLiveQuery(useConversationRepository().queryConversations());
}

export function useMessages(conversationId: string): Message[] | undefined {
  const documents = useLiveQuery(useConversationRepository().queryMessages(conversationId));
  return useMemo(() => documents?.map(mapFromStoredMessage), [documents]);
}
