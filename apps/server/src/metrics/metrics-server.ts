import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, type Registry } from 'prom-client';

/** Serves /metrics apart from the API, so that a proxy for the API cannot expose it. */
export function createMetricsServer(registry: Registry): FastifyInstance {
  collectDefaultMetrics({ register: registry });
  return Fastify().get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}
