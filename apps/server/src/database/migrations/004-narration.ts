import { sql, type Migration } from 'kysely';

export interface NarrationTables {
  /** Speech of the bundled stories, which is the same for every user. */
  narration_clips: {
    /** "<story ID>/<page index>/<language>" */
    page_key: string;
    /** SHA-256 of the text, voice and model. A clip with another value is replaced. */
    fingerprint: string;
    wav: Buffer;
  };
}

export const narrationMigration: Migration = {
  async up(database) {
    await sql`
      CREATE TABLE narration_clips (
        page_key text PRIMARY KEY,
        fingerprint text NOT NULL,
        wav bytea NOT NULL
      )
    `.execute(database);
  },
};
