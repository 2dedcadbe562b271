import { CALL_CLOSE_CODES, MAX_FRAME_SAMPLE_COUNT } from '@companion/contracts/calls';
import { SILENCE_TIMEOUT_MS } from '@companion/contracts/transport';
import { DeviceEventEmitter } from 'react-native';
import nativeModule from 'react-native/Libraries/WebSocket/NativeWebSocketModule';
import ReactNativeWebSocket from 'react-native/Libraries/WebSocket/WebSocket';
import { createCallService } from './call-service';
import { createApiClient } from './http/api-client';

// The tests run React Native's own WebSocket class over a mock of its native module.
jest.mock('react-native/Libraries/WebSocket/NativeWebSocketModule', () => ({
  __esModule: true,
  default: Object.fromEntries(
    ['connect', 'send', 'sendBinary', 'close', 'addListener', 'removeListeners'].map((name) => [
      name,
      jest.fn(),
    ]),
  ),
}));
globalThis.WebSocket = ReactNativeWebSocket;

const REQUEST = { history: [], language: 'en', school: 'all' };

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ advanceTimers: false });
});
afterEach(() => jest.useRealTimers());

function emitNativeEvent(name: string, event = {}) {
  DeviceEventEmitter.emit(name, { id: nativeModule.connect.mock.lastCall[3], ...event });
}

function receiveEvent(event: object) {
  emitNativeEvent('websocketMessage', { type: 'text', data: JSON.stringify(event) });
}

function startCall() {
  const listener = { onEvent: jest.fn(), onDisconnect: jest.fn() };
  const abortController = new AbortController();
  const apiClient = createApiClient('https://api.test/', { getInstallId: () => 'install-id' });
  const service = createCallService(apiClient);
  const connection = service.startCall(REQUEST, listener, abortController.signal);
  return { ...listener, connection, abortController };
}

function startReadyCall() {
  const call = startCall();
  emitNativeEvent('websocketOpen');
  receiveEvent({ type: 'ready' });
  return call;
}

it('sends the install ID in the start message and not in the URL', () => {
  startReadyCall();

  expect(nativeModule.connect.mock.lastCall[0]).toBe('wss://api.test/v1/calls');
  expect(JSON.parse(nativeModule.send.mock.lastCall[0])).toEqual({
    type: 'start',
    installId: 'install-id',
    request: REQUEST,
  });
});

it('discards audio before the server is ready', () => {
  const { connection } = startCall();
  emitNativeEvent('websocketOpen');

  connection.sendAudio(new Int16Array(1600));

  expect(nativeModule.sendBinary).not.toHaveBeenCalled();
});

it("splits a chunk that exceeds the server's frame size", () => {
  startReadyCall().connection.sendAudio(new Int16Array(MAX_FRAME_SAMPLE_COUNT + 5));

  const byteCounts = nativeModule.sendBinary.mock.calls.map(([base64]) => atob(base64).length);
  expect(byteCounts).toEqual([MAX_FRAME_SAMPLE_COUNT * 2, 10]);
});

it('joins a sentence to the audio frame that follows it', () => {
  const { onEvent } = startReadyCall();

  receiveEvent({ type: 'sentence', text: 'Yes.' });
  emitNativeEvent('websocketMessage', { type: 'binary', data: btoa('\x01\x02') });

  expect(onEvent.mock.calls.slice(1)).toEqual([
    [{ type: 'sentence', text: 'Yes.', wav: Uint8Array.of(1, 2) }],
  ]);
});

it.each([
  [CALL_CLOSE_CODES.idle_timeout, 'idle_timeout'],
  [1001, 'connection_lost'],
])('reports close code %i as %s', (code, expectedReason) => {
  const { onDisconnect } = startReadyCall();

  emitNativeEvent('websocketClosed', { code });

  expect(onDisconnect.mock.calls).toEqual([[expectedReason]]);
});

it('reports a failure to connect as unreachable', () => {
  const { onDisconnect } = startCall();

  emitNativeEvent('websocketFailed', { message: 'Connection refused' });

  expect(onDisconnect.mock.calls).toEqual([['unreachable']]);
});

it('reports an event that violates the contract as a server error', () => {
  const { onDisconnect } = startReadyCall();

  receiveEvent({ type: 'answer' });

  expect(onDisconnect.mock.calls).toEqual([['server_error']]);
});

it('ignores an event of an unknown type', () => {
  const { onDisconnect, onEvent } = startReadyCall();
  onEvent.mockClear();

  receiveEvent({ type: 'added_later' });

  expect(onDisconnect).not.toHaveBeenCalled();
  expect(onEvent).not.toHaveBeenCalled();
});

it('disconnects after 30 seconds without a frame', () => {
  const { onDisconnect } = startReadyCall();

  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS);

  expect(onDisconnect.mock.calls).toEqual([['connection_lost']]);
});

it('restarts the silence timeout on every frame', () => {
  const { onDisconnect } = startReadyCall();

  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS - 1);
  receiveEvent({ type: 'clock', elapsedSeconds: 30 });
  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS - 1);

  expect(onDisconnect).not.toHaveBeenCalled();
});

it('closes the socket on an abort without reporting a disconnection', () => {
  const { onDisconnect, abortController } = startReadyCall();

  abortController.abort();
  emitNativeEvent('websocketClosed', { code: 1000 });

  expect(nativeModule.close).toHaveBeenCalledTimes(1);
  expect(onDisconnect).not.toHaveBeenCalled();
});
