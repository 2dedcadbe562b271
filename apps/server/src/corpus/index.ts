import type { HadithEvidence } from '@companion/contracts/evidence';
import type { Language } from '@companion/contracts/language';
import { hasPublishedTranslations } from '@companion/scripture/quran-editions';
import { HADITH_COLLECTIONS } from '@companion/scripture/source-ref';
import type { Database } from '../database/database';
import { listMissingFiles, TRANSLATION_FILES } from './import/corpus-files';
import type { GradeConflicts } from './import/grade-conflicts';
import { importCorpus } from './import/import-corpus';
import { TAFSIR_FILES } from './import/import-tafsir';
import { getHadithFiles } from './import/read-hadith';
import { HADITH_TRANSLATION_FILES } from './import/read-hadith-translations';
import { createQuotationVerifier, type QuotationVerifier } from './quotations';
import type { HadithText } from './quotations/hadith-search';
import { createQuoteChecker, type QuoteChecker } from './quote-check';
import { findHadith } from './search/hadith-search';
import { createRetriever, type Retriever } from './search/retrieve-candidates';
import { createVerseMatcher, type VerseMatcher } from './verse-matching';
import { createVerseNotesReader, type VerseNotesReader } from './verse-notes';

export type { Candidates } from './search/retrieve-candidates';

export interface Corpus extends QuotationVerifier, Pick<VerseMatcher, 'findVerseMatches'> {
  /** The result of `listMissingCorpusFiles` at import. */
  missingFiles: string[];
  /** Present when this process imported the hadith. */
  gradeConflicts?: GradeConflicts;
  retrieveCandidates: Retriever;
  readVerseNotes: VerseNotesReader;
  checkQuote: QuoteChecker;
  /** Resolves to undefined when `ref` is malformed, missing or not admitted. */
  getHadithEvidence: (ref: string, language: Language) => Promise<HadithEvidence | undefined>;
}

/**
 * Relative paths of the files that the production server needs and lacks. The translations are
 * bundled, so they also count as missing when the server was built without them.
 */
export function listMissingCorpusFiles(corpusDirectory: string): string[] {
  const translationFiles = Object.values(TRANSLATION_FILES);
  return [
    ...(hasPublishedTranslations()
      ? listMissingFiles(corpusDirectory, translationFiles)
      : translationFiles),
    ...listMissingFiles(corpusDirectory, HADITH_COLLECTIONS.flatMap(getHadithFiles)),
    ...listMissingFiles(corpusDirectory, [...HADITH_TRANSLATION_FILES, ...TAFSIR_FILES]),
  ];
}

/** Our summaries are left out: their wording must never verify a quotation. */
async function listHadithTexts(database: Database): Promise<HadithText[]> {
  const rows = await database.selectFrom('hadith').select('evidence').orderBy('id').execute();
  return rows.map(({ evidence: { ref, arabicText, text, isSummary } }) => ({
    ref,
    arabicText,
    englishText: isSummary ? '' : text,
  }));
}

/** Imports what is in `corpusDirectory`, which may not exist. Idempotent and safe across replicas. */
export async function prepareCorpus(database: Database, corpusDirectory: string): Promise<Corpus> {
  const gradeConflicts = await importCorpus(database, corpusDirectory);
  const verseMatcher = createVerseMatcher();
  const verifier = createQuotationVerifier(await listHadithTexts(database), verseMatcher);
  const getHadithEvidence: Corpus['getHadithEvidence'] = async (ref, language) =>
    (await findHadith(database, [ref], language))[0];
  return {
    missingFiles: listMissingCorpusFiles(corpusDirectory),
    gradeConflicts,
    retrieveCandidates: await createRetriever(database),
    getHadithEvidence,
    readVerseNotes: createVerseNotesReader(database, corpusDirectory),
    findVerseMatches: verseMatcher.findVerseMatches,
    ...verifier,
    checkQuote: createQuoteChecker({ database, ...verseMatcher, ...verifier }, getHadithEvidence),
  };
}
