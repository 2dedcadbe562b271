import websocket from '@fastify/websocket';
import type { Server } from './server-type';

/** As long as the longest HTTP request may take. */
const DRAIN_TIMEOUT_MS = 180_000;
const GOING_AWAY_CLOSE_CODE = 1001;

/** At shutdown the plugin would close every socket at once, and so cut off each call. */
export async function registerWebSockets(server: Server, maxPayload: number): Promise<void> {
  await server.register(websocket, {
    options: { maxPayload },
    preClose(done) {
      setTimeout(() => {
        for (const client of server.websocketServer.clients) client.close(GOING_AWAY_CLOSE_CODE);
      }, DRAIN_TIMEOUT_MS).unref();
      done();
    },
  });
}
