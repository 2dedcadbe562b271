import { setTimeout as delay } from 'node:timers/promises';
import { errorBodySchema } from '@companion/contracts/errors';
import { serverInfoSchema } from '@companion/contracts/server-info';
import { sql } from 'kysely';
import { z } from 'zod';
import { ApiError, createDatabaseError } from '../../http/api-error';
import type { Server } from '../../http/server-type';
import type { ServerContext } from '../../server-context';

/** Includes the wait for a connection, which is long while requests queue for a frozen database. */
const HEALTH_TIMEOUT_MS = 3000;

async function rejectAfterTimeout(): Promise<never> {
  await delay(HEALTH_TIMEOUT_MS, undefined, { ref: false });
  throw new ApiError('timeout', `SELECT 1 exceeded ${HEALTH_TIMEOUT_MS} ms`);
}

export async function registerStatusRoutes(server: Server, context: ServerContext): Promise<void> {
  const { config, database, modelProviderName } = context;

  // The corpus is imported before the server listens, so only the database can be unready.
  server.get(
    '/health',
    {
      logLevel: 'warn',
      schema: {
        summary: 'Readiness of the database and corpus',
        security: [],
        response: { 200: z.object({ status: z.literal('ok') }), 503: errorBodySchema },
      },
    },
    async () => {
      try {
        await Promise.race([sql`SELECT 1`.execute(database), rejectAfterTimeout()]);
      } catch (error) {
        throw createDatabaseError(error);
      }
      return { status: 'ok' as const };
    },
  );

  server.get(
    '/info',
    {
      schema: {
        summary: 'The model provider and voice of this deployment',
        security: [],
        response: { 200: serverInfoSchema },
      },
    },
    () => ({
      modelProviderName,
      voiceName: config.voiceName,
      voiceLanguages: config.voiceLanguages,
    }),
  );
}
