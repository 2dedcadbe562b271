import { errorBodySchema } from '@companion/contracts/errors';
import { serverInfoSchema } from '@companion/contracts/server-info';
import { sql } from 'kysely';
import { z } from 'zod';
import { createDatabaseError } from '../../http/api-error';
import type { Server } from '../../http/server-type';
import type { ServerContext } from '../../server-context';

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
        await sql`SELECT 1`.execute(database);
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
