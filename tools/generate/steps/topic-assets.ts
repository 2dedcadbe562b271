import { LANGUAGES, type Language } from '@companion/contracts/language';
import {
  getTopicIndex,
  getTranslations,
  listTopics,
} from '@companion/knowledge-base/bundled-library';
import { localizeTopic, type CatalogEntry } from '@companion/knowledge-base/topic-schema';
import { createContentAssets, resolveContentPath } from '../content-assets';
import type { GenerateStep } from '../generate-step';

function createCatalog(userLanguage: Language): CatalogEntry[] {
  return listTopics()
    .map((topic) => localizeTopic(topic, userLanguage, getTranslations(userLanguage)))
    .map(({ id, subject, quranRefs, language, text: { title } }) => ({
      id,
      subject,
      quranRefs,
      language,
      title,
    }));
}

export const step: GenerateStep = {
  modulePath: import.meta.filename,
  outputDirectory: resolveContentPath('topics'),
  inputPaths: [],
  createFiles() {
    const valuesByPath: Record<string, unknown> = { topics: listTopics() };
    for (const language of LANGUAGES) {
      valuesByPath[`${language}/catalog`] = createCatalog(language);
      valuesByPath[`${language}/index`] = getTopicIndex(language);
      valuesByPath[`${language}/translations`] = getTranslations(language);
    }
    return createContentAssets(valuesByPath);
  },
};
