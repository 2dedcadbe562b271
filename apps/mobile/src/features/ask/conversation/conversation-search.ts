import { createWordSearch } from '@companion/text/word-search';
import type { Conversation, Message } from './collections';

type ConversationSearch = (query: string) => Conversation[];

/** A conversation matches when each word of the query starts a word of its title or of its `messages`. */
export function createConversationSearch(
  conversations: Conversation[],
  messages: Pick<Message, 'conversationId' | 'text'>[],
): ConversationSearch {
  const textsById = new Map(conversations.map(({ id, title }) => [id, title]));
  for (const { conversationId, text } of messages) {
    textsById.set(conversationId, `${textsById.get(conversationId) ?? ''} ${text}`);
  }
  return createWordSearch(conversations, ({ id }) => textsById.get(id) ?? '');
}
