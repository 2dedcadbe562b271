import { CALL_PATH } from '@companion/contracts/calls';
import type { FastifyBaseLogger } from 'fastify';
import { ApiError, toApiError } from '../../http/api-error';
import type { Server } from '../../http/server-type';
import type { ServerContext } from '../../server-context';
import { receiveCallStart, type CallStart } from './call-start';
import { acquireCallLease } from './call-lease';
import { createCallSocket, type CallSocket } from './call-socket';
import { runCall } from './run-call';
import { getVoiceActivityModel } from './voice-activity-model';

/** Charges the call's limits, and refunds those that a call without an answer should not spend. */
async function runChargedCall(
  context: ServerContext,
  socket: CallSocket,
  start: CallStart,
  log: FastifyBaseLogger,
): Promise<void> {
  const quota = context.rateLimiter.createQuota('call', start.client);
  await quota.chargeHourlyLimits();
  await quota.chargeDailyBudget();
  try {
    const lease = await acquireCallLease(context, start.client.installId);
    const call = { ...start, context, socket, lease, log };
    const { answeredCount, failedCount } = await runCall(call, await getVoiceActivityModel());
    if (answeredCount > 0) return;
    await (failedCount > 0 ? quota.refundFailure() : quota.refundDailyBudget());
  } catch (error) {
    await quota.refundFailure();
    throw error;
  }
}

export async function registerCallRoutes(server: Server, context: ServerContext): Promise<void> {
  const activeSockets = new Set<CallSocket>();
  const routeOptions = { websocket: true, config: { capability: 'call' } } as const;

  server.get('/calls', routeOptions, async (webSocket, request) => {
    const socket = createCallSocket(webSocket);
    try {
      const start = await receiveCallStart(context, socket, request);
      if (!start) return;
      // Voice activity detection runs on the event loop that every other request shares.
      if (activeSockets.size >= context.config.maxConcurrentCalls) {
        throw new ApiError('rate_limited', 'open calls would exceed MAX_CONCURRENT_CALLS');
      }
      activeSockets.add(socket);
      await runChargedCall(context, socket, start, request.log);
    } catch (error) {
      const { code, retryAfterSeconds } = toApiError(error);
      context.metrics.errors.inc({ route: CALL_PATH, code });
      if (code === 'rate_limited') return socket.close('rate_limited', retryAfterSeconds);
      request.log.error({ err: error }, 'call failed');
      socket.close('server_error');
    } finally {
      activeSockets.delete(socket);
    }
  });
}
