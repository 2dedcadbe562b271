import { isDeepStrictEqual } from 'node:util';
import type { ChatEvent, ChatRequest, Sources } from '@companion/contracts/chat';
import { listSourceRefs } from './candidate-refs';
import { retrieveCandidates, rewriteQuery } from './find-candidates';
import { generateAnswer, type AnswerDependencies, type AnswerOptions } from './generate-answer';

function createSourcesEvent({ quran, hadith }: Sources): ChatEvent {
  return { event: 'sources', data: { quran, hadith } };
}

/**
 * The pipeline of chat, photo questions and calls. Yields `sources` (again if a rewritten query
 * changes them), then one `summary_delta` per checked sentence, then `answer` or `refusal`.
 * A failure is thrown. The caller applies rate limits.
 */
export async function* answerQuestion(
  dependencies: AnswerDependencies,
  request: ChatRequest,
  options: AnswerOptions,
): AsyncGenerator<ChatEvent> {
  const { corpus, models } = dependencies;
  const firstCandidates = await retrieveCandidates(corpus, request);
  yield createSourcesEvent(firstCandidates);

  const hasStrongMatch = firstCandidates.topics.some(({ isStrongMatch }) => isStrongMatch);
  const searchPlan = hasStrongMatch
    ? undefined
    : await rewriteQuery(models.chat, request, options.signal);
  const candidates = searchPlan
    ? await retrieveCandidates(corpus, request, searchPlan)
    : firstCandidates;
  if (!isDeepStrictEqual(listSourceRefs(candidates), listSourceRefs(firstCandidates))) {
    yield createSourcesEvent(candidates);
  }

  yield* generateAnswer(dependencies, request, candidates, options);
}
