import websocket from '@fastify/websocket';
import { MAX_DEADLINE_SECONDS } from '../config';
import type { Server } from './server-type';

const DRAIN_TIMEOUT_MS = MAX_DEADLINE_SECONDS * 1000;
const GOING_AWAY_CLOSE_CODE = 1001;

/** At shutdown the plugin would close every socket at once, which ends open calls. */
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
