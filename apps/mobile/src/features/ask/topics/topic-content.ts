import type { Answer } from '@companion/contracts/chat';
import type { HadithEvidence, HadithTranslation } from '@companion/contracts/evidence';
import type { Language } from '@companion/contracts/language';
import type { TopicIndex } from '@companion/knowledge-base/search/topic-index';
import type { TopicQuery } from '@companion/knowledge-base/search/topic-matcher';
import { createTopicAnswer } from '@companion/knowledge-base/topic-answer';
import {
  localizeTopic,
  type LocalizedTopic,
  type Topic,
  type TopicText,
} from '@companion/knowledge-base/topic-schema';
import { parseQuranRef, type VerseRange } from '@companion/scripture/source-ref';
import { useLanguage } from '../../../i18n/language-context';
import type { BundledContent } from '../../../ports/bundled-content';
import {
  listEvidencePaths,
  mapContent,
  selectQuranEvidence,
  useContent,
  useContents,
  type ContentState,
} from '../../../services/content';
import { getIndexPath, getMatcher } from './matcher-cache';
import { selectTopics } from './use-catalog';

const TOPICS_PATH = 'topics/topics';

/** The files that `listAnswerPaths` names. `surahs` has two editions for each verse range. */
type AnswerContent = [
  translations: Record<string, TopicText>,
  hadith: HadithEvidence[],
  hadithTranslations: Record<string, HadithTranslation>,
  ...surahs: string[][],
];

function getTranslationsPath(language: Language): string {
  return `topics/${language}/translations`;
}

function listVerseRanges(topic: Topic): VerseRange[] {
  return topic.quranRefs.flatMap((ref) => parseQuranRef(ref) ?? []);
}

function listAnswerPaths(topic: Topic, language: Language): string[] {
  return [
    getTranslationsPath(language),
    'topic_hadith/evidence',
    `topic_hadith/${language}`,
    ...listVerseRanges(topic).flatMap((range) => listEvidencePaths(range, language)),
  ];
}

function assembleAnswer(topic: Topic, language: Language, content: AnswerContent): Answer {
  const [translations, hadith, hadithTranslations, ...surahs] = content;
  return createTopicAnswer(localizeTopic(topic, language, translations), {
    quran: listVerseRanges(topic).map((range, index) =>
      selectQuranEvidence(range, language, surahs.slice(2 * index, 2 * index + 2)),
    ),
    hadith: topic.hadithRefs
      .flatMap((hadithRef) => hadith.find(({ ref }) => ref === hadithRef) ?? [])
      .map((evidence) => ({ ...evidence, translation: hadithTranslations[evidence.ref] })),
  });
}

/** Resolves to undefined unless a topic matches `query` strongly. It needs no network. */
export async function findLibraryAnswer(
  bundledContent: BundledContent,
  query: TopicQuery,
): Promise<Answer | undefined> {
  const index = (await bundledContent.readJson(getIndexPath(query))) as TopicIndex;
  const [match] = getMatcher(index)(query);
  if (!match?.isStrongMatch) return undefined;

  const topics = (await bundledContent.readJson(TOPICS_PATH)) as Topic[];
  const topic = topics.find(({ id }) => id === match.topicId);
  if (!topic) return undefined;
  const content = await Promise.all(
    listAnswerPaths(topic, query.language).map((path) => bundledContent.readJson(path)),
  );
  return assembleAnswer(topic, query.language, content as AnswerContent);
}

/** The value is undefined when no topic has `topicId`. */
export function useTopicAnswer(topicId: string): ContentState<Answer | undefined> {
  const language = useLanguage();
  const topics = useContent<Topic[]>(TOPICS_PATH);
  const topic = topics.value?.find(({ id }) => id === topicId);
  const content = useContents<AnswerContent>(topic ? listAnswerPaths(topic, language) : []);
  if (!topic) return mapContent(topics, () => undefined);
  return mapContent(content, (value) => assembleAnswer(topic, language, value));
}

/** The topics without their evidence, in the order of `topicIds`. */
export function useLocalizedTopics(topicIds: string[]): ContentState<LocalizedTopic[]> {
  const language = useLanguage();
  const content = useContents<[Topic[], Record<string, TopicText>]>([
    TOPICS_PATH,
    getTranslationsPath(language),
  ]);
  return mapContent(content, ([topics, translations]) =>
    selectTopics(topics, topicIds).map((topic) => localizeTopic(topic, language, translations)),
  );
}
