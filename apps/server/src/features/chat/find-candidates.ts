import { MAX_QUESTION_LENGTH, type ChatRequest } from '@companion/contracts/chat';
import type { Candidates, Corpus } from '../../corpus';
import { ApiError } from '../../http/api-error';
import type { ChatModel } from '../../models/chat-model';
import { createRewriteRequest, type SearchPlan } from './prompts/rewrite-request';

const REWRITE_TIMEOUT_MS = 8000;
const MAX_REWRITTEN_QUERY_COUNT = 3;
const MAX_PROPOSED_REF_COUNT = 6;

export function retrieveCandidates(
  corpus: Corpus,
  { question, history, language, photoContext = '' }: ChatRequest,
  searchPlan: SearchPlan = { queries: [], refs: [] },
): Promise<Candidates> {
  const queries = [
    question,
    photoContext,
    ...searchPlan.queries.slice(0, MAX_REWRITTEN_QUERY_COUNT),
  ];
  return corpus
    .retrieveCandidates({
      queries: queries.filter(Boolean).map((query) => query.slice(0, MAX_QUESTION_LENGTH)),
      refs: searchPlan.refs.slice(0, MAX_PROPOSED_REF_COUNT),
      language,
      previousQuestions: history.filter(({ role }) => role === 'user').map(({ text }) => text),
    })
    .catch((cause: unknown) => {
      throw new ApiError('server_error', 'searching the database failed', { cause });
    });
}

/** Resolves to undefined when the model fails or is slow: the first search then has to do. */
export async function rewriteQuery(
  model: ChatModel,
  request: ChatRequest,
  signal: AbortSignal,
): Promise<SearchPlan | undefined> {
  // Node 20 can garbage-collect an AbortSignal.timeout that only AbortSignal.any refers to.
  const timeoutController = new AbortController();
  const timer = setTimeout(() => {
    timeoutController.abort();
  }, REWRITE_TIMEOUT_MS);
  try {
    const rewriteSignal = AbortSignal.any([signal, timeoutController.signal]);
    return await model.generateJson(createRewriteRequest(request), rewriteSignal);
  } catch {
    signal.throwIfAborted();
    return undefined;
  } finally {
    clearTimeout(timer);
  }
}
