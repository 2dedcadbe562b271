import { LANGUAGES, type Language } from '@companion/contracts/language';
import { gradeHadith } from '@companion/scripture/hadith-grading';
import { HADITH_COLLECTIONS } from '@companion/scripture/source-ref';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { insertRows } from '../../database/insert-rows';
import type { QuotableTextTables } from '../../database/migrations/007-quotable-texts';
import { replaceIndex } from '../postings';
import { listWordingTerms } from '../quotations/normalize-wording';
import { listMissingFiles } from './corpus-files';
import { getHadithFiles, readHadithRows, type HadithRow } from './read-hadith';

type QuotableText = Omit<QuotableTextTables['quotable_texts'], 'language' | 'id'>;

/** The languages that the collections themselves have. */
const COLLECTION_FIELDS: Partial<Record<Language | 'ar', 'arabicText' | 'text'>> = {
  ar: 'arabicText',
  en: 'text',
};

function readUnadmittedRows(corpusDirectory: string): HadithRow[] {
  return HADITH_COLLECTIONS.filter(
    (collection) => listMissingFiles(corpusDirectory, getHadithFiles(collection)).length === 0,
  ).flatMap((collection) =>
    readHadithRows(corpusDirectory, collection).filter(
      ({ grades }) => !gradeHadith(collection, grades),
    ),
  );
}

/** Our summaries are left out: their wording must never verify a quotation. */
async function listCollectionTexts(
  database: Database,
  unadmittedRows: HadithRow[],
  field: 'arabicText' | 'text',
): Promise<QuotableText[]> {
  const { rows } = await sql<QuotableText>`
    SELECT ref, evidence ->> ${field}::text AS text, NULL AS unadmitted_grades
    FROM hadith
    WHERE ${field === 'arabicText'} OR evidence ->> 'isSummary' = 'false'
    ORDER BY id
  `.execute(database);
  return rows.concat(
    unadmittedRows.map((row) => ({
      ref: row.ref,
      text: row[field],
      unadmitted_grades: row.grades,
    })),
  );
}

/** Parallel narrations share a translation, which is listed under the one that has its wording. */
async function listTranslations(
  database: Database,
  language: Language | 'ar',
): Promise<QuotableText[]> {
  const { rows } = await sql<QuotableText>`
    SELECT DISTINCT ON (md5(translation ->> 'text'))
      ref, translation ->> 'text' AS text, NULL AS unadmitted_grades
    FROM hadith_translations JOIN hadith USING (ref)
    WHERE language = ${language}
    ORDER BY md5(translation ->> 'text'), translation ? 'variantArabicText', id
  `.execute(database);
  return rows;
}

/** Reads the tables that `importHadith` fills, so it must run after it. */
export async function importQuotableTexts(
  database: Database,
  corpusDirectory: string,
): Promise<undefined> {
  const unadmittedRows = readUnadmittedRows(corpusDirectory);
  await database.deleteFrom('quotable_texts').execute();
  for (const language of ['ar', ...LANGUAGES] as const) {
    const field = COLLECTION_FIELDS[language];
    const rows = [
      ...(field ? await listCollectionTexts(database, unadmittedRows, field) : []),
      ...(await listTranslations(database, language)),
    ].map((row, id) => ({ ...row, language, id }));
    await insertRows(database, 'quotable_texts', rows);
    const documents = rows.map(({ text }) => listWordingTerms(text));
    await replaceIndex(database, `wording-${language}`, documents);
  }
}
