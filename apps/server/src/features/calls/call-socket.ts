import {
  CALL_CLOSE_CODES,
  CALL_SAMPLE_RATE,
  callMessageSchema,
  MAX_FRAME_SAMPLE_COUNT,
  type CallCloseReason,
  type CallEvent,
  type CallMessage,
} from '@companion/contracts/calls';
import { SILENCE_TIMEOUT_MS } from '@companion/contracts/transport';
import type { WebSocket } from '@fastify/websocket';

const BYTES_PER_SAMPLE = Int16Array.BYTES_PER_ELEMENT;
const AUDIO_BYTES_PER_MS = (CALL_SAMPLE_RATE * BYTES_PER_SAMPLE) / 1000;
/** Real time, with a margin for clock drift and control messages. */
const MAX_BYTES_PER_MS = AUDIO_BYTES_PER_MS * 1.25;
/** A network that stalls delivers its backlog at once, unless the app has timed out first. */
const MAX_BURST_BYTES = AUDIO_BYTES_PER_MS * SILENCE_TIMEOUT_MS;
/** A smaller frame counts as this many bytes, which also bounds the frame rate. */
const MIN_FRAME_COST_BYTES = AUDIO_BYTES_PER_MS * 10;
/** About 85 seconds of speech at 24 kHz. */
const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

export type CallInput = CallMessage | { type: 'audio'; samples: Int16Array };

/** The wire format and transport limits of a call. Nothing is sent or received after it closes. */
export interface CallSocket {
  /** Aborts when either side closes the connection. */
  signal: AbortSignal;
  /** Replaces the previous listener. */
  setInputListener(listener: (input: CallInput) => void): void;
  sendEvent(event: CallEvent, wav?: Buffer): void;
  close(reason: CallCloseReason, retryAfterSeconds?: number): void;
}

function parseFrame(frame: Buffer, isBinary: boolean): CallInput | undefined {
  if (isBinary) {
    if (frame.length % BYTES_PER_SAMPLE !== 0) return undefined;
    // Copied, because `frame` may start at an odd offset of a shared buffer.
    return { type: 'audio', samples: new Int16Array(new Uint8Array(frame).buffer) };
  }
  try {
    return callMessageSchema.parse(JSON.parse(frame.toString()));
  } catch {
    return undefined;
  }
}

/** A token bucket. The returned function is false once the input exceeds the rate. */
function createInputLimiter(): (byteCount: number) => boolean {
  let availableBytes = MAX_BURST_BYTES;
  let refillTime = performance.now();
  return (byteCount) => {
    const now = performance.now();
    const refilledBytes = availableBytes + (now - refillTime) * MAX_BYTES_PER_MS;
    refillTime = now;
    availableBytes = Math.min(refilledBytes, MAX_BURST_BYTES);
    availableBytes -= Math.max(byteCount, MIN_FRAME_COST_BYTES);
    return availableBytes >= 0;
  };
}

export function createCallSocket(webSocket: WebSocket): CallSocket {
  const abortController = new AbortController();
  const { signal } = abortController;
  const tryConsumeBytes = createInputLimiter();
  let inputListener: ((input: CallInput) => void) | undefined;

  function closeSocket(reason: CallCloseReason, retryAfterSeconds?: number): void {
    if (signal.aborted) return;
    abortController.abort();
    webSocket.close(CALL_CLOSE_CODES[reason], String(retryAfterSeconds ?? reason));
  }

  function handleFrame(frame: Buffer, isBinary: boolean): void {
    if (signal.aborted) return;
    if (isBinary && frame.length > MAX_FRAME_SAMPLE_COUNT * BYTES_PER_SAMPLE) {
      return closeSocket('frame_too_large');
    }
    if (!tryConsumeBytes(frame.length)) return closeSocket('audio_rate_exceeded');
    const input = parseFrame(frame, isBinary);
    if (!input) return closeSocket('invalid_message');
    inputListener?.(input);
  }

  webSocket.on('message', handleFrame);
  webSocket.on('close', () => abortController.abort());

  return {
    signal,
    close: closeSocket,
    setInputListener(listener) {
      inputListener = listener;
    },
    sendEvent(event, wav) {
      if (signal.aborted) return;
      if (webSocket.bufferedAmount > MAX_BUFFERED_BYTES) return closeSocket('output_buffer_full');
      webSocket.send(JSON.stringify(event));
      if (wav) webSocket.send(wav);
    },
  };
}
