export { listSourceRefs } from './answer/list-source-refs';
export { SupportCard } from './support-card';
export type { Message } from './collections';
export { useConversationRepository } from './use-conversations';
