import { CALL_SAMPLE_RATE, type CallRequest } from '@companion/contracts/calls';
import { AppState } from 'react-native';
import pLimit from 'p-limit';
import { ApiError } from '../../../ports/api-error';
import type {
  CallConnection,
  CallServiceEvent,
  DisconnectReason,
} from '../../../ports/call-service';
import type { Dependencies } from '../../../ports/dependencies';
import type { WalletRepository } from '../../../services/wallet';
import { isSupportNeeded } from '../conversation';
import { computeAudioLevel } from './audio-level';
import { createCallMeter, type TurnStatus } from './call-meter';
import type { CallAction, Reply } from './call-state';
import { createReplyPlayer, type ReplyPlayer } from './reply-player';
import type { SpokenMessage } from './use-message-writer';

/** The microphone has no echo cancellation, and delivers the end of a reply up to 300 ms late. */
const ECHO_SAMPLE_COUNT = 0.3 * CALL_SAMPLE_RATE;

export type SessionEndReason =
  | DisconnectReason
  | 'ended_by_user'
  | 'interrupted'
  | 'no_gems'
  | 'microphone_unavailable'
  | 'device_error';

interface CallSessionOptions {
  dependencies: Dependencies;
  wallet: WalletRepository;
  dispatch: (action: CallAction) => void;
  saveMessage: (message: SpokenMessage) => void;
  setAudioLevel: (level: number) => void;
}

export interface CallSession {
  /**
   * Settles when the call has ended and released the microphone, the socket and the screen.
   * Rejects with an ApiError when a rate limit ended it.
   */
  runCall(request: CallRequest): Promise<SessionEndReason>;
  endCall(reason: SessionEndReason): void;
  interruptReply(): void;
  setMuted(isMuted: boolean): void;
}

/** Connects the microphone, the server and the audio player for one half-duplex call. */
export function createCallSession(options: CallSessionOptions): CallSession {
  const { dependencies, wallet, dispatch, saveMessage, setAudioLevel } = options;
  const { aiService, audioPlayer, connectivity, keepAwake, microphone } = dependencies;
  const abortController = new AbortController();
  const { signal } = abortController;
  const meter = createCallMeter(wallet);
  const enqueueBilling = pLimit(1);
  let connection: CallConnection | undefined;
  /** Defined from the end of an utterance until its reply has played or been interrupted. */
  let replyPlayer: ReplyPlayer | undefined;
  let endReason: SessionEndReason = 'ended_by_user';
  let retryAfterSeconds: number | undefined;
  let isMuted = false;
  let echoSamplesRemaining = 0;

  function endSession(reason: SessionEndReason): void {
    if (signal.aborted) return;
    endReason = reason;
    abortController.abort();
  }

  function handleDisconnect(reason: DisconnectReason, limitSeconds?: number): void {
    retryAfterSeconds = limitSeconds;
    if (reason === 'server_error' || reason === 'rate_limited') recordTurnStatus('failed');
    endSession(reason);
  }

  function billElapsedTime(elapsedSeconds: number): void {
    enqueueBilling(() => meter.billElapsedTime(elapsedSeconds))
      .then((time) => (time ? dispatch({ type: 'time_billed', time }) : endSession('no_gems')))
      .catch(() => endSession('device_error'));
  }

  function recordTurnStatus(status: TurnStatus): void {
    enqueueBilling(() => meter.recordTurnStatus(status)).catch(() => endSession('device_error'));
  }

  function resumeListening(): void {
    if (!replyPlayer) return;
    replyPlayer.stop();
    replyPlayer = undefined;
    connection?.resumeListening();
    dispatch({ type: 'listening_started' });
  }

  function startTurn(): void {
    replyPlayer = createReplyPlayer(audioPlayer, {
      onSentenceStart(text) {
        echoSamplesRemaining = ECHO_SAMPLE_COUNT;
        dispatch({ type: 'sentence_started', text });
      },
      onError: () => dispatch({ type: 'playback_failed' }),
      onFinish: resumeListening,
    });
    dispatch({ type: 'turn_started' });
  }

  function handleMessage(message: SpokenMessage): void {
    saveMessage(message);
    if (isSupportNeeded(message)) dispatch({ type: 'support_needed' });
  }

  function handleReply(reply: Reply): void {
    handleMessage({ role: 'assistant', ...reply });
    dispatch({ type: 'reply_received', reply });
  }

  /** After an interruption, text that was already in transit is still saved, but not spoken. */
  function handleEvent(event: CallServiceEvent): void {
    switch (event.type) {
      case 'ready':
        billElapsedTime(0);
        return dispatch({ type: 'listening_started' });
      case 'clock':
        return billElapsedTime(event.elapsedSeconds);
      case 'turn_started':
        recordTurnStatus('started');
        return startTurn();
      case 'transcript':
        handleMessage({ role: 'user', text: event.text });
        return dispatch({ type: 'question_received', text: event.text });
      case 'answer':
        return handleReply({ text: event.answer.summary, sections: event.answer });
      case 'refusal':
        return handleReply({ text: event.text, needsSupport: event.needsSupport });
      case 'sentence':
        recordTurnStatus('answered');
        return replyPlayer?.addSentence(event);
      case 'turn_ended':
        if (event.error) recordTurnStatus('failed');
        if (replyPlayer) dispatch(event);
        return replyPlayer?.markComplete();
    }
  }

  function handleSamples(samples: Int16Array): void {
    if (replyPlayer || isMuted) {
      setAudioLevel(0);
    } else if (echoSamplesRemaining > 0) {
      echoSamplesRemaining -= samples.length;
    } else {
      setAudioLevel(computeAudioLevel(samples));
      connection?.sendAudio(samples);
    }
  }

  /** The microphone opens first, so that a call without one is never billed. */
  async function openConnection(request: CallRequest): Promise<void> {
    await microphone
      .startCapture(
        { onSamples: handleSamples, onInterruption: () => endSession('interrupted') },
        signal,
      )
      .catch(() => endSession('microphone_unavailable'));
    if (signal.aborted) return;
    connection = aiService.startCall(
      request,
      { onEvent: handleEvent, onDisconnect: handleDisconnect },
      signal,
    );
  }

  async function runSession(request: CallRequest): Promise<SessionEndReason> {
    const releaseWakeLock = keepAwake.acquireLock();
    const unsubscribeConnectivity = connectivity.subscribe((isOnline) => {
      if (!isOnline) endSession('connection_lost');
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') endSession('interrupted');
    });

    await new Promise((resolve) => {
      signal.addEventListener('abort', resolve);
      openConnection(request).catch(() => endSession('device_error'));
    });

    replyPlayer?.stop();
    appStateSubscription.remove();
    unsubscribeConnectivity();
    releaseWakeLock();
    if (endReason === 'rate_limited') throw new ApiError(endReason, endReason, retryAfterSeconds);
    return endReason;
  }

  return {
    runCall: runSession,
    endCall: endSession,
    interruptReply: resumeListening,
    setMuted(nextIsMuted) {
      isMuted = nextIsMuted;
      dispatch({ type: 'mute_changed', isMuted });
      if (isMuted) connection?.endUtterance();
    },
  };
}
