import { LANGUAGES } from '@companion/contracts/language';
import { getArabicVerses, getTranslatedVerses } from '@companion/scripture/quran-text';
import { SURAHS } from '@companion/scripture/surahs';
import { createContentAssets, resolveContentPath } from '../content-assets';
import type { GeneratedFiles, GenerateStep } from '../generate-step';

function createFiles(): GeneratedFiles {
  const assets: Record<string, readonly string[]> = {};
  for (const { number } of SURAHS) {
    assets[`uthmani/${number}`] = getArabicVerses(number);
    for (const language of LANGUAGES)
      assets[`${language}/${number}`] = getTranslatedVerses(number, language);
  }
  return createContentAssets(assets);
}

export const step: GenerateStep = {
  modulePath: import.meta.filename,
  outputDirectory: resolveContentPath('quran'),
  inputPaths: [],
  createFiles,
};
