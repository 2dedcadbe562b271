import type { Answer, AnswerTopic, Sources } from '@companion/contracts/chat';
import { mapSchools } from '@companion/contracts/school';
import { getSchoolSource } from './position';
import type { LocalizedTopic } from './topic-schema';

export function createAnswerTopic({ id, text, positions, isAgreed }: LocalizedTopic): AnswerTopic {
  return {
    id,
    title: text.title,
    isAgreed: isAgreed ?? false,
    schools: mapSchools((school) => text.positions?.[school] ?? ''),
    schoolSources: mapSchools((school) => (positions ? getSchoolSource(positions[school]) : null)),
  };
}

/** `sources` is the evidence that `topic.quranRefs` and `topic.hadithRefs` name. */
export function createTopicAnswer(topic: LocalizedTopic, sources: Sources): Answer {
  const answerTopic = createAnswerTopic(topic);
  return {
    ...sources,
    language: topic.language,
    summary: topic.text.summary,
    schools: answerTopic.schools,
    schoolSources: answerTopic.schoolSources,
    topicTitle: answerTopic.title,
    topics: [answerTopic],
    isOutsideFiqh: topic.kind === 'belief',
    needsReferral: topic.needsReferral,
    isFromLibrary: true,
  };
}
