import type { ChatRequest } from '@companion/contracts/chat';
import type { FastifyBaseLogger } from 'fastify';
import type { ServerConfig } from '../../config';
import type { Candidates, Corpus } from '../../corpus';
import type { GroundingContext } from '../../grounding/claim';
import type { Metrics } from '../../metrics/metrics';
import type { ChatModel } from '../../models/chat-model';
import type { AnswerPlan } from './prompts/plan-request';

export interface AnswerDependencies {
  corpus: Corpus;
  models: { chat: ChatModel; verification: ChatModel };
  config: Pick<ServerConfig, 'planTimeoutMs'>;
  metrics: Metrics;
}

export interface SpeechOutput {
  /** Receives a sentence that is about to be verified, and must not be heard yet. */
  prepareSentence(text: string): void;
  /** Receives, in order, each sentence that may be heard. */
  addSentence(text: string): void;
}

export interface AnswerOptions {
  signal: AbortSignal;
  log: Pick<FastifyBaseLogger, 'warn'>;
  /** Set in a call. The model then writes a summary for listening. */
  speech?: SpeechOutput;
}

/** What the steps after the search share. */
export interface AnswerJob extends AnswerDependencies, AnswerOptions {
  request: ChatRequest;
  plan: AnswerPlan;
  candidates: Candidates;
  context: GroundingContext;
}
