import { getHadithSummary } from '@companion/scripture/hadith-summaries';
import type { Database } from '../../database/database';
import { replaceIndex } from '../postings';
import { analyzeTexts } from '../text-analysis/analyze-text';
import { insertRows } from '../../database/insert-rows';
import { readAdmittedHadith, type AdmittedHadith } from './read-hadith';

/** The book title and our summary add modern words that the translation may lack. */
function getSearchText({ evidence, bookTitle }: AdmittedHadith): string {
  return [evidence.text, bookTitle, getHadithSummary(evidence.ref)?.summary.en ?? ''].join('\n');
}

export async function importHadith(database: Database, corpusDirectory: string): Promise<void> {
  const admittedHadith = readAdmittedHadith(corpusDirectory);
  await database.deleteFrom('hadith').execute();
  await insertRows(
    database,
    'hadith',
    admittedHadith.map(({ evidence }, id) => ({ id, ref: evidence.ref, evidence })),
  );

  const texts = admittedHadith.map(getSearchText);
  const getAnalysis = await analyzeTexts(database, texts);
  await replaceIndex(
    database,
    'hadith',
    texts.map((text) => getAnalysis(text).terms),
  );
}
