import { errorBodySchema } from '@companion/contracts/errors';
import { reportRequestSchema } from '@companion/contracts/reports';
import { listTopics } from '@companion/knowledge-base/bundled-library';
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
      const { topicId, ...report } = request.body;
      // An ID that this library lacks may come from a newer app, or may be text, which is never stored.
      const topic = listTopics().find(({ id }) => id === topicId);
      await context.database
        .insertInto('reports')
        .values({ ...report, topic_id: topic?.id })
        .execute();
      return reply.code(204).send(null);
    },
  );
}
