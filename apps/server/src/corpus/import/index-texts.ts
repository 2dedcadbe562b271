import type { Language } from '@companion/contracts/language';
import type { Database } from '../../database/database';
import { replaceIndex, type IndexName } from '../postings';
import { analyzeTexts, extractNativeTerms } from '../text-analysis/analyze-text';

/** `texts[id]` belongs to the verse or hadith with that `id`, and may be empty. */
export async function indexTexts(
  database: Database,
  indexName: IndexName,
  texts: string[],
  language: Language | 'ar',
): Promise<void> {
  const getAnalysis = language === 'en' ? await analyzeTexts(database, texts) : undefined;
  const documents = texts.map(
    (text) => getAnalysis?.(text).terms ?? extractNativeTerms(text, language),
  );
  await replaceIndex(database, indexName, documents);
}
