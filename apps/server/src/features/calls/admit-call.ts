import type { CallRequest } from '@companion/contracts/calls';
import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { identifyClient, type Client } from '../../http/client';
import type { ServerContext } from '../../server-context';
import { acquireCallLease, type CallLease } from './call-lease';
import type { CallInput, CallSocket } from './call-socket';

const START_TIMEOUT_MS = 10_000;

export interface AdmittedCall {
  context: ServerContext;
  socket: CallSocket;
  client: Client;
  lease: CallLease;
  request: CallRequest;
  log: FastifyBaseLogger;
}

/** Resolves to undefined after START_TIMEOUT_MS. Any further input closes the socket. */
function receiveFirstInput(socket: CallSocket): Promise<CallInput | undefined> {
  return new Promise((resolve) => {
    const timeoutTimer = setTimeout(() => resolve(undefined), START_TIMEOUT_MS).unref();
    socket.setInputListener((input) => {
      clearTimeout(timeoutTimer);
      socket.setInputListener(() => socket.close('invalid_message'));
      resolve(input);
    });
  });
}

/** Resolves to undefined when it has closed the socket. Throws a `rate_limited` ApiError. */
export async function admitCall(
  context: ServerContext,
  socket: CallSocket,
  httpRequest: FastifyRequest,
): Promise<AdmittedCall | undefined> {
  const input = await receiveFirstInput(socket);
  if (input?.type !== 'start') {
    socket.close('invalid_message');
    return undefined;
  }
  const { installId, request } = input;
  if (!context.config.voiceLanguages.includes(request.language)) {
    socket.close('language_unsupported');
    return undefined;
  }
  const client = identifyClient(httpRequest, installId);
  const quota = context.rateLimiter.createQuota('call', client);
  await quota.chargeHourlyLimits();
  await quota.chargeDailyBudget();
  const lease = await acquireCallLease(context, client.installId);
  return { context, socket, client, lease, request, log: httpRequest.log };
}
