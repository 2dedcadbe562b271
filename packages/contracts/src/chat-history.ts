import { MAX_HISTORY_MESSAGE_COUNT, MAX_HISTORY_TEXT_LENGTH, type HistoryMessage } from './chat';

/** Returns the most recent messages, cut to the API's limits. */
export function buildHistory(messages: readonly HistoryMessage[]): HistoryMessage[] {
  return messages
    .slice(-MAX_HISTORY_MESSAGE_COUNT)
    .map(({ role, text }) => ({ role, text: text.slice(0, MAX_HISTORY_TEXT_LENGTH) }));
}
