export { listSourceRefs } from './answer/list-source-refs';
export { isSupportNeeded } from './is-support-needed';
export { mapFromStoredMessage } from './conversation-repository';
export type { Message } from './collections';
export { useConversationRepository } from './use-conversations';
export { AnswerActions } from './answer-actions';
export { ShareAnswerButton } from './share-answer-button';
export { AnswerView } from './answer/answer-view';
export { SchoolPosition } from './answer/school-position';
