import type { Database } from '../database/database';
import type { Server } from '../http/server-type';

const CLEANUP_INTERVAL_MS = 300_000;

/** Deletes expired rate-limit counters at start-up and then periodically. */
export function registerCounterCleanup(server: Server, database: Database): void {
  async function deleteExpiredCounters(): Promise<void> {
    try {
      await database.deleteFrom('rate_limits').where('expire', '<', Date.now()).execute();
    } catch (error) {
      server.log.warn({ err: error }, 'deleting expired rate-limit counters failed');
    }
  }

  const cleanupTimer = setInterval(() => void deleteExpiredCounters(), CLEANUP_INTERVAL_MS).unref();
  server.addHook('onReady', deleteExpiredCounters);
  server.addHook('onClose', () => {
    clearInterval(cleanupTimer);
  });
}
