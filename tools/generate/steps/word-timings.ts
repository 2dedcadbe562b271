import { existsSync } from 'node:fs';
import path from 'node:path';
import { getArabicVerses } from '@companion/scripture/quran-text';
import { SURAHS } from '@companion/scripture/surahs';
import { splitVerseWords } from '@companion/scripture/verse-words';
import { RECITER_IDS, type ReciterId, type VerseTimings } from '@companion/scripture/word-timings';
import { z } from 'zod';
import { readJsonFile } from '../../json-file';
import { getCorpusDirectory } from '../../repository-paths';
import { createContentAssets, resolveContentPath } from '../content-assets';
import type { GeneratedFiles, GenerateStep } from '../generate-step';
import { convertSegments } from '../quran/convert-segments';

const SOURCE_DIRECTORY = path.join(getCorpusDirectory(), 'word-timing');
const SOURCE_FILE_NAMES: Record<ReciterId, string> = {
  alafasy: 'Alafasy_128kbps.json',
  husary: 'Husary_64kbps.json',
};

const alignmentSchema = z.array(
  z.object({
    surah: z.int(),
    ayah: z.int(),
    segments: z.array(z.tuple([z.int(), z.int(), z.int(), z.int()])),
  }),
);

function createFiles(): GeneratedFiles {
  const assets: Record<string, VerseTimings[]> = {};
  for (const reciterId of RECITER_IDS) {
    const sourcePath = path.join(SOURCE_DIRECTORY, SOURCE_FILE_NAMES[reciterId]);
    if (!existsSync(sourcePath)) continue;
    const segmentsByVerseKey = new Map(
      readJsonFile(sourcePath, alignmentSchema).map(({ surah, ayah, segments }) => [
        `${surah}:${ayah}`,
        segments,
      ]),
    );
    for (const { number } of SURAHS) {
      assets[`${reciterId}/${number}`] = getArabicVerses(number).map((text, index) =>
        convertSegments(
          segmentsByVerseKey.get(`${number}:${index + 1}`) ?? [],
          splitVerseWords(text).length,
        ),
      );
    }
  }
  return createContentAssets(assets);
}

export const step: GenerateStep = {
  modulePath: import.meta.filename,
  outputDirectory: resolveContentPath('timings'),
  inputPaths: [SOURCE_DIRECTORY],
  createFiles,
};
