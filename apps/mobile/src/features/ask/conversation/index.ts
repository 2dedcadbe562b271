export { listSourceRefs } from './answer/list-source-refs';
export { SupportCard } from './support-card';
export type { Message } from './collections';
export { useConversationRepository } from './use-conversations';
export { AnswerActions } from './answer-actions';
export { ShareAnswerButton } from './share-answer-button';
export { AnswerView } from './answer/answer-view';
