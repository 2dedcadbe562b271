import { Counter, Histogram, Registry } from 'prom-client';

/** Every label value comes from our code, never from a request. */
export interface Metrics {
  registry: Registry;
  requestSeconds: Histogram<'route' | 'status'>;
  errors: Counter<'route' | 'code'>;
  callTurnSeconds: Histogram;
  modelTokens: Counter<'model' | 'direction'>;
  primaryModelFailures: Counter;
  libraryAnswers: Counter;
  rejectedSentences: Counter<'check'>;
}

const DURATION_BUCKETS_SECONDS = [0.01, 0.05, 0.25, 1, 2.5, 5, 10, 20, 40, 90, 180];

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestSeconds: new Histogram({
      name: 'companion_request_duration_seconds',
      help: 'Time from the start of an HTTP request to the end of its response',
      labelNames: ['route', 'status'],
      buckets: DURATION_BUCKETS_SECONDS,
      registers,
    }),
    errors: new Counter({
      name: 'companion_errors_total',
      help: 'Errors sent to clients, including those inside event streams and calls',
      labelNames: ['route', 'code'],
      registers,
    }),
    callTurnSeconds: new Histogram({
      name: 'companion_call_turn_duration_seconds',
      help: 'Time from the end of an utterance to the last audio of its reply',
      buckets: DURATION_BUCKETS_SECONDS,
      registers,
    }),
    modelTokens: new Counter({
      name: 'companion_model_tokens_total',
      help: 'Tokens that the chat and vision models reported',
      labelNames: ['model', 'direction'],
      registers,
    }),
    primaryModelFailures: new Counter({
      name: 'companion_primary_model_failures_total',
      help: 'Failures of the chat model while a fallback model is configured',
      registers,
    }),
    libraryAnswers: new Counter({
      name: 'companion_library_answers_total',
      help: 'Questions that the server answered from the library, without a model',
      registers,
    }),
    rejectedSentences: new Counter({
      name: 'companion_rejected_sentences_total',
      help: 'Model sentences that a check withheld',
      labelNames: ['check'],
      registers,
    }),
  };
}
