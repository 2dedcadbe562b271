import type { ChatRequest } from '@companion/contracts/chat';
import type { AnswerDependencies, AnswerOptions } from './answer-job';
import { createPlanRequest, DEFAULT_PLAN, type AnswerPlan } from './prompts/plan-request';

/** Resolves to DEFAULT_PLAN when the model fails or exceeds `config.planTimeoutMs`. */
export async function requestPlan(
  { models, config }: AnswerDependencies,
  request: ChatRequest,
  { signal, log }: AnswerOptions,
): Promise<AnswerPlan> {
  // Node 20 can garbage-collect an AbortSignal.timeout that only AbortSignal.any refers to.
  const timeoutController = new AbortController();
  const timer = setTimeout(() => {
    timeoutController.abort();
  }, config.planTimeoutMs);
  try {
    const planSignal = AbortSignal.any([signal, timeoutController.signal]);
    return await models.chat.generateJson(createPlanRequest(request), planSignal);
  } catch (error) {
    signal.throwIfAborted();
    log.warn({ err: error, isTimeout: timeoutController.signal.aborted }, 'search plan failed');
    return DEFAULT_PLAN;
  } finally {
    clearTimeout(timer);
  }
}
