import type { HadithEvidence } from '@companion/contracts/evidence';
import type { Language } from '@companion/contracts/language';
import { sql, type ColumnType, type Migration } from 'kysely';

export interface CorpusTables {
  /** The hash of the inputs from which each part of the corpus was last imported. */
  corpus_imports: { part: string; fingerprint: string };
  verses: {
    id: number;
    surah_number: number;
    verse_number: number;
    arabic_text: string;
    translations: Record<Language, string>;
  };
  /** Admitted hadith only. */
  hadith: { id: number; ref: string; evidence: HadithEvidence };
  /** `entries` packs the ID and the BM25 weight of each verse or hadith that contains `term`. */
  postings: { index_name: string; term: string; entries: ColumnType<Buffer, string> };
}

export const corpusMigration: Migration = {
  async up(database) {
    await sql`
      CREATE TABLE corpus_imports (part text PRIMARY KEY, fingerprint text NOT NULL);
      CREATE TABLE verses (
        id integer PRIMARY KEY,
        surah_number integer NOT NULL,
        verse_number integer NOT NULL,
        arabic_text text NOT NULL,
        translations jsonb NOT NULL,
        UNIQUE (surah_number, verse_number)
      );
      CREATE TABLE hadith (id integer PRIMARY KEY, ref text NOT NULL UNIQUE, evidence jsonb NOT NULL);
      CREATE TABLE postings (
        index_name text,
        term text,
        entries bytea NOT NULL,
        PRIMARY KEY (index_name, term)
      );
    `.execute(database);
  },
};
