import { LANGUAGES, type Language } from '@companion/contracts/language';
import { listTopicRefs, type Topic } from '@companion/knowledge-base/topic-schema';
import { readTopics, readTranslations } from '../../generate/library/topic-files';
import type { CheckResult, ContentCheck } from '../content-check';
import { readManualPages } from '../manual-pages';
import { verifyCitations } from '../verify-citations';
import { verifyCoverage } from '../verify-coverage';
import { verifyRefs } from '../verify-refs';
import { verifyTopicTranslation } from '../verify-translations';

function verifyTranslations(topics: Topic[], language: Language): CheckResult {
  const translations = readTranslations(language);
  return {
    counts: { [`in ${language}`]: translations.size },
    failures: [...translations].flatMap(([topicId, translation]) => {
      const topic = topics.find(({ id }) => id === topicId);
      const failures = topic ? verifyTopicTranslation(topic, translation) : ['is not a topic'];
      return failures.map((failure) => `${topicId}, ${language}: ${failure}`);
    }),
  };
}

export const verifyContent: ContentCheck = (context) => {
  const topics = readTopics();
  const results = [
    verifyCoverage(topics),
    verifyRefs(
      context,
      topics.map((topic) => ({ id: topic.id, refs: listTopicRefs(topic) })),
    ),
    verifyCitations(topics, readManualPages(context.corpusDirectory)),
    ...LANGUAGES.filter((language) => language !== 'en').map((language) =>
      verifyTranslations(topics, language),
    ),
  ];
  return {
    counts: Object.fromEntries(results.flatMap(({ counts }) => Object.entries(counts))),
    failures: results.flatMap(({ failures }) => failures),
  };
};
