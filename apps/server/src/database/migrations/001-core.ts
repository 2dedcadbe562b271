import type { ReportRequest } from '@companion/contracts/reports';
import { sql, type Generated, type Migration } from 'kysely';

export interface CoreTables {
  server_secrets: { name: string; value: string };
  /** The layout that rate-limiter-flexible expects. `expire` is in epoch milliseconds. */
  rate_limits: { key: string; points: number; expire: number | null };
  /** Holds a date, not a time, so that a report cannot be matched to a request in a proxy's log. */
  reports: Omit<ReportRequest, 'topicId' | 'school'> & {
    id: Generated<string>;
    reported_on: Generated<Date>;
  };
}

export const coreMigration: Migration = {
  async up(database) {
    await sql`
      CREATE TABLE server_secrets (name text PRIMARY KEY, value text NOT NULL);
      CREATE TABLE rate_limits (
        key varchar(255) PRIMARY KEY,
        points integer NOT NULL DEFAULT 0,
        expire bigint
      );
      CREATE TABLE reports (
        id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
        reported_on date NOT NULL DEFAULT current_date,
        reason text NOT NULL,
        feature text NOT NULL,
        language text NOT NULL,
        refs text[] NOT NULL
      );
    `.execute(database);
  },
};
