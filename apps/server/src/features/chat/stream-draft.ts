import { MAX_ANSWER_TOPIC_COUNT, type ChatEvent } from '@companion/contracts/chat';
import { checkClaims } from '../../grounding/check-claims';
import type { Claim } from '../../grounding/claim';
import { ApiError } from '../../http/api-error';
import {
  draftOpeningSchema,
  type AnswerDraft,
  type DraftOpening,
  type SummaryClaim,
} from './answer-draft';
import type { AnswerJob } from './answer-job';
import { listSummaryClaims, listTopicClaims } from './draft-claims';
import { createAnswerRequest, type Redraft } from './prompts/answer-request';
import { skipToLatest } from './skip-to-latest';
import type { SummaryBuilder } from './summary-builder';

/** What has passed so far. It outlives a draft that fails. */
export interface AnswerProgress {
  summary: SummaryBuilder;
  topicIds: string[];
  /** The opening of each draft, whose flags apply even when its prose is rejected. */
  openings: DraftOpening[];
}

export type DraftOutcome =
  | { status: 'passed'; draft: AnswerDraft }
  | { status: 'refused'; text: string }
  | { status: 'rejected'; redraft: Redraft };

function isSameContent(first: Claim, second: Claim): boolean {
  if (first.type !== 'recitation') return first.text === second.text;
  return second.type === 'recitation' && first.sourceIds[0] === second.sourceIds[0];
}

/** A redraft may open by repeating the text that the user has already seen. */
function removeRepeatedOpening(claims: SummaryClaim[], shownClaims: Claim[]): SummaryClaim[] {
  const firstNewIndex = claims.findIndex(
    (claim) => !shownClaims.some((shownClaim) => isSameContent(claim, shownClaim)),
  );
  return firstNewIndex < 0 ? [] : claims.slice(firstNewIndex);
}

/**
 * Checks the claims in one request and yields those before the first failure, which it returns.
 * A rejected topic is dropped, and fails the draft only when no other topic passes.
 */
async function* streamBatch(
  job: AnswerJob,
  progress: AnswerProgress,
  topicClaims: Claim[],
  summaryClaims: SummaryClaim[],
): AsyncGenerator<ChatEvent, Redraft | undefined> {
  const { context, signal, speech } = job;
  const { summary } = progress;
  for (const { type, text } of summaryClaims)
    if (type === 'sentence') speech?.prepareSentence(text);
  const reasons = await checkClaims(job, [...topicClaims, ...summaryClaims], {
    context,
    precedingClaims: [...summary.claims],
    signal,
  });

  const passedIds = topicClaims.flatMap((claim) => (reasons.has(claim) ? [] : claim.sourceIds));
  progress.topicIds = [...new Set([...progress.topicIds, ...passedIds])].slice(
    0,
    MAX_ANSWER_TOPIC_COUNT,
  );
  const failedTopicClaims = progress.topicIds.length === 0 ? topicClaims : [];
  for (const claim of [...failedTopicClaims, ...summaryClaims]) {
    const reason = reasons.get(claim);
    if (reason) return { shownText: summary.getText(), rejectedClaim: claim, reason };
    yield summary.appendClaim(claim);
  }
  return undefined;
}

/**
 * Requests one draft and verifies it while it streams: the first sentence at once, then whatever
 * was written during the previous verification. Stops the model at the first failure.
 */
export async function* streamDraft(
  job: AnswerJob,
  progress: AnswerProgress,
  previousFailure?: Redraft,
): AsyncGenerator<ChatEvent, DraftOutcome> {
  const draftController = new AbortController();
  const snapshots = job.models.chat.streamJson(
    createAnswerRequest(job, previousFailure),
    AbortSignal.any([job.signal, draftController.signal]),
  );
  const shownClaims = [...progress.summary.claims];
  let checkedCount = 0;

  try {
    for await (const snapshot of skipToLatest(snapshots)) {
      const opening = draftOpeningSchema.safeParse(snapshot.output).data;
      if (!opening) continue;
      progress.openings[previousFailure ? 1 : 0] = opening;
      if (opening.refusal?.trim()) return { status: 'refused', text: opening.refusal };

      const claims = removeRepeatedOpening(listSummaryClaims(opening), shownClaims);
      if (claims.length === checkedCount && !snapshot.isComplete) continue;
      const topicClaims = checkedCount === 0 ? listTopicClaims(opening, job) : [];
      const redraft = yield* streamBatch(job, progress, topicClaims, claims.slice(checkedCount));
      if (redraft) return { status: 'rejected', redraft };
      if (snapshot.isComplete) return { status: 'passed', draft: snapshot.output };
      checkedCount = claims.length;
    }
  } finally {
    draftController.abort();
  }
  throw new ApiError('model_error', 'model output is incomplete');
}
