import {
  chatEventSchema,
  type Answer,
  type ChatEvent,
  type ChatRequest,
} from '@companion/contracts/chat';
import type { AnswerDraft, Passage } from '../../src/features/chat/answer-draft';
import type { SearchPlan } from '../../src/features/chat/prompts/rewrite-request';
import { readEvents } from './http-client';
import { respondWithCompletion, type CompletionOptions } from './mock-chat-completion';
import type { MockHandler, MockRequest } from './mock-model-server';

export const CHAT_REQUEST: ChatRequest = {
  question: 'Is wudu broken by sleeping?',
  history: [],
  language: 'en',
  school: 'all',
};

export function createProse(...sentences: string[]): Passage[] {
  return sentences.map((text) => ({ sourceIds: [], text }));
}

export function createDraft(overrides: Partial<AnswerDraft> = {}): AnswerDraft {
  return {
    refusal: null,
    kind: 'fiqh',
    topicId: null,
    summary: createProse('First sentence.', 'Second sentence.'),
    quranIds: ['quran:5:6'],
    hadith: [],
    schools: {
      hanafi: createProse('Hanafi draft.'),
      maliki: createProse('Maliki draft.'),
      shafii: createProse('Shafii draft.'),
      hanbali: createProse('Hanbali draft.'),
    },
    needsReferral: false,
    ...overrides,
  };
}

export function getTaskName({ body }: MockRequest): string {
  return (body.response_format as { json_schema: { name: string } }).json_schema.name;
}

/** Answers both of the pipeline's model calls. `options` applies to the answer only. */
export function respondWithDraft(
  draft: AnswerDraft | string,
  options: CompletionOptions = {},
  searchPlan: SearchPlan | string = { queries: [], refs: [] },
): MockHandler {
  return (request, response) =>
    getTaskName(request) === 'answer'
      ? respondWithCompletion(draft, options)(request, response)
      : respondWithCompletion(searchPlan)(request, response);
}

export async function readChatEvents(response: Response): Promise<ChatEvent[]> {
  return (await readEvents(response)).map((event) => chatEventSchema.parse(event));
}

export function getAnswer(events: ChatEvent[]): Answer {
  const lastEvent = events.at(-1);
  if (lastEvent?.event !== 'answer') {
    throw new Error(`expected a final answer event, received ${JSON.stringify(lastEvent)}`);
  }
  return lastEvent.data;
}
