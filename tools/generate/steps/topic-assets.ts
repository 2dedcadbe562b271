import { LANGUAGES, type Language } from '@companion/contracts/language';
import {
  getTopicIndex,
  getTranslations,
  listTopics,
} from '@companion/knowledge-base/bundled-library';
import { createCatalogEntry, type CatalogEntry } from '@companion/knowledge-base/catalog';
import { localizeTopic } from '@companion/knowledge-base/topic-schema';
import { createContentAssets, resolveContentPath } from '../content-assets';
import type { GenerateStep } from '../generate-step';

function createCatalog(language: Language): CatalogEntry[] {
  return listTopics()
    .map((topic) => localizeTopic(topic, language, getTranslations(language)))
    .map(createCatalogEntry);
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
