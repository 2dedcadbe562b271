import { sql, type Insertable } from 'kysely';
import type { Database } from './database';
import type { CorpusTables } from './migrations/002-corpus';
import type { CommentaryTables } from './migrations/006-commentary';
import type { QuotableTextTables } from './migrations/007-quotable-texts';

type ImportedTables = CorpusTables & CommentaryTables & QuotableTextTables;

const BATCH_ROW_COUNT = 2000;

/** Sends each batch as one JSON parameter, because a statement may have only 65,535 parameters. */
export async function insertRows<Table extends keyof ImportedTables>(
  database: Database,
  table: Table,
  rows: Insertable<ImportedTables[Table]>[],
): Promise<void> {
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_ROW_COUNT) {
    const batch = JSON.stringify(rows.slice(startIndex, startIndex + BATCH_ROW_COUNT));
    await sql`
      INSERT INTO ${sql.table(table)}
      SELECT * FROM jsonb_populate_recordset(NULL::${sql.table(table)}, ${batch}::jsonb)
    `.execute(database);
  }
}
