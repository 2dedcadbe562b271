import { LANGUAGES, type Language } from '@companion/contracts/language';
import { getImlaiVerses } from '@companion/scripture/quran-imlai-text';
import { getArabicVerses, getTranslatedVerses } from '@companion/scripture/quran-text';
import { SURAHS } from '@companion/scripture/surahs';
import type { Database } from '../../database/database';
import type { CorpusTables } from '../../database/migrations/002-corpus';
import { replaceIndex, type IndexName } from '../postings';
import { analyzeTexts, extractNativeTerms } from '../text-analysis/analyze-text';
import {
  listMissingFiles,
  readCorpusFile,
  TRANSLATION_FILES,
  verseFileSchema,
} from './corpus-files';
import { insertRows } from '../../database/insert-rows';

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

/** The English translator's footnotes name subjects that a verse only implies. They are never shown. */
export function readFootnotes(corpusDirectory: string): string[][] {
  if (listMissingFiles(corpusDirectory, [TRANSLATION_FILES.en]).length > 0) return [];
  const surahs = readCorpusFile(corpusDirectory, TRANSLATION_FILES.en, verseFileSchema);
  return surahs.map((verses) => verses.map(({ footnotes }) => footnotes ?? ''));
}

async function indexEnglishTexts(
  database: Database,
  indexName: IndexName,
  texts: string[],
): Promise<void> {
  const getAnalysis = await analyzeTexts(database, texts);
  await replaceIndex(
    database,
    indexName,
    texts.map((text) => getAnalysis(text).terms),
  );
}

export async function importQuran(database: Database, corpusDirectory: string): Promise<void> {
  const verses = listVerseRows();
  await database.deleteFrom('verses').execute();
  await insertRows(database, 'verses', verses);

  for (const language of LANGUAGES) {
    const texts = verses.map(({ translations }) => translations[language]);
    if (language === 'en') await indexEnglishTexts(database, 'quran-en', texts);
    else
      await replaceIndex(
        database,
        `quran-${language}`,
        texts.map((text) => extractNativeTerms(text, language)),
      );
  }
  await indexEnglishTexts(database, 'quran-footnotes', readFootnotes(corpusDirectory).flat());

  const imlaiTexts = SURAHS.flatMap(({ number }) => getImlaiVerses(number));
  await replaceIndex(
    database,
    'quran-ar',
    imlaiTexts.map((text) => extractNativeTerms(text, 'ar')),
  );
}
