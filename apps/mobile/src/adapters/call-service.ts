import {
  CALL_CLOSE_CODES,
  CALL_PATH,
  callEventSchema,
  MAX_FRAME_SAMPLE_COUNT,
  type CallCloseReason,
  type CallEvent,
  type CallMessage,
} from '@companion/contracts/calls';
import { SILENCE_TIMEOUT_MS } from '@companion/contracts/transport';
import type { CallService, DisconnectReason } from '../ports/call-service';
import type { ApiClient } from './http/api-client';
import { isKnownEvent } from './http/is-known-event';

function findCloseReason(code: number | undefined): CallCloseReason | undefined {
  const reasons = Object.keys(CALL_CLOSE_CODES) as CallCloseReason[];
  return reasons.find((reason) => CALL_CLOSE_CODES[reason] === code);
}

function parseEvent(json: string): CallEvent | 'unknown' | 'invalid' {
  try {
    const event = JSON.parse(json) as { type?: unknown };
    return isKnownEvent(callEventSchema, 'type', event.type)
      ? callEventSchema.parse(event)
      : 'unknown';
  } catch {
    return 'invalid';
  }
}

export function createCallService(apiClient: ApiClient): CallService {
  return {
    startCall(request, listener, signal) {
      const installId = apiClient.getInstallId();
      const socket = new WebSocket(apiClient.baseUrl.replace(/^http/, 'ws') + CALL_PATH);
      let status: 'connecting' | 'ready' | 'closed' = 'connecting';
      let silenceTimer = setTimeout(() => closeConnection(), SILENCE_TIMEOUT_MS);
      let sentenceText = '';

      function closeSocket(): void {
        status = 'closed';
        clearTimeout(silenceTimer);
        socket.close();
      }

      function closeConnection(serverReason?: CallCloseReason, retryAfterSeconds?: number): void {
        if (status === 'closed') return;
        const networkReason: DisconnectReason =
          status === 'ready' ? 'connection_lost' : 'unreachable';
        closeSocket();
        listener.onDisconnect(serverReason ?? networkReason, retryAfterSeconds);
      }

      function handleFrame(frame: string | ArrayBuffer): void {
        if (status === 'closed') return;
        clearTimeout(silenceTimer);
        silenceTimer = setTimeout(() => closeConnection(), SILENCE_TIMEOUT_MS);
        if (typeof frame !== 'string') {
          listener.onEvent({ type: 'sentence', text: sentenceText, wav: new Uint8Array(frame) });
          return;
        }
        const event = parseEvent(frame);
        if (event === 'unknown') return;
        if (event === 'invalid') return closeConnection('server_error');
        if (event.type === 'ready') status = 'ready';
        if (event.type === 'sentence') sentenceText = event.text;
        else listener.onEvent(event);
      }

      function sendMessage(message: CallMessage): void {
        const requiredStatus = message.type === 'start' ? 'connecting' : 'ready';
        if (status === requiredStatus) socket.send(JSON.stringify(message));
      }

      socket.binaryType = 'arraybuffer';
      socket.onopen = () => sendMessage({ type: 'start', installId, request });
      socket.onmessage = ({ data }) => handleFrame(data as string | ArrayBuffer);
      // A close event follows every error event.
      socket.onclose = ({ code, reason }) =>
        closeConnection(findCloseReason(code), Number(reason) || undefined);
      signal.addEventListener('abort', closeSocket);

      return {
        sendAudio(samples) {
          if (status !== 'ready') return;
          // A busy phone can deliver several intervals of audio in one chunk.
          for (let offset = 0; offset < samples.length; offset += MAX_FRAME_SAMPLE_COUNT) {
            socket.send(samples.slice(offset, offset + MAX_FRAME_SAMPLE_COUNT));
          }
        },
        endUtterance: () => sendMessage({ type: 'end_utterance' }),
        resumeListening: () => sendMessage({ type: 'resume_listening' }),
      };
    },
  };
}
