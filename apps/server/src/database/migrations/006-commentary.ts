import type { HadithTranslation } from '@companion/contracts/evidence';
import type { Language } from '@companion/contracts/language';
import { sql, type Migration } from 'kysely';

export interface CommentaryTables {
  hadith_translations: { ref: string; language: Language; translation: HadithTranslation };
  /** In English. */
  tafsir: { surah_number: number; first_verse: number; last_verse: number; text: string };
}

export const commentaryMigration: Migration = {
  async up(database) {
    await sql`
      CREATE TABLE hadith_translations (
        ref text,
        language text,
        translation jsonb NOT NULL,
        PRIMARY KEY (ref, language)
      );
      CREATE TABLE tafsir (
        surah_number integer,
        first_verse integer,
        last_verse integer NOT NULL,
        text text NOT NULL,
        PRIMARY KEY (surah_number, first_verse)
      );
    `.execute(database);
  },
};
