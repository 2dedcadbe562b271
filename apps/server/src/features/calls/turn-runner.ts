import { CALL_PATH, type CallEvent } from '@companion/contracts/calls';
import type { HistoryMessage } from '@companion/contracts/chat';
import { buildHistory } from '@companion/contracts/chat-history';
import { ApiError, toApiError, toErrorBody } from '../../http/api-error';
import type { Quota } from '../../rate-limits/rate-limiter';
import type { AdmittedCall } from './call-start';
import { answerUtterance } from './answer-utterance';

export interface TurnCounts {
  answeredCount: number;
  failedCount: number;
}

interface TurnRunner {
  counts: TurnCounts;
  /** Checks the next turn's limits once, while the user still speaks, so the reply does not wait. */
  prepareTurn(): Promise<Quota>;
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
  const { config, metrics, rateLimiter } = context;
  const deadlineMs = config.deadlinesMs.callTurn;
  const counts = { answeredCount: 0, failedCount: 0 };
  let { history } = request;
  let currentTurn: AbortController | undefined;
  let limitCheck: Promise<Quota> | undefined;

  async function checkLimits(): Promise<Quota> {
    const quota = rateLimiter.createQuota('call_turn', client);
    if (!(await lease.isCurrent())) {
      socket.close('replaced');
      return quota;
    }
    try {
      await quota.chargeHourlyLimits();
      await quota.chargeDailyBudget();
    } catch (error) {
      if (toApiError(error).code === 'rate_limited') throw error;
      // A database outage must not end the call. MAX_CALL_SECONDS still bounds its turns.
      log.warn({ err: error }, 'counting a call turn failed');
    }
    return quota;
  }

  function prepareTurn(): Promise<Quota> {
    limitCheck ??= checkLimits();
    return limitCheck;
  }

  async function sendReply(
    utterance: Int16Array,
    turn: AbortController,
    quota: Quota,
  ): Promise<void> {
    const { signal } = turn;
    const recordDuration = metrics.callTurnSeconds.startTimer();

    function sendEvent(event: CallEvent, wav?: Buffer): void {
      if (signal.aborted) return;
      if (event.type === 'answer' || event.type === 'refusal') counts.answeredCount += 1;
      history = buildHistory([...history, ...toHistoryMessages(event)]);
      socket.sendEvent(event, wav);
    }

    function failTurn(error: unknown): void {
      if (signal.aborted) return;
      log.error({ err: error }, 'call turn failed');
      const errorBody = toErrorBody(error);
      metrics.errors.inc({ route: CALL_PATH, code: errorBody.code });
      counts.failedCount += 1;
      void quota.refundFailure();
      sendEvent({ type: 'turn_ended', error: errorBody });
      turn.abort();
    }

    const deadlineTimer = setTimeout(
      () => failTurn(new ApiError('timeout', `turn exceeded ${deadlineMs} ms`)),
      deadlineMs,
    );
    try {
      await answerUtterance(context, { ...request, history }, utterance, {
        signal,
        log,
        sendEvent,
      });
      sendEvent({ type: 'turn_ended' });
      recordDuration();
    } catch (error) {
      failTurn(error);
    } finally {
      clearTimeout(deadlineTimer);
    }
  }

  return {
    counts,
    prepareTurn,
    async runTurn(utterance) {
      const turn = new AbortController();
      currentTurn = turn;
      socket.sendEvent({ type: 'turn_started' });
      const preparation = prepareTurn();
      limitCheck = undefined;
      const quota = await preparation;
      if (!turn.signal.aborted) await sendReply(utterance, turn, quota);
    },
    cancelTurn: () => currentTurn?.abort(),
  };
}
