export type { Conversation, Message } from './collections';
export { useConversationRepository, useConversations, useMessages } from './use-conversations';
