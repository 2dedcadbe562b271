import { LANGUAGES, type Language } from '@companion/contracts/language';
import { getHadithSummary } from '@companion/scripture/hadith-summaries';
import type { Database } from '../../database/database';
import { insertRows } from '../../database/insert-rows';
import { findGradeConflicts, type GradeConflicts } from './grade-conflicts';
import { indexTexts } from './index-texts';
import { readAdmittedHadith, type AdmittedHadith } from './read-hadith';
import { readHadithTranslations } from './read-hadith-translations';

function getSummaryText(ref: string, language: Language): string {
  return getHadithSummary(ref)?.summary[language] ?? '';
}

async function importTranslations(
  database: Database,
  corpusDirectory: string,
  admittedHadith: AdmittedHadith[],
  language: Language,
): Promise<void> {
  const { findTranslation, getSearchText } = readHadithTranslations(corpusDirectory, language);
  const rows = admittedHadith.flatMap(({ evidence }) => {
    const translation = findTranslation(evidence);
    return translation ? { ref: evidence.ref, language, translation } : [];
  });
  await insertRows(database, 'hadith_translations', rows);

  const texts = admittedHadith.map(({ evidence }) =>
    `${getSearchText(evidence)}\n${getSummaryText(evidence.ref, language)}`.trim(),
  );
  await indexTexts(database, `hadith-${language}`, texts, language);
}

export async function importHadith(
  database: Database,
  corpusDirectory: string,
): Promise<GradeConflicts> {
  const admittedHadith = readAdmittedHadith(corpusDirectory);
  await database.deleteFrom('hadith').execute();
  await insertRows(
    database,
    'hadith',
    admittedHadith.map(({ evidence }, id) => ({ id, ref: evidence.ref, evidence })),
  );

  // The book title and our summary add modern words that the translation may lack.
  const texts = admittedHadith.map(({ evidence, bookTitle }) =>
    [evidence.text, bookTitle, getSummaryText(evidence.ref, 'en')].join('\n'),
  );
  await indexTexts(database, 'hadith', texts, 'en');

  await database.deleteFrom('hadith_translations').execute();
  for (const language of LANGUAGES) {
    await importTranslations(database, corpusDirectory, admittedHadith, language);
  }
  return findGradeConflicts(admittedHadith);
}
