import { splitWords } from '@companion/text/split-words';
import type { Conversation, Message } from './collections';

type ConversationSearch = (query: string) => Conversation[];

function joinWords(text: string): string {
  return ` ${splitWords(text).join(' ')}`;
}

/** A conversation matches when each word of the query starts a word of its title or of its `messages`. */
export function createConversationSearch(
  conversations: Conversation[],
  messages: Pick<Message, 'conversationId' | 'text'>[],
): ConversationSearch {
  const textsById = new Map(conversations.map(({ id, title }) => [id, joinWords(title)]));
  for (const { conversationId, text } of messages) {
    textsById.set(conversationId, (textsById.get(conversationId) ?? '') + joinWords(text));
  }
  return (query) => {
    const words = splitWords(query);
    return conversations.filter(({ id }) =>
      words.every((word) => textsById.get(id)?.includes(` ${word}`)),
    );
  };
}
