import type { Answer, ChatEvent, ChatRequest } from '@companion/contracts/chat';
import { afterAll, beforeEach, onTestFinished, vi } from 'vitest';
import type { AnswerDraft } from '../src/features/chat/answer-draft';
import {
  CHAT_REQUEST,
  createDraft,
  getAnswer,
  getTaskInput,
  getTaskName,
  readChatEvents,
  respondWithDraft,
} from '../dev/harness/chat-fixtures';
import {
  startMockModelServer,
  type MockHandler,
  type MockModelServer,
} from '../dev/harness/mock-model-server';
import { startTestServer, type TestServer } from './test-server';

/** The topic of CHAT_REQUEST, and a hadith that it cites. */
export const WUDU_TOPIC_ID = 'wudu-sleep';
export const WUDU_HADITH_REF = 'muslim:376c';

interface ChatHarness {
  modelServer: MockModelServer;
  testServer: TestServer;
  /** The input of each model request of that name, in order. */
  listTaskInputs: (taskName: string) => unknown[];
  /** For the current test, no hadith has a summary, as is true of most in the full corpus. */
  omitHadithSummaries: () => void;
  requestEvents: (handler: MockHandler, request?: Partial<ChatRequest>) => Promise<ChatEvent[]>;
  requestAnswer: (draft: Partial<AnswerDraft>, request?: Partial<ChatRequest>) => Promise<Answer>;
}

/** The real chat route and model adapter over a mock model server, for one test file. */
export async function setUpChatHarness(): Promise<ChatHarness> {
  const modelServer = await startMockModelServer();
  const testServer = await startTestServer({ environment: modelServer.getEnvironment('CHAT') });
  beforeEach(() => {
    modelServer.requests.length = 0;
  });
  afterAll(() => Promise.all([testServer.close(), modelServer.close()]));

  const requestEvents: ChatHarness['requestEvents'] = async (handler, request) => {
    modelServer.handle('/chat/completions', handler);
    return readChatEvents(await testServer.post('/v1/chat', { ...CHAT_REQUEST, ...request }));
  };
  return {
    modelServer,
    testServer,
    listTaskInputs: (taskName) =>
      modelServer.requests.filter((request) => getTaskName(request) === taskName).map(getTaskInput),
    omitHadithSummaries() {
      const { retrieveCandidates } = testServer.corpus;
      const spy = vi
        .spyOn(testServer.corpus, 'retrieveCandidates')
        .mockImplementation(async (request) => {
          const { hadith, ...candidates } = await retrieveCandidates(request);
          return {
            ...candidates,
            hadith: hadith.map((evidence) => ({ ...evidence, summary: undefined })),
          };
        });
      onTestFinished(() => {
        spy.mockRestore();
      });
    },
    requestEvents,
    requestAnswer: async (draft, request) =>
      getAnswer(await requestEvents(respondWithDraft(createDraft(draft)), request)),
  };
}
