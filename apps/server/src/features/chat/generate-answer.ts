import type { ChatEvent, ChatRequest } from '@companion/contracts/chat';
import type { Candidates, Corpus } from '../../corpus';
import { ApiError } from '../../http/api-error';
import { ModelRefusalError, type ChatModel } from '../../models/chat-model';
import { getFinishedPassages, type AnswerDraft } from './answer-draft';
import { listSourceRefs } from './candidate-refs';
import { getNotice } from './notices';
import type { AnswerStyle } from './prompts/answer-instructions';
import { createAnswerRequest } from './prompts/answer-request';
import { guardUncitedText, joinPassages, type GuardContext } from './prose-guard';
import { resolveCitations } from './resolve-citations';
import { createSummaryBuilder } from './summary-builder';

export interface AnswerDependencies {
  corpus: Corpus;
  models: { chat: ChatModel };
}

export interface AnswerOptions {
  style: AnswerStyle;
  signal: AbortSignal;
}

function createRefusalEvent(refusalText: string, context: GuardContext): ChatEvent {
  const text = guardUncitedText(refusalText, context);
  return { event: 'refusal', data: { text: text || getNotice('refusal', context.language) } };
}

export async function* generateAnswer(
  { corpus, models }: AnswerDependencies,
  request: ChatRequest,
  candidates: Candidates,
  { style, signal }: AnswerOptions,
): AsyncGenerator<ChatEvent> {
  const { language } = request;
  const context: GuardContext = {
    verifier: corpus,
    candidateRefs: listSourceRefs(candidates),
    language,
  };
  const summary = createSummaryBuilder(context, style);

  function* finishAnswer(draft: AnswerDraft): Generator<ChatEvent> {
    if (draft.refusal?.trim()) throw new ModelRefusalError(draft.refusal);
    yield* summary.finish(draft.summary);
    if (summary.sentences.length === 0) throw new ApiError('model_error', 'model summary is empty');

    const answer = resolveCitations(draft, summary.sentences, candidates, context);
    if (listSourceRefs(answer).length === 0 && draft.kind !== 'conversation') {
      yield* summary.appendNotice(getNotice('noSource', language));
    }
    // A caller hears only the summary, and never sees the app's referral card.
    if (style === 'spoken' && answer.needsReferral) {
      yield* summary.appendNotice(getNotice('referral', language));
    }
    yield { event: 'answer', data: { ...answer, summary: joinPassages(summary.sentences) } };
  }

  try {
    const snapshots = models.chat.streamJson(
      createAnswerRequest(request, candidates, style),
      signal,
    );
    for await (const { isComplete, output } of snapshots) {
      yield* isComplete ? finishAnswer(output) : summary.update(getFinishedPassages(output));
    }
  } catch (error) {
    if (!(error instanceof ModelRefusalError)) throw error;
    yield createRefusalEvent(error.text, context);
  }
}
