import type { TafsirComment } from '@companion/scripture/quran-commentary';
import { SURAHS } from '@companion/scripture/surahs';
import type { Database } from '../../database/database';
import { insertRows } from '../../database/insert-rows';
import { listMissingFiles } from './corpus-files';
import { indexTexts } from './index-texts';
import { getTafsirFile, readTafsir, TAFSIR_LANGUAGES } from './read-tafsir';

export const TAFSIR_FILES = TAFSIR_LANGUAGES.map(getTafsirFile);

/** One text for each verse of the Qur'an. The verses of a group share their comment. */
function listVerseTexts(comments: TafsirComment[]): string[] {
  const textsBySurah = SURAHS.map(({ verseCount }) => new Array<string>(verseCount).fill(''));
  for (const { surahNumber, firstVerse, lastVerse, text } of comments) {
    textsBySurah[surahNumber - 1]?.fill(text, firstVerse - 1, lastVerse);
  }
  return textsBySurah.flat();
}

async function replaceComments(database: Database, comments: TafsirComment[]): Promise<void> {
  const rows = comments.map(({ surahNumber, firstVerse, lastVerse, text }) => ({
    surah_number: surahNumber,
    first_verse: firstVerse,
    last_verse: lastVerse,
    text,
  }));
  await database.deleteFrom('tafsir').execute();
  await insertRows(database, 'tafsir', rows);
}

/** Indexes each language for search, and stores the English for the models. */
export async function importTafsir(
  database: Database,
  corpusDirectory: string,
): Promise<undefined> {
  for (const language of TAFSIR_LANGUAGES) {
    const isMissing = listMissingFiles(corpusDirectory, [getTafsirFile(language)]).length > 0;
    const comments = isMissing ? [] : readTafsir(corpusDirectory, language);
    await indexTexts(database, `tafsir-${language}`, listVerseTexts(comments), language);
    if (language === 'en') await replaceComments(database, comments);
  }
}
