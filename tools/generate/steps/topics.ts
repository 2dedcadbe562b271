import { LANGUAGES, type Language } from '@companion/contracts/language';
import { buildTopicIndex } from '@companion/knowledge-base/search/topic-index';
import { localizeTopic, type Topic, type TopicText } from '@companion/knowledge-base/topic-schema';
import { resolveRepositoryPath } from '../../repository-paths';
import type { GeneratedFiles, GenerateStep } from '../generate-step';
import {
  GLOSSARY_DIRECTORY,
  readLexicons,
  readStopWords,
  SEARCH_TERM_DIRECTORY,
} from '../library/lexicons';
import { computeTopicHash } from '../library/source-hash';
import {
  readTopics,
  readTranslations,
  TOPIC_DIRECTORY,
  TRANSLATION_DIRECTORY,
} from '../library/topic-files';

/** A stale translation may state a ruling that has since been corrected, so it is left out. */
function readCurrentTranslations(topics: Topic[], language: Language): Record<string, TopicText> {
  const hashes = new Map(topics.map((topic) => [topic.id, computeTopicHash(topic)]));
  return Object.fromEntries(
    [...readTranslations(language)].filter(([id, { sourceHash }]) => sourceHash === hashes.get(id)),
  );
}

function formatLoaders(directory: string): string {
  const properties = LANGUAGES.map(
    (language) => `${language}: () => require('./${directory}/${language}.json')`,
  );
  return `${directory}: { ${properties.join(', ')} }`;
}

function formatStopWords(): string {
  const entries = LANGUAGES.map((language) => [
    language,
    Object.fromEntries([...readStopWords(language)].map((word) => [word, true])),
  ]);
  return JSON.stringify(Object.fromEntries(entries));
}

export const step: GenerateStep = {
  modulePath: import.meta.filename,
  outputDirectory: resolveRepositoryPath('packages/knowledge-base/generated/topics'),
  inputPaths: [TOPIC_DIRECTORY, TRANSLATION_DIRECTORY, GLOSSARY_DIRECTORY, SEARCH_TERM_DIRECTORY],
  createFiles() {
    const topics = readTopics();
    const files: GeneratedFiles = {
      'topics.json': JSON.stringify(topics),
      'stop-words.json': formatStopWords(),
      'loaders.cjs': `module.exports = {
  topics: () => require('./topics.json'),
  ${formatLoaders('translations')},
  ${formatLoaders('indexes')},
};
`,
      'loaders.d.cts': `type Loaders = Record<'${LANGUAGES.join("' | '")}', () => unknown>;
declare const loaders: { topics: () => unknown; translations: Loaders; indexes: Loaders };
export = loaders;
`,
    };
    for (const language of LANGUAGES) {
      const translations = readCurrentTranslations(topics, language);
      const localizedTopics = topics.map((topic) => localizeTopic(topic, language, translations));
      const index = buildTopicIndex(localizedTopics, language, readLexicons(language));
      files[`translations/${language}.json`] = JSON.stringify(translations);
      files[`indexes/${language}.json`] = JSON.stringify(index);
    }
    return files;
  },
};
