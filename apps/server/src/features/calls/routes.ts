import { toApiError } from '../../http/api-error';
import type { Server } from '../../http/server-type';
import type { ServerContext } from '../../server-context';
import { admitCall } from './admit-call';
import { createCallSocket, type CallSocket } from './call-socket';
import { runCall } from './run-call';
import { getVoiceActivityModel } from './voice-activity-model';

export async function registerCallRoutes(server: Server, context: ServerContext): Promise<void> {
  const activeSockets = new Set<CallSocket>();

  const routeOptions = { websocket: true, config: { capability: 'call' } } as const;

  server.get('/calls', routeOptions, async (webSocket, request) => {
    const socket = createCallSocket(webSocket);
    try {
      const call = await admitCall(context, socket, request);
      if (!call) return;
      const voiceActivityModel = await getVoiceActivityModel();
      if (socket.signal.aborted) return;
      // Voice activity detection runs on the event loop that every other request shares.
      if (activeSockets.size >= context.config.maxConcurrentCalls) {
        return socket.close('rate_limited');
      }
      activeSockets.add(socket);
      await runCall(call, voiceActivityModel);
    } catch (error) {
      if (toApiError(error).code === 'rate_limited') return socket.close('rate_limited');
      request.log.error({ err: error }, 'call failed');
      socket.close('server_error');
    } finally {
      activeSockets.delete(socket);
    }
  });
}
