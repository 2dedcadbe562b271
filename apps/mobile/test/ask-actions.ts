import { createFakeAnswer } from '../dev/fakes/chat-service';
import { enterText, pressButton } from './user-actions';

export const CONVERSATION_ROUTE = '/conversation/test-conversation';
export const LIBRARY_QUESTION = 'Is wudu broken by sleeping?';
/** It has a detail that the library lacks, so the companion answers it. */
export const QUESTION = 'Is wudu broken by sleeping in a hammock?';

export async function askQuestion(question = QUESTION) {
  await enterText('Your question', question);
  await pressButton('Send');
}

/** Returns a `chat` mock that answers with the fake answer, changed by `overrides`. */
export function createChatMock(overrides = {}) {
  return jest.fn(async (_request, _options) => ({
    kind: 'answer',
    answer: { ...createFakeAnswer('en'), ...overrides },
  }));
}
