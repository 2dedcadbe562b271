import type { ChatEvent, ChatRequest } from '@companion/contracts/chat';
import { getTopic, matchTopics } from '@companion/knowledge-base/bundled-library';
import { createTopicAnswer } from '@companion/knowledge-base/topic-answer';
import type { LocalizedTopic } from '@companion/knowledge-base/topic-schema';
import { getQuranEvidence } from '@companion/scripture/quran-text';
import type { AnswerDependencies, AnswerOptions } from './answer-job';
import { listPreviousQuestions } from './find-candidates';
import { getNotice } from './notices';

/** The topic that answers `request` without a model, by the same rule as in the app. */
export function findAnsweringTopic(
  request: ChatRequest,
  { speech }: AnswerOptions,
): LocalizedTopic | undefined {
  const { question, language, photoContext, skipTopicAnswer } = request;
  if (skipTopicAnswer) return undefined;
  const [match] = matchTopics({
    question,
    language,
    previousQuestions: listPreviousQuestions(request),
    hasPhoto: Boolean(photoContext),
  });
  const topic = match?.isStrongMatch ? getTopic(match.topicId, language) : undefined;
  // The app labels an untranslated topic, but a voice must not switch to English.
  return speech && topic?.language !== language ? undefined : topic;
}

export async function* answerFromLibrary(
  { corpus, metrics }: AnswerDependencies,
  { language }: ChatRequest,
  topic: LocalizedTopic,
  { speech }: AnswerOptions,
): AsyncGenerator<ChatEvent> {
  const hadith = await Promise.all(
    topic.hadithRefs.map((ref) => corpus.getHadithEvidence(ref, language)),
  );
  const sources = {
    quran: topic.quranRefs.map((ref) => getQuranEvidence(ref, language)),
    hadith: hadith.filter((evidence) => evidence !== undefined),
  };
  const answer = createTopicAnswer(topic, sources);
  metrics.libraryAnswers.inc();

  yield { event: 'sources', data: sources };
  const sentences = new Intl.Segmenter(language, { granularity: 'sentence' }).segment(
    answer.summary,
  );
  for (const { segment } of sentences) {
    speech?.addSentence(segment.trim());
    yield { event: 'summary_delta', data: { text: segment } };
  }
  if (answer.needsReferral) speech?.addSentence(getNotice('referral', language));
  yield { event: 'answer', data: answer };
}
