import type { CallCloseReason, CallEvent, CallRequest } from '@companion/contracts/calls';

/** The server's reasons, and the failures that the device detects itself. */
export type DisconnectReason = CallCloseReason | 'unreachable' | 'connection_lost';

export interface SpokenSentence {
  type: 'sentence';
  text: string;
  wav: Uint8Array;
}

/** The server's events, with each sentence joined to its audio. */
export type CallServiceEvent = Exclude<CallEvent, { type: 'sentence' }> | SpokenSentence;

/** No method is called before `startCall` returns, after `onDisconnect` or after an abort. */
export interface CallListener {
  onEvent(event: CallServiceEvent): void;
  onDisconnect(reason: DisconnectReason, retryAfterSeconds?: number): void;
}

/** Every method does nothing before the `ready` event and after the call has ended. */
export interface CallConnection {
  sendAudio(samples: Int16Array): void;
  /** Has the server answer the speech that it has received so far. */
  endUtterance(): void;
  /** Cancels whatever remains of the current turn, and has the server accept audio again. */
  resumeListening(): void;
}

export interface CallService {
  /** The call lasts until `signal` aborts or `listener.onDisconnect` is called. */
  startCall(request: CallRequest, listener: CallListener, signal: AbortSignal): CallConnection;
}
