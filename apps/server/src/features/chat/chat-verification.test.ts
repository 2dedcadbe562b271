import { EventEmitter, once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  CHAT_REQUEST,
  createDraft,
  createParagraph,
  FAULTY_SENTENCE,
  getAnswer,
  getTaskName,
  readChatEvents,
  respondWithDraft,
  respondWithVerification,
} from '../../../dev/harness/chat-fixtures';
import { respondWithCompletion } from '../../../dev/harness/mock-chat-completion';
import { respondWithJson, startMockModelServer } from '../../../dev/harness/mock-model-server';
import { setUpChatHarness, WUDU_HADITH_REF, WUDU_TOPIC_ID } from '../../../test/chat-harness';
import { startTestServer } from '../../../test/test-server';
import { getNotice } from './notices';

const { modelServer, listTaskInputs, omitHadithSummaries, requestAnswer, requestEvents } =
  await setUpChatHarness();

const FAULTY_DRAFT = createDraft({
  blocks: [createParagraph('First sentence.', FAULTY_SENTENCE, 'So buy robots.')],
});

function requestRedraft(...sentences: string[]) {
  const redraft = respondWithCompletion(createDraft({ blocks: [createParagraph(...sentences)] }));
  return requestEvents(respondWithDraft(FAULTY_DRAFT, {}, { redraft }));
}

describe('a rejected sentence', () => {
  it('is replaced by a redraft, with everything after it', async () => {
    const events = await requestRedraft('Corrected sentence.');

    expect(getAnswer(events).summary).toBe('First sentence.\n\nCorrected sentence.');
  });

  it('goes back to the model with the shown text and the reason', async () => {
    await requestRedraft('Corrected sentence.');

    expect(listTaskInputs('answer')[1].redraft).toMatchObject({
      shownText: 'First sentence.',
      rejectedClaim: { text: FAULTY_SENTENCE },
      reason: expect.stringContaining('unsupported'),
    });
  });

  it('does not make the answer repeat what the user has seen', async () => {
    const events = await requestRedraft('First sentence.', 'Corrected sentence.');

    expect(getAnswer(events).summary).toBe('First sentence. Corrected sentence.');
  });

  it('stops the unfinished draft', async () => {
    const redraft = respondWithCompletion(createDraft());

    await requestEvents(respondWithDraft(FAULTY_DRAFT, { ending: 'stall' }, { redraft }));

    const draftRequest = modelServer.requests.find((request) => getTaskName(request) === 'answer');
    expect(await draftRequest?.wasAborted).toBe(true);
  });

  it.each([1, 7, 5000])(
    'reaches no event when the draft has %i-character chunks',
    async (chunkLength) => {
      const events = await requestEvents(
        respondWithDraft(FAULTY_DRAFT, { chunkLength, chunkIntervalMs: 1 }),
      );

      expect(JSON.stringify(events)).not.toContain('robots');
    },
  );

  it.each([
    ['is rejected too', respondWithCompletion(FAULTY_DRAFT)],
    ['fails', respondWithJson({ error: {} }, 500)],
  ])('ends the answer with a notice when the one redraft %s', async (_title, redraft) => {
    const events = await requestEvents(respondWithDraft(FAULTY_DRAFT, {}, { redraft }));

    expect(listTaskInputs('answer')).toHaveLength(2);
    expect(getAnswer(events)).toMatchObject({
      summary: `First sentence.\n\n${getNotice('unverifiedRemainder', 'en')}`,
      isIncomplete: true,
    });
  });

  it.each([
    ['a reference', createParagraph('See Bukhari 9999.')],
    ['a recitation', { type: 'recitation', id: WUDU_HADITH_REF }],
  ])(
    'can be %s that the verifier would pass and an exact check does not',
    async (_title, block) => {
      const answer = await requestAnswer({ blocks: [block] });

      expect(answer.summary).toBe(getNotice('unverifiedAnswer', 'en'));
    },
  );
});

describe('other claims', () => {
  it('fills a verified recitation from the library', async () => {
    const answer = await requestAnswer({ blocks: [{ type: 'recitation', id: 'leaving-toilet' }] });

    expect(answer.blocks?.[0]).toMatchObject({ transliteration: 'Ghufrānak.', ref: 'abudawud:30' });
  });

  it('omits a rejected position and keeps the others', async () => {
    const answer = await requestAnswer({
      schools: { ...createDraft().schools, maliki: FAULTY_SENTENCE },
    });

    expect(answer.schools).toMatchObject({ hanafi: 'Hanafi draft.', maliki: '' });
  });

  it('omits a rejected explanation and keeps its hadith', async () => {
    omitHadithSummaries();
    const hadith = [{ id: WUDU_HADITH_REF, explanation: FAULTY_SENTENCE }];

    const answer = await requestAnswer({ hadith }, { language: 'so' });

    expect(answer.hadith.map(({ explanation }) => explanation)).toEqual([undefined]);
  });

  it('redrafts without showing anything when the only topic is rejected', async () => {
    const draft = createDraft({ topicIds: [WUDU_TOPIC_ID], blocks: [createParagraph('Wrong.')] });
    const verification = respondWithVerification({}, ({ type }) => type === 'topic');
    const redraft = respondWithCompletion(createDraft());

    const answer = getAnswer(
      await requestEvents(respondWithDraft(draft, {}, { verification, redraft })),
    );

    expect(answer).toMatchObject({ summary: 'First sentence. Second sentence.', topics: [] });
  });

  it('replaces a rejected refusal with the fixed one', async () => {
    const events = await requestEvents(respondWithDraft(createDraft({ refusal: FAULTY_SENTENCE })));

    expect(events.at(-1)).toEqual({ event: 'refusal', data: { text: getNotice('refusal', 'en') } });
  });
});

describe('the verification request', () => {
  it('holds the cited source and the candidate topics, and no other source', async () => {
    const sentence = { sourceIds: [WUDU_HADITH_REF], text: 'The Prophet taught this.' };

    const answer = await requestAnswer({ blocks: [createParagraph(sentence)] });

    expect(listTaskInputs('verification')[0]).toMatchObject({
      claims: [sentence],
      sources: [{ id: WUDU_HADITH_REF, text: answer.hadith[0].text }],
      topics: expect.arrayContaining([expect.objectContaining({ id: WUDU_TOPIC_ID })]),
    });
  });

  it('holds every sentence that was drafted during the previous request', async () => {
    const emitter = new EventEmitter();
    const draftEnd = once(emitter, 'end');
    const draft = createDraft({
      kind: 'belief_or_history',
      blocks: [createParagraph('One.', 'Two.', 'Three.', 'Four.')],
    });
    const verification = respondWithVerification({ beforeEnding: draftEnd });
    const handler = respondWithDraft(draft, { chunkIntervalMs: 5 }, { verification });

    await requestEvents((request, response) => {
      if (getTaskName(request) === 'answer') response.once('close', () => emitter.emit('end'));
      return handler(request, response);
    });

    expect(listTaskInputs('verification').length).toBeLessThanOrEqual(2);
  });

  it('goes to VERIFICATION_MODEL_BASE_URL when that is set', async () => {
    const verifier = await startMockModelServer();
    const environment = {
      ...modelServer.getEnvironment('CHAT'),
      ...verifier.getEnvironment('VERIFICATION'),
    };
    const server = await startTestServer({ environment });
    onTestFinished(() => Promise.all([server.close(), verifier.close()]));
    modelServer.handle('/chat/completions', respondWithDraft(createDraft()));
    verifier.handle('/chat/completions', respondWithVerification());

    const answer = getAnswer(await readChatEvents(await server.post('/v1/chat', CHAT_REQUEST)));

    expect(answer.summary).toBe('First sentence. Second sentence.');
    expect(listTaskInputs('verification')).toEqual([]);
  });

  it.each([
    ['fails', respondWithJson({ error: {} }, 503)],
    ['is refused', respondWithCompletion('No.', { isRefusal: true })],
    ['returns malformed JSON', respondWithCompletion('All fine')],
    ['skips a claim', respondWithCompletion({ results: [] })],
  ])('leaves only a notice and search results when it %s', async (_title, verification) => {
    const events = await requestEvents(respondWithDraft(createDraft(), {}, { verification }));

    expect(JSON.stringify(events)).not.toMatch(/First sentence|Hanafi draft/);
    expect(getAnswer(events)).toMatchObject({
      summary: getNotice('unverifiedAnswer', 'en'),
      quran: [],
      hadith: [],
      searchResults: {
        topics: expect.arrayContaining([expect.objectContaining({ id: WUDU_TOPIC_ID })]),
      },
    });
  });
});
