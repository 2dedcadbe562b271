import pg from 'pg';

/** A request's queries take milliseconds. This leaves time for a 503 within the app's 30 s. */
const QUERY_TIMEOUT_MS = 5000;

/** A pool would give each connection attempt its own, longer timeout for a free connection. */
export class TimeLimitedClient extends pg.Client {
  constructor(config?: pg.ClientConfig) {
    super({ ...config, connectionTimeoutMillis: QUERY_TIMEOUT_MS });
  }
}

/**
 * Closes a connection that stays checked out for QUERY_TIMEOUT_MS, which rejects its query. After pg's
 * own `query_timeout`, Kysely would return the frozen connection to the pool.
 */
export function limitQueryDuration(pool: pg.Pool): void {
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) => {
    timers.set(
      client,
      setTimeout(() => void client.end(), QUERY_TIMEOUT_MS),
    );
  });
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
}
