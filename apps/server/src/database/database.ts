import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { StartupError } from '../startup-error';
import type { CoreTables } from './migrations/001-core';
import type { CorpusTables } from './migrations/002-corpus';
import type { PurchaseTables } from './migrations/003-purchases';
import type { NarrationTables } from './migrations/004-narration';
import type { ReportTopicTables } from './migrations/005-report-topics';
import type { CommentaryTables } from './migrations/006-commentary';
import type { QuotableTextTables } from './migrations/007-quotable-texts';
import { TimeLimitedClient } from './query-timeout';

export type Database = Kysely<
  CoreTables &
    CorpusTables &
    PurchaseTables &
    NarrationTables &
    ReportTopicTables &
    CommentaryTables &
    QuotableTextTables
>;

export interface DatabaseConnection {
  database: Database;
  /** The pool under `database`. `pool.end()` closes both. */
  pool: pg.Pool;
}

const POOL_SIZE = 10;
/** The longest wait for a free connection during a burst. */
const CHECKOUT_TIMEOUT_MS = 20_000;

/** A lost connection fails its query and leaves the pool; an unhandled event ends the process. */
function ignoreConnectionError(): undefined {
  return undefined;
}

export async function connectDatabase(databaseUrl: string): Promise<DatabaseConnection> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CHECKOUT_TIMEOUT_MS,
    Client: TimeLimitedClient,
    keepAlive: true,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL (${message || String(code)}). Start PostgreSQL, and set ` +
        'DATABASE_URL to its address, such as postgres://USER:PASSWORD@localhost:5432/postgres.',
    );
  }
  return { pool, database: new Kysely({ dialect: new PostgresDialect({ pool }) }) };
}
