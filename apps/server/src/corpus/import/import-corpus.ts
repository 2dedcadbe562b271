import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getHadithSummary, listSummarizedRefs } from '@companion/scripture/hadith-summaries';
import { HADITH_COLLECTIONS } from '@companion/scripture/source-ref';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { GLOSSARY_FILES } from '../text-analysis/glossary';
import { TRANSLATION_FILES } from './corpus-files';
import type { GradeConflicts } from './grade-conflicts';
import hadeethEncLinks from './hadeethenc-links.json';
import { importHadith } from './import-hadith';
import { importQuotableTexts } from './import-quotable-texts';
import { importQuran, listVerseRows } from './import-quran';
import { importTafsir, TAFSIR_FILES } from './import-tafsir';
import { getHadithFiles } from './read-hadith';
import { HADITH_TRANSLATION_FILES } from './read-hadith-translations';

/** Increment when a change to the code alters the imported rows or their terms. */
const IMPORT_VERSION = 5;

interface CorpusPart {
  name: string;
  files: string[];
  /** The part's inputs that are bundled with the server. */
  getBundledData(): unknown;
  importRows(database: Database, corpusDirectory: string): Promise<GradeConflicts | undefined>;
}

const HADITH_INPUTS: Pick<CorpusPart, 'files' | 'getBundledData'> = {
  files: [...HADITH_COLLECTIONS.flatMap(getHadithFiles), ...HADITH_TRANSLATION_FILES],
  getBundledData: () => [listSummarizedRefs().map(getHadithSummary), hadeethEncLinks],
};

const CORPUS_PARTS: CorpusPart[] = [
  {
    name: 'quran',
    files: [TRANSLATION_FILES.en],
    getBundledData: listVerseRows,
    importRows: importQuran,
  },
  { name: 'tafsir', files: TAFSIR_FILES, getBundledData: () => null, importRows: importTafsir },
  { name: 'hadith', ...HADITH_INPUTS, importRows: importHadith },
  { name: 'quotable-texts', ...HADITH_INPUTS, importRows: importQuotableTexts },
];

function computeFingerprint(part: CorpusPart, corpusDirectory: string): string {
  const hash = createHash('sha256').update(
    JSON.stringify([IMPORT_VERSION, GLOSSARY_FILES, part.getBundledData()]),
  );
  for (const file of part.files) {
    const filePath = path.join(corpusDirectory, file);
    if (existsSync(filePath)) hash.update(file).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/**
 * Imports each part whose inputs changed. Replicas that start together wait for the first one's
 * lock, and replicas that are serving see the old rows until the transaction commits.
 * Resolves to undefined unless this call imported the hadith.
 */
export async function importCorpus(
  database: Database,
  corpusDirectory: string,
): Promise<GradeConflicts | undefined> {
  let gradeConflicts: GradeConflicts | undefined;
  for (const part of CORPUS_PARTS) {
    const fingerprint = computeFingerprint(part, corpusDirectory);
    await database.transaction().execute(async (transaction) => {
      await sql`SELECT pg_advisory_xact_lock(hashtext('corpus_import'))`.execute(transaction);
      const previousImport = await transaction
        .selectFrom('corpus_imports')
        .select('fingerprint')
        .where('part', '=', part.name)
        .executeTakeFirst();
      if (previousImport?.fingerprint === fingerprint) return;

      gradeConflicts = (await part.importRows(transaction, corpusDirectory)) ?? gradeConflicts;
      await transaction
        .insertInto('corpus_imports')
        .values({ part: part.name, fingerprint })
        .onConflict((conflict) => conflict.column('part').doUpdateSet({ fingerprint }))
        .execute();
      await sql`ANALYZE verses (id), hadith (id, ref), postings (index_name, term)`.execute(
        transaction,
      );
    });
  }
  return gradeConflicts;
}
