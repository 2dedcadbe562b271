import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { CALL_PATH } from '@companion/contracts/calls';
import { getSampleLabel } from '@companion/sample-photos/sample-content';
import { sql } from 'kysely';
import sharp from 'sharp';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { createImagePromptReview } from '../dev/fakes/image-prompt-review';
import { MODEL_PREFIXES } from '../src/models/model-config';
import { createUtterance, readSpeech } from '../dev/harness/call-audio';
import { connectCallClient } from '../dev/harness/call-client';
import {
  COMPLETION_PATH,
  respondWithSpeech,
  SPEECH_PATH,
  TRANSCRIPTION_PATH,
} from '../dev/harness/call-models';
import {
  CHAT_REQUEST,
  createDraft,
  createParagraph,
  getTaskName,
} from '../dev/harness/chat-fixtures';
import { DEFAULT_PLAN } from '../src/features/chat/prompts/plan-request';
import { listRoutes } from './list-routes';
import { respondWithCompletion } from '../dev/harness/mock-chat-completion';
import {
  respondWithJson,
  startMockModelServer,
  type MockHandler,
} from '../dev/harness/mock-model-server';
import { startTestServer } from './test-server';

/** Its length is no multiple of 3, so three repeats hold its base64 form at any alignment. */
const MARKER = 'privatemarkerqzx';
const MARKED_TEXT = MARKER.repeat(3);
const INSTALL_ID = randomUUID();
const FORWARDED_ADDRESS = '203.0.113.77';
const HEADERS = {
  'x-install-id': INSTALL_ID,
  'x-forwarded-for': FORWARDED_ADDRESS,
  'user-agent': MARKER,
};

const MARKER_BYTES = Buffer.from(MARKER);
const MARKER_SAMPLES = new Int16Array(new Uint8Array(MARKER_BYTES).buffer);
/** Includes each form in which a logger or a table would hold marked bytes. */
const PRIVATE_VALUES = [
  MARKER,
  MARKER_BYTES.toString('base64', 0, 12),
  MARKER_BYTES.toString('hex'),
  MARKER_BYTES.join(','),
  MARKER_SAMPLES.join(','),
  INSTALL_ID,
  FORWARDED_ADDRESS,
  '127.0.0.1',
];

const markedImage = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .withExif({ IFD0: { Artist: MARKED_TEXT } })
  .jpeg()
  .toBuffer();
const imageBase64 = markedImage.toString('base64');
const markedSpeech = readSpeech();
markedSpeech.set(MARKER_SAMPLES, markedSpeech.length / 2);
const history = [{ role: 'user' as const, text: MARKER }];

const GET_PATHS = ['/health', '/info', '/openapi.json', CALL_PATH];
const BODIES_BY_PATH = {
  '/v1/chat': [{ ...CHAT_REQUEST, question: MARKER, photoContext: MARKER, history }],
  '/v1/vision': ['translate', 'ingredients', 'describe'].map((task) => ({
    task,
    language: 'en',
    imageBase64,
  })),
  '/v1/quote-check': [{ text: `${MARKER} ${MARKER} ${MARKER}`, language: 'en' }],
  '/v1/images': [{ prompt: MARKER, style: 'geometric' }],
  '/v1/narration': [{ storyId: 'adam', pageIndex: 0, language: 'en' }],
  '/v1/purchases': [{ store: 'google_play', productId: 'gems_50', purchaseToken: MARKER }],
  '/v1/reports': [{ reason: 'other', feature: 'chat', language: 'en', refs: [] }],
};
const VALID_REQUESTS = Object.entries(BODIES_BY_PATH).flatMap(([path, bodies]) =>
  bodies.map((body) => ({ path, body })),
);

const OUTPUTS_BY_TASK: Record<string, object> = {
  search_plan: { ...DEFAULT_PLAN, queries: [MARKER], refs: [MARKER] },
  answer: createDraft({ blocks: [createParagraph(`${MARKER}.`)] }),
  verification: { results: [{ id: 1, reason: MARKER, fault: 'none' }] },
  image_prompt_review: createImagePromptReview({ prompt: MARKER }),
  image_translation: {
    refusal: null,
    result: [{ text: MARKER, isHadith: true, translation: MARKER }],
  },
  label_reading: {
    refusal: null,
    result: { ...getSampleLabel('plain-label'), transcription: MARKER },
  },
  image_description: {
    refusal: null,
    result: { description: MARKER, transcription: MARKER, englishTranslation: MARKER },
  },
};
const WORKING_HANDLERS: Record<string, MockHandler> = {
  [COMPLETION_PATH]: (request, response) =>
    respondWithCompletion(OUTPUTS_BY_TASK[getTaskName(request)] ?? '')(request, response),
  '/images/generations': respondWithJson({ data: [{ b64_json: imageBase64 }] }),
  [TRANSCRIPTION_PATH]: respondWithJson({ text: MARKER }),
  [SPEECH_PATH]: respondWithSpeech(),
};

const modelServer = await startMockModelServer();
const { server, url, database, logLines, post, close } = await startTestServer({
  environment: { ...modelServer.getEnvironment(...MODEL_PREFIXES), TRUSTED_PROXIES: '127.0.0.1' },
});
beforeEach(async () => {
  for (const [path, handler] of Object.entries(WORKING_HANDLERS)) modelServer.handle(path, handler);
  logLines.length = 0;
  await database.deleteFrom('rate_limits').execute();
});
afterAll(() => Promise.all([close(), modelServer.close()]));

async function postMarkedRequest(path: string, body: unknown) {
  return (await post(`${path}?${MARKER}`, body, { headers: HEADERS })).text();
}

/** Resolves to the events of one turn, or to the error with which the server ended the call. */
async function runMarkedCall() {
  const call = await connectCallClient(url);
  const request = { ...CHAT_REQUEST, history };
  call.sendMessage({ type: 'start', installId: INSTALL_ID, request });
  try {
    await call.readUntil('ready');
    return JSON.stringify(await call.runTurn(createUtterance(markedSpeech)));
  } catch {
    return JSON.stringify({ code: await call.closeCode });
  } finally {
    await call.close();
  }
}

/** Resolves to the number of requests that ended in an error. */
async function sendValidRequests() {
  const responses = await Promise.all([
    ...VALID_REQUESTS.map(({ path, body }) => postMarkedRequest(path, body)),
    runMarkedCall(),
  ]);
  return responses.filter((response) => response.includes('"code":')).length;
}

/** Lists the private values that occur in the log or in any table. */
async function findLeakedValues() {
  const tables = await database.introspection.getTables();
  const results = await Promise.all(
    tables.map(({ name }) => sql`SELECT * FROM ${sql.table(name)}`.execute(database)),
  );
  const storedText = JSON.stringify([logLines, results]);
  return PRIVATE_VALUES.filter((value) => storedText.includes(value));
}

it('covers every route', () => {
  const coveredRoutes = [
    ...GET_PATHS.map((path) => `GET ${path}`),
    ...Object.keys(BODIES_BY_PATH).map((path) => `POST ${path}`),
  ];

  expect(listRoutes(server)).toEqual(coveredRoutes.sort());
});

it.each([
  ['an image in base64', imageBase64],
  ['the bytes of an image', markedImage],
  ['audio samples', [...markedSpeech]],
])('would find %s in the log', async (_title, value) => {
  server.log.info({ value });

  expect(await findLeakedValues()).toHaveLength(1);
});

it('keeps nothing of successful requests', async () => {
  const errorCount = await sendValidRequests();

  expect(errorCount).toBe(0);
  expect(await findLeakedValues()).toEqual([]);
});

const ECHOED_ERROR = { error: { message: `${MARKER}\n    at ${MARKER}:1:1`, code: MARKER } };

it.each(
  Object.keys(WORKING_HANDLERS).flatMap((path) => [
    [path, 'an error', respondWithJson(ECHOED_ERROR, 400)] as const,
    [path, 'malformed output', respondWithCompletion(`{"refusal": ${MARKER}}`)] as const,
  ]),
)('keeps nothing when %s echoes the input in %s', async (path, _title, handler) => {
  modelServer.handle(path, handler);

  const errorCount = await sendValidRequests();

  expect(errorCount).toBeGreaterThan(0);
  expect(await findLeakedValues()).toEqual([]);
});

it('keeps nothing of refusals', async () => {
  modelServer.handle(COMPLETION_PATH, respondWithCompletion(MARKER, { isRefusal: true }));

  await sendValidRequests();

  expect(await findLeakedValues()).toEqual([]);
});

it.each([
  ['exceed their rate limits', 1_000_000],
  // The next increment overflows PostgreSQL's integer.
  ['fail in the database', 2 ** 31 - 1],
])('keeps nothing of requests that %s', async (_title, points) => {
  await sendValidRequests();
  await database.updateTable('rate_limits').set({ points }).execute();

  const errorCount = await sendValidRequests();

  expect(errorCount).toBe(VALID_REQUESTS.length + 1);
  expect(await findLeakedValues()).toEqual([]);
});

it('keeps nothing of a marker in any field, in an unknown field or in malformed JSON', async () => {
  for (const { path, body } of VALID_REQUESTS) {
    for (const field of [...Object.keys(body), MARKER]) {
      await postMarkedRequest(path, { ...body, [field]: MARKER });
      await postMarkedRequest(path, { ...body, [field]: [MARKER] });
    }
    const headers = { ...HEADERS, 'content-type': 'application/json' };
    await server.inject({ method: 'POST', url: path, headers, body: `{${MARKER}` });
  }

  expect(await findLeakedValues()).toEqual([]);
});

it('keeps nothing of the URL, headers or frames of GET and upgrade requests', async () => {
  for (const path of GET_PATHS) {
    await server.inject({ url: `${path}?${MARKER}`, headers: HEADERS });
    await server.inject({ url: `${path}/${MARKER}`, headers: HEADERS });
    const webSocket = new WebSocket(`${url}${path}?${MARKER}`, { headers: HEADERS });
    webSocket.once('open', () => webSocket.send(MARKER));
    // Rejects when the route declines the upgrade.
    await Promise.allSettled([once(webSocket, 'close')]);
  }

  expect(await findLeakedValues()).toEqual([]);
});
