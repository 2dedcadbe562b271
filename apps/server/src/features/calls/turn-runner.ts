import type { CallEvent } from '@companion/contracts/calls';
import type { HistoryMessage } from '@companion/contracts/chat';
import { buildHistory } from '@companion/contracts/chat-history';
import { ApiError, toErrorBody } from '../../http/api-error';
import type { AdmittedCall } from './admit-call';
import { answerUtterance } from './answer-utterance';

const TURN_DEADLINE_MS = 30_000;

interface TurnRunner {
  /** Checks the next turn's limits once, while the user still speaks, so the reply does not wait. */
  prepareTurn(): Promise<void>;
  /** Reports a model failure to the client. Rejects only when the call cannot continue. */
  runTurn(utterance: Int16Array): Promise<void>;
  /** Aborts the model requests of the current turn, which then sends nothing more. */
  cancelTurn(): void;
}

function toHistoryMessages(event: CallEvent): HistoryMessage[] {
  if (event.type === 'transcript') return [{ role: 'user', text: event.text }];
  if (event.type === 'answer') return [{ role: 'assistant', text: event.answer.summary }];
  if (event.type === 'refusal') return [{ role: 'assistant', text: event.text }];
  return [];
}

export function createTurnRunner(call: AdmittedCall): TurnRunner {
  const { context, socket, client, lease, request, log } = call;
  let { history } = request;
  let currentTurn: AbortController | undefined;
  let limitCheck: Promise<void> | undefined;

  async function checkLimits(): Promise<void> {
    if (!(await lease.isCurrent())) return socket.close('replaced');
    const quota = context.rateLimiter.createQuota('call_turn', client);
    await quota.chargeHourlyLimits();
    await quota.chargeDailyBudget();
  }

  function prepareTurn(): Promise<void> {
    limitCheck ??= checkLimits();
    return limitCheck;
  }

  async function sendReply(utterance: Int16Array, turn: AbortController): Promise<void> {
    const { signal } = turn;

    function sendEvent(event: CallEvent, wav?: Buffer): void {
      if (signal.aborted) return;
      history = buildHistory([...history, ...toHistoryMessages(event)]);
      socket.sendEvent(event, wav);
    }

    function failTurn(error: unknown): void {
      if (signal.aborted) return;
      log.error({ err: error }, 'call turn failed');
      sendEvent({ type: 'turn_ended', error: toErrorBody(error) });
      turn.abort();
    }

    const deadlineTimer = setTimeout(
      () => failTurn(new ApiError('timeout', `turn exceeded ${TURN_DEADLINE_MS} ms`)),
      TURN_DEADLINE_MS,
    );
    try {
      await answerUtterance(context, { ...request, history }, utterance, { signal, sendEvent });
      sendEvent({ type: 'turn_ended' });
    } catch (error) {
      failTurn(error);
    } finally {
      clearTimeout(deadlineTimer);
    }
  }

  return {
    prepareTurn,
    async runTurn(utterance) {
      const turn = new AbortController();
      currentTurn = turn;
      socket.sendEvent({ type: 'turn_started' });
      const preparation = prepareTurn();
      limitCheck = undefined;
      await preparation;
      if (!turn.signal.aborted) await sendReply(utterance, turn);
    },
    cancelTurn: () => currentTurn?.abort(),
  };
}
