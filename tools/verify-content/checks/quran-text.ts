import { getArabicVerses } from '@companion/scripture/quran-text';
import {
  readCorpusFile,
  verseFileSchema,
} from '../../../apps/server/src/corpus/import/corpus-files';
import type { ContentCheck } from '../content-check';
import { verifyArabicText } from '../verify-arabic-text';

export const verifyContent: ContentCheck = ({ corpusDirectory }) => {
  const tanzilSurahs = readCorpusFile(corpusDirectory, 'tanzil/uthmani.json', verseFileSchema);
  return {
    counts: { surahs: tanzilSurahs.length, verses: tanzilSurahs.flat().length },
    failures: tanzilSurahs.flatMap((tanzilVerses, surahIndex) =>
      verifyArabicText(
        surahIndex + 1,
        getArabicVerses(surahIndex + 1),
        tanzilVerses.map(({ text }) => text),
      ),
    ),
  };
};
