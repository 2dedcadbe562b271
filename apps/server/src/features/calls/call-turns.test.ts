import { EventEmitter, once } from 'node:events';
import { getQuranEvidence } from '@companion/scripture/quran-text';
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  addNoise,
  createSilence,
  createUtterance,
  decodeWav,
  readSpeech,
} from '../../../dev/harness/call-audio';
import { startCall, type ReceivedCallEvent } from '../../../dev/harness/call-client';
import {
  COMPLETION_PATH,
  resetCallModels,
  respondWithSpeech,
  SPEECH_PATH,
  TRANSCRIBED_QUESTION,
  TRANSCRIPTION_PATH,
} from '../../../dev/harness/call-models';
import {
  createDraft,
  createParagraph,
  FAULTY_SENTENCE,
  respondWithDraft,
  respondWithVerification,
} from '../../../dev/harness/chat-fixtures';
import { respondWithJson, startMockModelServer } from '../../../dev/harness/mock-model-server';
import { startTestServer } from '../../../test/test-server';
import { concatenateSamples } from './utterance-detector';

const modelServer = await startMockModelServer();
const testServer = await startTestServer({
  environment: {
    ...modelServer.getEnvironment('CHAT', 'TRANSCRIPTION', 'SPEECH'),
    VOICE_NAME: 'cedar',
  },
});
beforeEach(() => resetCallModels(modelServer));
afterAll(() => Promise.all([testServer.close(), modelServer.close()]));

const { arabicText } = getQuranEvidence('quran:2:153', 'en');

async function openCall(request = {}) {
  const call = await startCall(testServer.url, request);
  onTestFinished(call.close);
  return call;
}

function listRequests(path: string) {
  return modelServer.requests.filter((request) => request.path === path);
}

function waitForRequest(path: string) {
  return vi.waitUntil(() => listRequests(path)[0], { timeout: 20_000 });
}

function listSentences(events: ReceivedCallEvent[]) {
  return events.flatMap((event) => (event.type === 'sentence' ? [event.text] : []));
}

async function readTranscriptionForm() {
  const { rawBody, headers } = await waitForRequest(TRANSCRIPTION_PATH);
  return new Response(rawBody, { headers: { 'content-type': headers['content-type'] } }).formData();
}

async function runTurnWithDraft(draft) {
  modelServer.handle(COMPLETION_PATH, respondWithDraft(createDraft(draft)));
  return (await openCall()).runTurn();
}

describe('voice activity detection', () => {
  it.each([20, 5])('starts one turn per utterance with noise at %i dB SNR', async (snrDecibels) => {
    const call = await openCall();

    for (const language of ['en', 'fr', 'ur'] as const) {
      await call.runTurn(addNoise(createUtterance(readSpeech(language)), snrDecibels));
    }

    expect(listRequests(TRANSCRIPTION_PATH)).toHaveLength(3);
  });

  it.each([20, 0])('starts no turn for noise alone, %i dB below speech', async (snrDecibels) => {
    const call = await openCall();

    call.sendAudio(addNoise(createSilence(5000), snrDecibels));
    call.sendMessage({ type: 'end_utterance' });

    const events = [...(await call.readUntil('clock')), ...(await call.readUntil('clock'))];
    expect(events.map(({ type }) => type)).toEqual(['clock', 'clock']);
  });

  it('transcribes all of a noisy utterance that has a short pause', async () => {
    const speech = concatenateSamples([readSpeech('en'), createSilence(300), readSpeech('fr')]);
    const call = await openCall();

    await call.runTurn(addNoise(createUtterance(speech), 10));

    const file = (await readTranscriptionForm()).get('file') as File;
    const samples = decodeWav(new Uint8Array(await file.arrayBuffer()));
    expect(samples.length).toBeGreaterThan(speech.length);
  });

  it('answers an utterance that muting cuts off', async () => {
    const call = await openCall();

    call.sendAudio(readSpeech());
    call.sendMessage({ type: 'end_utterance' });

    expect(listSentences(await call.readUntil('turn_ended'))).toHaveLength(2);
  });

  it('discards speech until the client resumes listening', async () => {
    const call = await openCall();

    await call.runTurn(concatenateSamples([createUtterance(), createUtterance()]));

    expect(listRequests(TRANSCRIPTION_PATH)).toHaveLength(1);
  });
});

describe('a turn', () => {
  it('sends the transcript, then each sentence with its audio', async () => {
    const events = await runTurnWithDraft({});

    expect(events.filter(({ type }) => type !== 'answer')).toEqual([
      { type: 'turn_started' },
      { type: 'transcript', text: TRANSCRIBED_QUESTION },
      { type: 'sentence', text: 'First sentence.' },
      { type: 'audio', wav: expect.any(Buffer) },
      { type: 'sentence', text: 'Second sentence.' },
      { type: 'audio', wav: expect.any(Buffer) },
      { type: 'turn_ended' },
    ]);
  });

  it('transcribes in the language of the call', async () => {
    await (await openCall({ language: 'ur' })).runTurn();

    expect((await readTranscriptionForm()).get('language')).toBe('ur');
  });

  it('speaks with the configured voice', async () => {
    await runTurnWithDraft({});

    expect(listRequests(SPEECH_PATH)[0].body.voice).toBe('cedar');
  });

  it('sends the first audio while the answer is still being drafted', async () => {
    modelServer.handle(COMPLETION_PATH, respondWithDraft(createDraft(), { ending: 'stall' }));
    const call = await openCall();

    call.sendAudio(createUtterance());

    expect(listSentences(await call.readUntil('audio'))).toEqual(['First sentence.']);
  });

  it('keeps the order of sentences when a later one is synthesized first', async () => {
    const emitter = new EventEmitter();
    const secondResponse = once(emitter, 'sent');
    modelServer.handle(SPEECH_PATH, async (request, response) => {
      if (request.body.input === 'First sentence.') await secondResponse;
      response.once('close', () => emitter.emit('sent'));
      respondWithSpeech()(request, response);
    });

    const events = await runTurnWithDraft({});

    expect(listSentences(events)).toEqual(['First sentence.', 'Second sentence.']);
  });

  it('gives the model the conversation and the earlier turns as history', async () => {
    const call = await openCall({ history: [{ role: 'user', text: 'A typed question' }] });
    await call.runTurn();

    await call.runTurn();

    const input = JSON.parse(listRequests(COMPLETION_PATH).at(-1).body.messages[1].content);
    expect(input.history.map(({ text }) => text)).toEqual([
      'A typed question',
      TRANSCRIBED_QUESTION,
      'First sentence. Second sentence.',
    ]);
  });

  it.each(['', '...', '♪'])('answers nothing when the transcript is "%s"', async (text) => {
    modelServer.handle(TRANSCRIPTION_PATH, respondWithJson({ text }));

    expect(await runTurnWithDraft({})).toEqual([{ type: 'turn_started' }, { type: 'turn_ended' }]);
  });

  it('speaks a library answer without the chat model', async () => {
    modelServer.handle(
      TRANSCRIPTION_PATH,
      respondWithJson({ text: 'Is wudu broken by sleeping?' }),
    );

    const events = await runTurnWithDraft({});

    const { answer } = events.find((event) => event.type === 'answer');
    expect(listSentences(events).join(' ')).toBe(answer.summary);
    expect(listRequests(COMPLETION_PATH)).toEqual([]);
  });

  it('says the referral aloud', async () => {
    const events = await runTurnWithDraft({ needsReferral: true });

    expect(listSentences(events).at(-1)).toContain('qualified scholar');
  });

  it('saves the positions of the schools, which it does not speak', async () => {
    const events = await runTurnWithDraft({});

    const { answer } = events.find((event) => event.type === 'answer');
    expect(answer.schools).toEqual(createDraft().schools);
  });

  it('speaks a refusal', async () => {
    const events = await runTurnWithDraft({ refusal: 'I cannot help with that.' });

    expect(listSentences(events)).toEqual(['I cannot help with that.']);
  });

  it('speaks at most 12 sentences', async () => {
    const events = await runTurnWithDraft({
      blocks: [createParagraph(...Array(20).fill('Be kind.'))],
    });

    expect(listSentences(events)).toHaveLength(12);
  });
});

describe('source checks', () => {
  it('cites only sources that the search found', async () => {
    const events = await runTurnWithDraft({ quranIds: ['quran:5:6', 'quran:105:1'] });

    const { answer } = events.find((event) => event.type === 'answer');
    expect(answer.quran.map(({ ref }) => ref)).toEqual(['quran:5:6']);
  });

  it('does not speak a sentence that fails verification', async () => {
    const events = await runTurnWithDraft({ blocks: [createParagraph(FAULTY_SENTENCE)] });

    expect(listSentences(events)).toEqual([expect.stringContaining('could not check')]);
  });

  it('synthesizes a sentence once, while it is being verified', async () => {
    const verification = respondWithVerification({ beforeEnding: waitForRequest(SPEECH_PATH) });
    modelServer.handle(COMPLETION_PATH, respondWithDraft(createDraft(), {}, { verification }));

    const events = await (await openCall()).runTurn();

    expect(listRequests(SPEECH_PATH).map(({ body }) => body.input)).toEqual(listSentences(events));
  });

  it.each([
    ['summary', { blocks: [createParagraph('Be patient.', arabicText)] }, ['Be patient.']],
    ['refusal', { refusal: arabicText }, []],
  ])('does not recite an Arabic verse in a %s', async (_name, draft, expectedSentences) => {
    expect(listSentences(await runTurnWithDraft(draft))).toEqual(expectedSentences);
  });
});

describe.each([TRANSCRIPTION_PATH, COMPLETION_PATH, SPEECH_PATH])('the request to %s', (path) => {
  async function startStalledTurn() {
    modelServer.handle(path, () => undefined);
    const call = await openCall();
    call.sendAudio(createUtterance());
    return { call, request: await waitForRequest(path) };
  }

  it('is aborted by an interruption', async () => {
    const { call, request } = await startStalledTurn();

    call.sendMessage({ type: 'resume_listening' });

    expect(await request.wasAborted).toBe(true);
  }, 20_000);

  it('is aborted when the connection drops', async () => {
    const { call, request } = await startStalledTurn();

    call.webSocket.terminate();

    expect(await request.wasAborted).toBe(true);
  }, 20_000);

  it('ends only its own turn when it fails', async () => {
    modelServer.handle(path, respondWithJson({ error: {} }, 500));
    const call = await openCall();

    const failedTurn = await call.runTurn();
    resetCallModels(modelServer);
    const nextTurn = await call.runTurn();

    expect(failedTurn.at(-1)).toMatchObject({ error: { code: 'model_error' } });
    expect(listSentences(nextTurn)).toHaveLength(2);
  });
});
