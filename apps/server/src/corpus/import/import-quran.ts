import { LANGUAGES, type Language } from '@companion/contracts/language';
import { getImlaiVerses } from '@companion/scripture/quran-imlai-text';
import { getArabicVerses, getTranslatedVerses } from '@companion/scripture/quran-text';
import { SURAHS } from '@companion/scripture/surahs';
import type { Database } from '../../database/database';
import { insertRows } from '../../database/insert-rows';
import type { CorpusTables } from '../../database/migrations/002-corpus';
import {
  listMissingFiles,
  readCorpusFile,
  TRANSLATION_FILES,
  verseFileSchema,
} from './corpus-files';
import { indexTexts } from './index-texts';

function getTranslations(surahNumber: number, verseIndex: number): Record<Language, string> {
  const entries = LANGUAGES.map((language) => [
    language,
    getTranslatedVerses(surahNumber, language)[verseIndex],
  ]);
  return Object.fromEntries(entries) as Record<Language, string>;
}

/** The generated text, so that the server and the app show the same words. */
export function listVerseRows(): CorpusTables['verses'][] {
  return SURAHS.flatMap(({ number }) =>
    getArabicVerses(number).map((arabicText, verseIndex) => ({
      surah_number: number,
      verse_number: verseIndex + 1,
      arabic_text: arabicText,
      translations: getTranslations(number, verseIndex),
    })),
  ).map((verse, id) => ({ id, ...verse }));
}

/** The English translator's footnotes name subjects that a verse only implies. */
export function readFootnotes(corpusDirectory: string): string[][] {
  if (listMissingFiles(corpusDirectory, [TRANSLATION_FILES.en]).length > 0) return [];
  const surahs = readCorpusFile(corpusDirectory, TRANSLATION_FILES.en, verseFileSchema);
  return surahs.map((verses) => verses.map(({ footnotes }) => footnotes ?? ''));
}

export async function importQuran(database: Database, corpusDirectory: string): Promise<undefined> {
  const verses = listVerseRows();
  await database.deleteFrom('verses').execute();
  await insertRows(database, 'verses', verses);

  for (const language of LANGUAGES) {
    const texts = verses.map(({ translations }) => translations[language]);
    await indexTexts(database, `quran-${language}`, texts, language);
  }
  await indexTexts(database, 'quran-footnotes', readFootnotes(corpusDirectory).flat(), 'en');

  const imlaiTexts = SURAHS.flatMap(({ number }) => getImlaiVerses(number));
  await indexTexts(database, 'quran-ar', imlaiTexts, 'ar');
}
