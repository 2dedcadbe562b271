import { createContentAssets, resolveContentPath } from '../content-assets';
import type { GenerateStep } from '../generate-step';
import { createSearchIndexes } from '../quran/search-indexes';

export const step: GenerateStep = {
  modulePath: import.meta.filename,
  outputDirectory: resolveContentPath('quran_search'),
  inputPaths: [],
  createFiles: () => createContentAssets(createSearchIndexes()),
};
