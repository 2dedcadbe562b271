import type { CallRequest } from '@companion/contracts/calls';
import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { identifyClient, type Client } from '../../http/client';
import type { ServerContext } from '../../server-context';
import type { CallLease } from './call-lease';
import type { CallInput, CallSocket } from './call-socket';

const START_TIMEOUT_MS = 10_000;

export interface CallStart {
  client: Client;
  request: CallRequest;
}

export interface AdmittedCall extends CallStart {
  context: ServerContext;
  socket: CallSocket;
  lease: CallLease;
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

/** Resolves to undefined when it has closed the socket. */
export async function receiveCallStart(
  context: ServerContext,
  socket: CallSocket,
  httpRequest: FastifyRequest,
): Promise<CallStart | undefined> {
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
  return { client: identifyClient(httpRequest, installId), request };
}
