import { errorBodySchema } from '@companion/contracts/errors';
import { reportRequestSchema } from '@companion/contracts/reports';
import { z } from 'zod';
import type { Server } from '../../http/server-type';
import type { ServerContext } from '../../server-context';

export async function registerReportRoutes(server: Server, context: ServerContext): Promise<void> {
  server.post(
    '/reports',
    {
      config: { capability: 'report' },
      schema: {
        summary: 'Report model output, without its text',
        body: reportRequestSchema,
        response: { 204: z.null(), default: errorBodySchema },
      },
    },
    async (request, reply) => {
      await context.database.insertInto('reports').values(request.body).execute();
      return reply.code(204).send(null);
    },
  );
}
