import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MUSHAF_SCRIPTS, PAGES_PER_FILE } from '@companion/scripture/mushaf-format';
import { getCorpusDirectory } from '../../repository-paths';
import { createContentAssets, resolveContentPath } from '../content-assets';
import type { GeneratedFiles, GenerateStep } from '../generate-step';
import { hasMushafFiles, MUSHAF_FILES, readMushafPages } from '../quran/mushaf-sources';
import { shapeMushaf } from '../quran/shape-mushaf';

function createFiles(): GeneratedFiles {
  const corpusDirectory = getCorpusDirectory();
  const assets: Record<string, unknown> = {};
  for (const script of MUSHAF_SCRIPTS) {
    if (!hasMushafFiles(script, corpusDirectory)) continue;
    const fontData = readFileSync(path.join(corpusDirectory, MUSHAF_FILES[script].font));
    const { outlines, pages } = shapeMushaf(readMushafPages(script, corpusDirectory), fontData);
    assets[`${script}/outlines`] = outlines;
    for (let index = 0; index < pages.length; index += PAGES_PER_FILE)
      assets[`${script}/${index / PAGES_PER_FILE}`] = pages.slice(index, index + PAGES_PER_FILE);
  }
  return createContentAssets(assets);
}

export const step: GenerateStep = {
  modulePath: import.meta.filename,
  outputDirectory: resolveContentPath('mushaf'),
  inputPaths: [path.join(getCorpusDirectory(), 'mushaf')],
  createFiles,
};
