import type { HadithGrade } from '@companion/contracts/evidence';
import type { Language } from '@companion/contracts/language';
import { sql, type Migration } from 'kysely';

export interface QuotableTextTables {
  /** Every published wording of every report, weak ones included. Only the quote check reads it. */
  quotable_texts: {
    language: Language | 'ar';
    /** The document ID in the postings of `language`. */
    id: number;
    ref: string;
    text: string;
    /** Null for an admitted hadith, whose grades are in its evidence. */
    unadmitted_grades: HadithGrade[] | null;
  };
}

export const quotableTextsMigration: Migration = {
  async up(database) {
    await sql`
      CREATE TABLE quotable_texts (
        language text,
        id integer,
        ref text NOT NULL,
        text text NOT NULL,
        unadmitted_grades jsonb,
        PRIMARY KEY (language, id)
      );
    `.execute(database);
  },
};
