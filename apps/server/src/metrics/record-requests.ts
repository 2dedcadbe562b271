import type { Server } from '../http/server-type';
import type { Metrics } from './metrics';

/** Labels a request with its route pattern, because its URL is client input. */
export function recordRequests(server: Server, metrics: Metrics): void {
  server.addHook('onResponse', async ({ routeOptions }, { statusCode, elapsedTime, errorCode }) => {
    const route = routeOptions.url ?? 'unmatched';
    metrics.requestSeconds.observe({ route, status: statusCode }, elapsedTime / 1000);
    if (errorCode) metrics.errors.inc({ route, code: errorCode });
  });
}
