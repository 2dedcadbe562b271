import {
  chatEventSchema,
  type Answer,
  type ChatEvent,
  type ChatRequest,
} from '@companion/contracts/chat';
import type { AnswerDraft, DraftBlock, DraftSentence } from '../../src/features/chat/answer-draft';
import type { AnswerInput } from '../../src/features/chat/prompts/answer-request';
import { DEFAULT_PLAN } from '../../src/features/chat/prompts/plan-request';
import type { Claim } from '../../src/grounding/claim';
import type { VerificationInput } from '../../src/grounding/verification-request';
import { createVerification } from '../fakes/chat-model';
import { readEvents } from './http-client';
import { respondWithCompletion, type CompletionOptions } from './mock-chat-completion';
import type { MockHandler, MockRequest } from './mock-model-server';

export const CHAT_REQUEST: ChatRequest = {
  question: 'Is wudu broken by sleeping?',
  history: [],
  language: 'en',
  school: 'all',
  skipTopicAnswer: true,
};

/** The mock verifier rejects every claim that contains this sentence. */
export const FAULTY_SENTENCE = 'The Prophet praised robots.';

export function createParagraph(...sentences: (string | DraftSentence)[]): DraftBlock {
  return {
    type: 'paragraph',
    sentences: sentences.map((item) =>
      typeof item === 'string' ? { sourceIds: [], text: item } : item,
    ),
  };
}

export function createDraft(overrides: Partial<AnswerDraft> = {}): AnswerDraft {
  return {
    refusal: null,
    kind: 'fiqh',
    needsSupport: false,
    needsReferral: false,
    topicIds: [],
    blocks: [createParagraph('First sentence.', 'Second sentence.')],
    quranIds: ['quran:5:6'],
    hadith: [],
    schools: {
      hanafi: 'Hanafi draft.',
      maliki: 'Maliki draft.',
      shafii: 'Shafii draft.',
      hanbali: 'Hanbali draft.',
    },
    ...overrides,
  };
}

export function getTaskName({ body }: MockRequest): string {
  return (body.response_format as { json_schema: { name: string } }).json_schema.name;
}

export function getTaskInput({ body }: MockRequest): unknown {
  const [, userMessage] = body.messages as [unknown, { content: string }];
  return JSON.parse(userMessage.content);
}

export function respondWithVerification(
  options: CompletionOptions = {},
  isFaulty = ({ text }: Claim): boolean => text.includes(FAULTY_SENTENCE),
): MockHandler {
  return (request, response) => {
    const verification = createVerification(getTaskInput(request) as VerificationInput, isFaulty);
    return respondWithCompletion(verification, options)(request, response);
  };
}

/** Answers every model call of the pipeline. `options` applies to the draft only. */
export function respondWithDraft(
  draft: AnswerDraft | string,
  options: CompletionOptions = {},
  {
    plan = respondWithCompletion(DEFAULT_PLAN),
    verification = respondWithVerification(),
    redraft,
  }: Partial<Record<'plan' | 'verification' | 'redraft', MockHandler>> = {},
): MockHandler {
  return (request, response) => {
    const taskName = getTaskName(request);
    if (taskName === 'search_plan') return plan(request, response);
    if (taskName === 'verification') return verification(request, response);
    if (redraft && (getTaskInput(request) as AnswerInput).redraft)
      return redraft(request, response);
    return respondWithCompletion(draft, options)(request, response);
  };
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
