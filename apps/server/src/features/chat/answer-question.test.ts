import type { ChatEvent } from '@companion/contracts/chat';
import { getQuranEvidence } from '@companion/scripture/quran-text';
import { afterAll, describe, expect, it } from 'vitest';
import { createFakeChatModel } from '../../../dev/fakes/chat-model';
import {
  CHAT_REQUEST,
  createDraft,
  createProse,
  getAnswer,
  respondWithDraft,
} from '../../../dev/harness/chat-fixtures';
import { startMockModelServer } from '../../../dev/harness/mock-model-server';
import { openSharedCorpus } from '../../../dev/harness/test-database';
import { createOpenAiChatModel, type ChatModel } from '../../models/chat-model';
import type { AnswerDraft } from './answer-draft';
import { answerQuestion } from './answer-question';
import { getNotice } from './notices';
import type { AnswerStyle } from './prompts/answer-instructions';

const { corpus, close } = await openSharedCorpus();
const modelServer = await startMockModelServer();
afterAll(() => Promise.all([close(), modelServer.close()]));

async function collectAnswer(chat: ChatModel, style: AnswerStyle) {
  const options = { style, signal: new AbortController().signal };
  const events: ChatEvent[] = [];
  for await (const event of answerQuestion({ corpus, models: { chat } }, CHAT_REQUEST, options))
    events.push(event);
  return getAnswer(events);
}

function collectSpokenAnswer(draft: Partial<AnswerDraft>) {
  modelServer.handle('/chat/completions', respondWithDraft(createDraft(draft)));
  return collectAnswer(createOpenAiChatModel(modelServer.config), 'spoken');
}

describe('the spoken style', () => {
  it('omits Arabic recitation although its wording is correct', async () => {
    const { arabicText } = getQuranEvidence('quran:52:48', 'en');

    const answer = await collectSpokenAnswer({ summary: createProse('Be patient.', arabicText) });

    expect(answer.summary).toBe('Be patient.');
  });

  it('says the referral aloud', async () => {
    const answer = await collectSpokenAnswer({ needsReferral: true });

    expect(answer.summary).toContain(getNotice('referral', 'en'));
  });
});

describe('the fake model', () => {
  it('shows real sources and says that no model is connected', async () => {
    const answer = await collectAnswer(createFakeChatModel(), 'written');

    expect(answer.summary).toContain('No model is connected');
    expect(answer.quran[0]?.ref).toBe('quran:5:6');
    expect(answer.hadith).not.toHaveLength(0);
    expect(Object.values(answer.schoolSources)).not.toContain(null);
  });
});
