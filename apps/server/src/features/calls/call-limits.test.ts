import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { CALL_CLOSE_CODES, MAX_FRAME_SAMPLE_COUNT } from '@companion/contracts/calls';
import { afterAll, afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createSilence, createUtterance } from '../../../dev/harness/call-audio';
import { connectCallClient, startCall } from '../../../dev/harness/call-client';
import { startTestServer } from '../../../test/test-server';

const { url, close } = await startTestServer();
afterAll(close);
afterEach(() => vi.useRealTimers());

async function startIsolatedServer(options: Parameters<typeof startTestServer>[0]) {
  const testServer = await startTestServer(options);
  onTestFinished(testServer.close);
  return testServer;
}

/** Does not fake setTimeout, which the database pool's timeouts use. */
function useFakeClock() {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval', 'performance'] });
}

describe('admission', () => {
  it.each([
    ['text that is not JSON', 'hello'],
    ['a start message without a request', JSON.stringify({ type: 'start' })],
    ['audio before the start message', createSilence(100)],
  ])('closes on %s', async (_name, frame) => {
    const call = await connectCallClient(url);

    call.webSocket.send(frame);

    expect(await call.closeCode).toBe(CALL_CLOSE_CODES.invalid_message);
  });

  it('closes a socket that sends no start message', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    const call = await connectCallClient(url);

    vi.advanceTimersByTime(10_000);

    expect(await call.closeCode).toBe(CALL_CLOSE_CODES.invalid_message);
  });

  it('refuses a language that has no voice', async () => {
    await expect(startCall(url, { language: 'so' })).rejects.toThrow(
      `closed with ${CALL_CLOSE_CODES.language_unsupported}`,
    );
  });

  it.each(['CALL_IP_LIMIT', 'MAX_CONCURRENT_CALLS'])('refuses a call beyond %s', async (name) => {
    const server = await startIsolatedServer({ environment: { [name]: '1' } });
    await startCall(server.url);

    await expect(startCall(server.url)).rejects.toThrow(
      `closed with ${CALL_CLOSE_CODES.rate_limited}`,
    );
  });
});

describe('an install with one call left', () => {
  const installId = randomUUID();

  it('keeps it when a full server refuses the call', async () => {
    const server = await startIsolatedServer({
      environment: { CALL_INSTALL_LIMIT: '1', MAX_CONCURRENT_CALLS: '1' },
    });
    const otherCall = await startCall(server.url);
    await expect(startCall(server.url, { installId })).rejects.toThrow();

    await otherCall.close();

    await expect(
      vi.waitFor(() => startCall(server.url, { installId }), 20_000),
    ).resolves.toBeDefined();
  });

  it('keeps it when every turn failed', async () => {
    const transcription = { transcribeSpeech: () => Promise.reject(new Error('model is down')) };
    const server = await startIsolatedServer({
      environment: { CALL_INSTALL_LIMIT: '1' },
      models: { transcription },
    });
    const call = await startCall(server.url, { installId });
    await call.runTurn();

    await call.close();

    await expect(
      vi.waitFor(() => startCall(server.url, { installId }), 20_000),
    ).resolves.toBeDefined();
  });

  it('learns from the close reason when it can call again', async () => {
    const server = await startIsolatedServer({ environment: { CALL_INSTALL_LIMIT: '1' } });
    await startCall(server.url, { installId });
    const call = await connectCallClient(server.url);

    call.sendMessage({
      type: 'start',
      installId,
      request: { history: [], language: 'en', school: 'all' },
    });

    const [, reason] = await once(call.webSocket, 'close');
    expect(Number(reason)).toBeGreaterThan(3000);
  });
});

describe('a second call of one install', () => {
  const installId = randomUUID();

  it('closes the first call before it can run another turn', async () => {
    const firstCall = await startCall(url, { installId });
    await startCall(url, { installId });

    await expect(firstCall.runTurn()).rejects.toThrow(`closed with ${CALL_CLOSE_CODES.replaced}`);
  });

  it('closes a first call that is silent', async () => {
    useFakeClock();
    const firstCall = await startCall(url, { installId });
    await startCall(url, { installId });

    vi.advanceTimersByTime(5000);

    expect(await firstCall.closeCode).toBe(CALL_CLOSE_CODES.replaced);
  });
});

describe('a call', () => {
  it.each([
    ['frame_too_large', new Int16Array(MAX_FRAME_SAMPLE_COUNT + 1)],
    ['invalid_message', new Uint8Array(3)],
  ])('closes with %s on a malformed audio frame', async (reason, frame) => {
    const call = await startCall(url);

    call.webSocket.send(frame);

    expect(await call.closeCode).toBe(CALL_CLOSE_CODES[reason]);
  });

  it('accepts the backlog of a network that stalled for 20 seconds', async () => {
    const call = await startCall(url);

    call.sendAudio(createSilence(20_000));

    expect((await call.runTurn()).at(-1)).toEqual({ type: 'turn_ended' });
  });

  it('closes when audio arrives much faster than real time', async () => {
    useFakeClock();
    const call = await startCall(url);

    call.sendAudio(createSilence(31_000));

    expect(await call.closeCode).toBe(CALL_CLOSE_CODES.audio_rate_exceeded);
  });

  it('closes when the client does not read its audio', async () => {
    const speech = { synthesizeSpeech: async () => Buffer.alloc(32 * 1024 * 1024) };
    const { server, url: isolatedUrl } = await startIsolatedServer({ models: { speech } });
    const call = await startCall(isolatedUrl);
    const [serverSocket] = server.websocketServer.clients;

    call.webSocket.pause();
    call.sendAudio(createUtterance());
    await vi.waitUntil(() => serverSocket.readyState !== serverSocket.OPEN, { timeout: 20_000 });
    call.webSocket.resume();

    expect(await call.closeCode).toBe(CALL_CLOSE_CODES.output_buffer_full);
  });

  it('closes when the install exceeds the turn rate limit', async () => {
    const server = await startIsolatedServer({ environment: { CALL_TURN_INSTALL_LIMIT: '1' } });
    const call = await startCall(server.url);
    await call.runTurn();

    await expect(call.runTurn()).rejects.toThrow(`closed with ${CALL_CLOSE_CODES.rate_limited}`);
  });

  it('closes after 90 seconds without speech', async () => {
    useFakeClock();
    const call = await startCall(url);

    vi.advanceTimersByTime(90_000);

    expect(await call.closeCode).toBe(CALL_CLOSE_CODES.idle_timeout);
  });

  it('measures idle time from the last speech', async () => {
    useFakeClock();
    const call = await startCall(url);
    vi.advanceTimersByTime(80_000);
    await call.runTurn();

    vi.advanceTimersByTime(80_000);

    expect((await call.runTurn()).at(-1)).toEqual({ type: 'turn_ended' });
  });

  it('answers at 14:59 and closes at 15:00', async () => {
    const server = await startIsolatedServer({ environment: { CALL_IDLE_SECONDS: '3600' } });
    useFakeClock();
    const call = await startCall(server.url);
    vi.advanceTimersByTime(899_000);
    await call.runTurn();

    vi.advanceTimersByTime(1000);

    expect(await call.closeCode).toBe(CALL_CLOSE_CODES.time_limit);
  });

  it('ends a turn with a timeout when a model does not respond', async () => {
    const speech = { synthesizeSpeech: () => new Promise<Buffer>(() => undefined) };
    const call = await startCall((await startIsolatedServer({ models: { speech } })).url);
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    call.sendAudio(createUtterance());
    await call.readUntil('answer');

    vi.advanceTimersByTime(30_000);

    const events = await call.readUntil('turn_ended');
    expect(events.at(-1)).toMatchObject({ error: { code: 'timeout' } });
  });
});
