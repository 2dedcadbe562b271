import { PassThrough } from 'node:stream';
import { HEARTBEAT_INTERVAL_MS } from '@companion/contracts/transport';
import type { FastifyReply } from 'fastify';
import { toErrorBody } from './api-error';
import { createRequestSignal } from './request-signal';

interface ServerSentEvent {
  event: string;
  data: unknown;
}

interface EventStreamOptions {
  deadlineMs: number;
  heartbeatIntervalMs?: number;
}

const HEARTBEAT = ': heartbeat\n\n';

function formatEvent({ event, data }: ServerSentEvent): string {
  return `event: ${event}\ndata: ${JSON.stringify(data)}\n\n`;
}

/**
 * Answers with the events of `generateEvents`, whose signal aborts on a client disconnect or at
 * the deadline. Anything that it throws becomes a final `error` event.
 */
export async function sendEventStream(
  reply: FastifyReply,
  { deadlineMs, heartbeatIntervalMs = HEARTBEAT_INTERVAL_MS }: EventStreamOptions,
  generateEvents: (signal: AbortSignal) => AsyncIterable<ServerSentEvent>,
): Promise<void> {
  const signal = createRequestSignal(reply, deadlineMs);
  const stream = new PassThrough();
  reply
    .type('text/event-stream; charset=utf-8')
    .headers({ 'cache-control': 'no-store, no-transform', 'x-accel-buffering': 'no' })
    .send(stream);
  // The first write flushes the headers.
  stream.write(HEARTBEAT);
  const heartbeatTimer = setInterval(() => stream.write(HEARTBEAT), heartbeatIntervalMs);
  try {
    for await (const event of generateEvents(signal)) stream.write(formatEvent(event));
  } catch (error) {
    if (!reply.raw.destroyed) {
      const cause: unknown = signal.aborted ? signal.reason : error;
      reply.log.error({ err: cause }, 'event stream failed');
      const errorBody = toErrorBody(cause);
      reply.errorCode = errorBody.code;
      await reply.onStreamFailure?.();
      stream.write(formatEvent({ event: 'error', data: errorBody }));
    }
  } finally {
    clearInterval(heartbeatTimer);
    stream.end();
  }
  await reply;
}
