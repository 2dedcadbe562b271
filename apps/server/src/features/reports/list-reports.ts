import type { ReportRequest } from '@companion/contracts/reports';
import type { School } from '@companion/contracts/school';
import { sql } from 'kysely';
import type { Database } from '../../database/database';

interface StoredReport extends Omit<ReportRequest, 'topicId' | 'school'> {
  /** YYYY-MM-DD. */
  date: string;
  topicId: string | null;
  school: School | null;
}

/** Newest first. */
export function listReports(database: Database, limit: number): Promise<StoredReport[]> {
  return database
    .selectFrom('reports')
    .select([
      sql<string>`reported_on::text`.as('date'),
      'feature',
      'reason',
      'language',
      'topic_id as topicId',
      'school',
      'refs',
    ])
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}
