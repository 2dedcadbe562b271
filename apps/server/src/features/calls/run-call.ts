import { MAX_CALL_SECONDS } from '@companion/contracts/calls';
import pLimit from 'p-limit';
import type { AdmittedCall } from './call-start';
import type { CallInput } from './call-socket';
import { createTurnRunner, type TurnCounts } from './turn-runner';
import { createUtteranceDetector, type UtteranceDetector } from './utterance-detector';
import type { VoiceActivityModel } from './voice-activity-model';

const CLOCK_INTERVAL_MS = 1000;
const LEASE_CHECK_INTERVAL_SECONDS = 5;

/** Alternates between listening and answering. Resolves when the socket closes. */
export function runCall(call: AdmittedCall, model: VoiceActivityModel): Promise<TurnCounts> {
  const { context, socket, lease } = call;
  const turnRunner = createTurnRunner(call);
  const startTime = performance.now();
  let lastActivityTime = startTime;
  /** Undefined from the end of an utterance until the client has played the reply. */
  let detector: UtteranceDetector | undefined = createUtteranceDetector(model);

  /** Resolves to the utterance that `input` completes, if any. */
  async function processInput(input: CallInput): Promise<Int16Array | undefined> {
    switch (input.type) {
      case 'audio':
        return detector?.addSamples(input.samples);
      case 'end_utterance':
        return detector?.getUtterance();
      case 'resume_listening':
        if (detector) return undefined;
        turnRunner.cancelTurn();
        detector = createUtteranceDetector(model);
        lastActivityTime = performance.now();
        return undefined;
      case 'start':
        socket.close('invalid_message');
        return undefined;
    }
  }

  async function handleClockTick(): Promise<void> {
    const now = performance.now();
    const elapsedSeconds = Math.round((now - startTime) / 1000);
    const idleSeconds = (now - lastActivityTime) / 1000;
    if (elapsedSeconds >= MAX_CALL_SECONDS) return socket.close('time_limit');
    if (idleSeconds >= context.config.callIdleSeconds) return socket.close('idle_timeout');
    socket.sendEvent({ type: 'clock', elapsedSeconds });
    const isLeaseCheckDue = elapsedSeconds % LEASE_CHECK_INTERVAL_SECONDS === 0;
    if (isLeaseCheckDue && !(await lease.isCurrent())) socket.close('replaced');
  }

  return new Promise((resolve, reject) => {
    if (socket.signal.aborted) return resolve(turnRunner.counts);

    async function handleInput(input: CallInput): Promise<void> {
      const utterance = await processInput(input);
      if (!detector?.hasSpeech()) return;
      lastActivityTime = performance.now();
      turnRunner.prepareTurn().catch(reject);
      if (!utterance) return;
      detector = undefined;
      // Not awaited, so that a later input can cancel the turn.
      turnRunner.runTurn(utterance).catch(reject);
    }

    const runInOrder = pLimit(1);
    socket.setInputListener((input) => void runInOrder(handleInput, input).catch(reject));
    const clockTimer = setInterval(() => void handleClockTick().catch(reject), CLOCK_INTERVAL_MS);
    socket.signal.addEventListener('abort', () => {
      clearInterval(clockTimer);
      turnRunner.cancelTurn();
      detector = undefined;
      resolve(turnRunner.counts);
    });
    socket.sendEvent({ type: 'ready' });
  });
}
