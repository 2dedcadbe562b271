import { existsSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '@companion/contracts/language';
import type { FootnotesByVerseNumber, TafsirComment } from '@companion/scripture/quran-commentary';
import { SURAHS } from '@companion/scripture/surahs';
import {
  getTafsirFile,
  readTafsir,
  TAFSIR_LANGUAGES,
} from '../../../apps/server/src/corpus/import/read-tafsir';
import { getCorpusDirectory } from '../../repository-paths';
import { createContentAssets, resolveContentPath } from '../content-assets';
import type { GeneratedFiles, GenerateStep } from '../generate-step';
import { readFootnotes } from '../quran/translations';

function createFiles(): GeneratedFiles {
  const corpusDirectory = getCorpusDirectory();
  const assets: Record<string, FootnotesByVerseNumber | TafsirComment[]> = {};
  for (const language of LANGUAGES) {
    readFootnotes(language, corpusDirectory).forEach((footnotes, surahIndex) => {
      if (Object.keys(footnotes).length > 0)
        assets[`footnotes/${language}/${surahIndex + 1}`] = footnotes;
    });
  }
  for (const language of TAFSIR_LANGUAGES) {
    if (!existsSync(path.join(corpusDirectory, getTafsirFile(language)))) continue;
    const comments = readTafsir(corpusDirectory, language);
    for (const { number } of SURAHS)
      assets[`tafsir/${language}/${number}`] = comments.filter(
        ({ surahNumber }) => surahNumber === number,
      );
  }
  return createContentAssets(assets);
}

export const step: GenerateStep = {
  modulePath: import.meta.filename,
  outputDirectory: resolveContentPath('commentary'),
  inputPaths: ['quranenc', 'tafsir'].map((name) => path.join(getCorpusDirectory(), name)),
  createFiles,
};
