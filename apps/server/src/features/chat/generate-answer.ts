import type { ChatEvent } from '@companion/contracts/chat';
import { VerificationError } from '../../grounding/check-claims';
import { isSafeRefusal } from '../../grounding/exact-checks';
import { filterVerifiedClaims } from '../../grounding/filter-verified-claims';
import { ModelRefusalError } from '../../models/model-refusal-error';
import type { AnswerJob } from './answer-job';
import { finishIncompleteAnswer, finishVerifiedAnswer, isSupportNeeded } from './finish-answer';
import { getNotice } from './notices';
import { streamDraft, type AnswerProgress, type DraftOutcome } from './stream-draft';
import { createSummaryBuilder } from './summary-builder';

function createRefusalEvent(
  job: AnswerJob,
  progress: AnswerProgress,
  checkedText: string | undefined,
): ChatEvent {
  const text = checkedText || getNotice('refusal', job.request.language);
  const needsSupport = isSupportNeeded(job, progress) || undefined;
  return { event: 'refusal', data: { text, needsSupport } };
}

async function* finishOutcome(
  job: AnswerJob,
  progress: AnswerProgress,
  outcome: DraftOutcome,
): AsyncGenerator<ChatEvent> {
  if (outcome.status === 'passed') {
    yield* finishVerifiedAnswer(job, progress, outcome.draft);
  } else if (outcome.status === 'refused') {
    const claim = { type: 'sentence' as const, text: outcome.text, sourceIds: [] };
    const [verifiedClaim] = await filterVerifiedClaims(job, [claim], job);
    yield createRefusalEvent(job, progress, verifiedClaim?.text);
  } else {
    yield* finishIncompleteAnswer(job, progress);
  }
}

/** Drafts, and redrafts once from the first claim that fails. Yields only what has passed. */
export async function* generateAnswer(job: AnswerJob): AsyncGenerator<ChatEvent> {
  const summary = createSummaryBuilder(job.request.language, job.speech);
  const progress: AnswerProgress = { summary, topicIds: [], openings: [] };
  let isRedrafting = false;
  try {
    let outcome = yield* streamDraft(job, progress);
    if (outcome.status === 'rejected') {
      isRedrafting = true;
      outcome = yield* streamDraft(job, progress, outcome.redraft);
    }
    yield* finishOutcome(job, progress, outcome);
  } catch (error) {
    job.signal.throwIfAborted();
    if (error instanceof ModelRefusalError) {
      const isSafe = isSafeRefusal(error.text, job.context, job.corpus);
      yield createRefusalEvent(job, progress, isSafe ? error.text : undefined);
      return;
    }
    // A failed first draft is an error, for which the app offers a retry, unless it is a crisis.
    const hasFallback =
      error instanceof VerificationError || isRedrafting || isSupportNeeded(job, progress);
    if (!hasFallback) throw error;
    job.log.warn({ err: error }, 'answer is incomplete');
    yield* finishIncompleteAnswer(job, progress);
  }
}
