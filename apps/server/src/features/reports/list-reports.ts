import type { ReportRequest } from '@companion/contracts/reports';
import { sql } from 'kysely';
import type { Database } from '../../database/database';

interface StoredReport extends ReportRequest {
  /** YYYY-MM-DD. */
  date: string;
}

/** Newest first. */
export function listReports(database: Database, limit: number): Promise<StoredReport[]> {
  return database
    .selectFrom('reports')
    .select([sql<string>`reported_on::text`.as('date'), 'feature', 'reason', 'language', 'refs'])
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}
