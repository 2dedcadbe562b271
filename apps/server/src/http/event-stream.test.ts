import { once } from 'node:events';
import Fastify from 'fastify';
import { describe, expect, it } from 'vitest';
import { sendEventStream } from './event-stream';

async function readStream(generateEvents: Parameters<typeof sendEventStream>[2]) {
  const server = Fastify().get('/', (_request, reply) =>
    sendEventStream(reply, { deadlineMs: 50, heartbeatIntervalMs: 5 }, generateEvents),
  );
  return (await server.inject('/')).body;
}

async function* waitUntilAborted(signal: AbortSignal) {
  yield { event: 'start', data: {} };
  await once(signal, 'abort');
  throw new Error('aborted');
}

describe('sendEventStream', () => {
  it('sends heartbeats while no event arrives', async () => {
    expect(await readStream(waitUntilAborted)).toContain('data: {}\n\n: heartbeat\n\n');
  });

  it('ends with a timeout error at the deadline', async () => {
    expect(await readStream(waitUntilAborted)).toContain('event: error\ndata: {"code":"timeout"');
  });

  it('hides the message of an unexpected error', async () => {
    const body = await readStream(() => {
      throw new Error('secret');
    });

    expect(body).toContain('{"code":"server_error","message":"internal server error"}');
  });
});
