import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import {
  CALL_PATH,
  CALL_SAMPLE_RATE,
  callEventSchema,
  type CallEvent,
  type CallMessage,
  type CallRequest,
} from '@companion/contracts/calls';
import { WebSocket } from 'ws';
import { createUtterance } from './call-audio';

/** 100 ms, as the app sends. */
export const FRAME_SAMPLE_COUNT = CALL_SAMPLE_RATE / 10;

export type ReceivedCallEvent = CallEvent | { type: 'audio'; wav: Buffer };

export interface CallClient {
  webSocket: WebSocket;
  closeCode: Promise<number>;
  sendMessage: (message: CallMessage) => void;
  /** Sends all frames at once. */
  sendAudio: (samples: Int16Array) => void;
  /** Returns the unread events up to and including the next of `type`. Rejects on a close. */
  readUntil: (type: ReceivedCallEvent['type']) => Promise<ReceivedCallEvent[]>;
  /** Speaks one utterance, returns the events of its turn, and resumes listening. */
  runTurn: (utterance?: Int16Array) => Promise<ReceivedCallEvent[]>;
  close: () => Promise<void>;
}

/** Opens the socket of the server at the HTTP `url`, and sends nothing. */
export async function connectCallClient(url: string): Promise<CallClient> {
  const webSocket = new WebSocket(url.replace(/^http/, 'ws') + CALL_PATH);
  const frames = on(webSocket, 'message', { close: ['close'] });
  const closeCode = new Promise<number>((resolve) => webSocket.once('close', resolve));
  await once(webSocket, 'open');

  const client: CallClient = {
    webSocket,
    closeCode,
    sendMessage: (message) => webSocket.send(JSON.stringify(message)),
    sendAudio(samples) {
      for (let offset = 0; offset < samples.length; offset += FRAME_SAMPLE_COUNT) {
        webSocket.send(samples.subarray(offset, offset + FRAME_SAMPLE_COUNT));
      }
    },
    async readUntil(type) {
      const events: ReceivedCallEvent[] = [];
      while (events.at(-1)?.type !== type) {
        const result = await frames.next();
        if (result.done) throw new Error(`call closed with ${await closeCode} before ${type}`);
        const [frame, isBinary] = result.value as [Buffer, boolean];
        events.push(
          isBinary
            ? { type: 'audio', wav: frame }
            : callEventSchema.parse(JSON.parse(frame.toString())),
        );
      }
      return events;
    },
    async runTurn(utterance = createUtterance()) {
      client.sendAudio(utterance);
      const events = await client.readUntil('turn_ended');
      client.sendMessage({ type: 'resume_listening' });
      return events.filter(({ type }) => type !== 'clock');
    },
    async close() {
      webSocket.close();
      await closeCode;
    },
  };
  return client;
}

/** Resolves once the server is listening for speech. */
export async function startCall(
  url: string,
  { installId = randomUUID(), ...request }: Partial<CallRequest> & { installId?: string } = {},
): Promise<CallClient> {
  const client = await connectCallClient(url);
  client.sendMessage({
    type: 'start',
    installId,
    request: { history: [], language: 'en', school: 'all', ...request },
  });
  await client.readUntil('ready');
  return client;
}
