import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { startCall } from '../dev/harness/call-client';
import { resetCallModels } from '../dev/harness/call-models';
import {
  CHAT_REQUEST,
  createDraft,
  getTaskName,
  readChatEvents,
  respondWithDraft,
} from '../dev/harness/chat-fixtures';
import { startDatabaseProxy } from './database-proxy';
import { postJson, streamEvents, waitForEvent } from '../dev/harness/http-client';
import type { CompletionOptions } from '../dev/harness/mock-chat-completion';
import { createDeployment, type ServerProcess } from '../dev/harness/server-process';

const LIMITS = { CHAT_INSTALL_LIMIT: '7', CHAT_IP_LIMIT: '10', CHAT_DAILY_BUDGET: '20' };
/** Includes importing the whole corpus on a busy machine. */
const STARTUP_TIMEOUT_MS = 600_000;

const { modelServer, testDatabase, startProcess, close } = await createDeployment();
const proxy = await startDatabaseProxy(testDatabase.url);
let limitedServer: ServerProcess;
let proxiedServer: ServerProcess;
let server: ServerProcess;

beforeAll(async () => {
  [limitedServer, proxiedServer, server] = await Promise.all([
    startProcess(LIMITS),
    startProcess({ ...LIMITS, TRUSTED_PROXIES: '127.0.0.1' }),
    startProcess({ DATABASE_URL: proxy.url }),
  ]);
}, STARTUP_TIMEOUT_MS);
beforeEach(async () => {
  resetCallModels(modelServer);
  await testDatabase.database.deleteFrom('rate_limits').execute();
});
afterAll(() => Promise.all([close(), proxy.stopListening()]));

function configureModel(options: CompletionOptions) {
  modelServer.handle('/chat/completions', respondWithDraft(createDraft(), options));
}

function listDraftRequests() {
  return modelServer.requests.filter((request) => getTaskName(request) === 'answer');
}

/** Holds every model stream open until the returned function is called. */
function pauseModel(ending: CompletionOptions['ending'] = 'finish') {
  const emitter = new EventEmitter();
  configureModel({ ending, beforeEnding: once(emitter, 'resume') });
  return () => emitter.emit('resume');
}

async function openStream({ url }: ServerProcess, signal?: AbortSignal) {
  const events = streamEvents(await postJson(`${url}/v1/chat`, CHAT_REQUEST, { signal }));
  await waitForEvent(events, 'summary_delta');
  return events;
}

async function isAnswered({ url }: ServerProcess, headers?: Record<string, string>) {
  const response = await postJson(`${url}/v1/chat`, CHAT_REQUEST, { headers });
  return response.status !== 429 && (await readChatEvents(response)).at(-1)?.event === 'answer';
}

async function countAnswers(
  requestCount: number,
  sendRequest: (index: number) => Promise<boolean>,
) {
  const results = await Promise.all(
    Array.from({ length: requestCount }, (_value, index) => sendRequest(index)),
  );
  return results.filter(Boolean).length;
}

describe('rate limits', () => {
  it('are shared exactly by two processes', async () => {
    const headers = { 'x-install-id': randomUUID() };

    const answerCount = await countAnswers(30, (index) =>
      isAnswered(index % 2 ? limitedServer : proxiedServer, headers),
    );

    expect(answerCount).toBe(7);
  });

  it('stop rotating install IDs at the IP limit', async () => {
    expect(await countAnswers(15, () => isAnswered(limitedServer))).toBe(10);
  });

  it('answer 429 with Retry-After', async () => {
    await countAnswers(10, () => isAnswered(limitedServer));

    const response = await postJson(`${limitedServer.url}/v1/chat`, CHAT_REQUEST);

    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
    expect(await response.json()).toMatchObject({ code: 'rate_limited' });
  });

  it.each([
    ['ignore X-Forwarded-For without a trusted proxy', () => limitedServer, '', 10],
    ['count the address that a trusted proxy reports', () => proxiedServer, '', 15],
    [
      'ignore what a client adds before the proxy’s entry',
      () => proxiedServer,
      ', 198.51.100.1',
      10,
    ],
  ])('%s', async (_title, getServer, suffix, expectedCount) => {
    const answerCount = await countAnswers(15, (index) =>
      isAnswered(getServer(), { 'x-forwarded-for': `192.0.2.${index}${suffix}` }),
    );

    expect(answerCount).toBe(expectedCount);
  });

  it('stop model spending at the daily budget', async () => {
    await countAnswers(30, (index) =>
      isAnswered(proxiedServer, { 'x-forwarded-for': `192.0.2.${index}` }),
    );

    expect(listDraftRequests()).toHaveLength(20);
  });
});

describe('one process', () => {
  it('answers 503 without PostgreSQL and recovers when it returns', async () => {
    const requests = Array.from({ length: 20 }, () => isAnswered(server));
    await Promise.race(requests);

    await proxy.stopListening();
    await Promise.allSettled(requests);
    const chatResponse = await postJson(`${server.url}/v1/chat`, CHAT_REQUEST);
    const healthResponse = await fetch(`${server.url}/health`);
    await proxy.resumeListening();

    expect([chatResponse.status, healthResponse.status]).toEqual([503, 503]);
    expect(await chatResponse.json()).toMatchObject({ message: 'database is unavailable' });
    expect(await isAnswered(server)).toBe(true);
  });

  it('finds the voice activity model and its runtime from the server bundle', async () => {
    const call = await startCall(server.url);

    const events = await call.runTurn();

    expect(events).toContainEqual({ type: 'audio', wav: expect.any(Buffer) });
    await call.close();
  });

  it('keeps a call open while PostgreSQL is down', async () => {
    const call = await startCall(server.url);
    await proxy.stopListening();
    await call.runTurn();
    await proxy.resumeListening();

    const events = await call.runTurn();

    expect(events.map(({ type }) => type)).toContain('answer');
    await call.close();
  });

  it('reports a model that disconnects mid-stream and answers the next question', async () => {
    const disconnectModel = pauseModel('disconnect');
    const events = await openStream(server);

    disconnectModel();
    configureModel({});

    expect(await waitForEvent(events, 'error')).toMatchObject({ data: { code: 'model_error' } });
    expect(await isAnswered(server)).toBe(true);
  });

  it('aborts the model requests of clients that disconnect and answers the next question', async () => {
    pauseModel();
    const controllers = Array.from({ length: 20 }, () => new AbortController());
    await Promise.all(controllers.map(({ signal }) => openStream(server, signal)));

    for (const controller of controllers) controller.abort();
    configureModel({});

    const abortFlags = await Promise.all(listDraftRequests().map(({ wasAborted }) => wasAborted));
    expect(abortFlags).toEqual(Array(20).fill(true));
    expect(await isAnswered(server)).toBe(true);
  });
});

// Last, because each test ends one of the shared processes.
describe('a process that receives SIGTERM', () => {
  /** Resolves once the process refuses new connections. */
  async function sendSigterm(drainingServer: ServerProcess) {
    drainingServer.childProcess.kill('SIGTERM');
    await vi.waitFor(() => expect(fetch(`${drainingServer.url}/health`)).rejects.toThrow(), 20_000);
  }

  it('finishes an open request and exits with 0', async () => {
    const resumeModel = pauseModel();
    const events = await openStream(limitedServer);

    await sendSigterm(limitedServer);
    resumeModel();

    expect(await waitForEvent(events, 'answer')).toMatchObject({ data: { language: 'en' } });
    expect(await limitedServer.exitCode).toBe(0);
  });

  it('continues an open call and exits with 0 when it ends', async () => {
    const call = await startCall(proxiedServer.url);

    await sendSigterm(proxiedServer);
    const events = await call.runTurn();
    await call.close();

    expect(events.map(({ type }) => type)).toContain('answer');
    expect(await proxiedServer.exitCode).toBe(0);
  });
});
