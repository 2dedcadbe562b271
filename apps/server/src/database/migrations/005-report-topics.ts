import type { School } from '@companion/contracts/school';
import { sql, type Migration } from 'kysely';

export interface ReportTopicTables {
  reports: { topic_id: string | null; school: School | null };
}

export const reportTopicsMigration: Migration = {
  async up(database) {
    await sql`ALTER TABLE reports ADD COLUMN topic_id text, ADD COLUMN school text`.execute(
      database,
    );
  },
};
