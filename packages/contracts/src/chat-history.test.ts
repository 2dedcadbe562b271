import { expect, it } from 'vitest';
import { historySchema } from './chat';
import { buildHistory } from './chat-history';

const longConversation = Array.from({ length: 40 }, (_, index) => ({
  role: 'user',
  text: `${index} ${'x'.repeat(5000)}`,
}));

it('cuts a long conversation to the limits of the API', () => {
  expect(historySchema.safeParse(buildHistory(longConversation)).success).toBe(true);
});

it('keeps the most recent messages', () => {
  expect(buildHistory(longConversation).at(-1).text).toMatch(/^39 /);
});
