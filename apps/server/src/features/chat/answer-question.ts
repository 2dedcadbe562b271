import { isDeepStrictEqual } from 'node:util';
import type { ChatEvent, ChatRequest, Sources } from '@companion/contracts/chat';
import type { AnswerDependencies, AnswerOptions } from './answer-job';
import { describeCandidates } from './describe-candidates';
import { readVerseNotes, retrieveCandidates } from './find-candidates';
import { generateAnswer } from './generate-answer';
import { answerFromLibrary, findAnsweringTopic } from './library-answer';
import { DEFAULT_PLAN } from './prompts/plan-request';
import { requestPlan } from './request-plan';

function createSourcesEvent({ quran, hadith }: Sources): ChatEvent {
  return { event: 'sources', data: { quran, hadith } };
}

/** The app sends the conversation's latest photo with every question that follows it. */
function omitEarlierPhoto(request: ChatRequest): ChatRequest {
  return request.history.length === 0 ? request : { ...request, photoContext: undefined };
}

/**
 * The pipeline of chat, photo questions and calls. Yields `sources` (again if the plan changes
 * them), then one `summary_delta` per verified sentence, then `answer` or `refusal`.
 * A failure is thrown. The caller applies rate limits.
 */
export async function* answerQuestion(
  dependencies: AnswerDependencies,
  receivedRequest: ChatRequest,
  options: AnswerOptions,
): AsyncGenerator<ChatEvent> {
  const topic = findAnsweringTopic(receivedRequest, options);
  if (topic) {
    yield* answerFromLibrary(dependencies, receivedRequest, topic, options);
    return;
  }

  const { corpus } = dependencies;
  const firstCandidates = await retrieveCandidates(corpus, omitEarlierPhoto(receivedRequest));
  const firstSourcesEvent = createSourcesEvent(firstCandidates);
  yield firstSourcesEvent;

  const needsPlan =
    receivedRequest.photoContext || !firstCandidates.topics.some((match) => match.isStrongMatch);
  const plan = needsPlan ? await requestPlan(dependencies, receivedRequest, options) : DEFAULT_PLAN;
  const request = plan.isAboutPhoto ? receivedRequest : omitEarlierPhoto(receivedRequest);
  const candidates = needsPlan ? await retrieveCandidates(corpus, request, plan) : firstCandidates;
  const sourcesEvent = createSourcesEvent(candidates);
  if (!isDeepStrictEqual(sourcesEvent, firstSourcesEvent)) yield sourcesEvent;

  const verseNotes = await readVerseNotes(corpus, request, plan, candidates);
  const context = describeCandidates(request, candidates, verseNotes);
  yield* generateAnswer({ ...dependencies, ...options, request, plan, candidates, context });
}
