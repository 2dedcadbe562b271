import { errorBodySchema } from '@companion/contracts/errors';
import { reportRequestSchema } from '@companion/contracts/reports';
import { z } from 'zod';
import { identifyClient } from '../../http/client';
import type { Server, ServerContext } from '../../server-context';

export { listReports } from './list-reports';

export function registerReportRoutes(server: Server, context: ServerContext): void {
  server.post(
    '/v1/reports',
    {
      schema: {
        summary: 'Report model output, without its text',
        body: reportRequestSchema,
        response: { 204: z.null(), default: errorBodySchema },
      },
    },
    async (request, reply) => {
      await context.rateLimiter.consume('report', identifyClient(request));
      await context.database.insertInto('reports').values(request.body).execute();
      return reply.code(204).send(null);
    },
  );
}
