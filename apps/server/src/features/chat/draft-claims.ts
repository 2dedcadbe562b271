import { SCHOOLS } from '@companion/contracts/school';
import type { Claim } from '../../grounding/claim';
import type { AnswerDraft, DraftBlock, DraftOpening, SummaryClaim } from './answer-draft';
import type { AnswerJob } from './answer-job';
import { needsExplanation } from './describe-candidates';

/** Code numbers the steps, so a model's own "1. " would appear twice. */
const STEP_NUMBER_PATTERN = /^\p{Nd}{1,2}[.)۔।]\s+/u;

function listBlockClaims(block: DraftBlock): SummaryClaim[] {
  if (block.type === 'recitation')
    return [{ type: 'recitation', text: '', sourceIds: [block.id], openedBlockType: block.type }];
  return block.sentences
    .filter(({ text }) => text.trim() !== '')
    .map(({ text, sourceIds }, index) => ({
      type: 'sentence',
      text: text.trim().replace(STEP_NUMBER_PATTERN, ''),
      sourceIds,
      openedBlockType: index === 0 ? block.type : undefined,
    }));
}

export function listSummaryClaims({ blocks }: DraftOpening): SummaryClaim[] {
  return blocks.flatMap(listBlockClaims);
}

/** IDs that are not candidates are dropped. */
export function listTopicClaims({ kind, topicIds }: DraftOpening, { context }: AnswerJob): Claim[] {
  if (kind === 'conversation') return [];
  return [...new Set(topicIds)]
    .filter((topicId) => context.topics.some(({ id }) => id === topicId))
    .map((topicId) => ({ type: 'topic', text: '', sourceIds: [topicId] }));
}

export function listExplanationClaims(
  draft: AnswerDraft,
  { candidates, request }: AnswerJob,
): Claim[] {
  return candidates.hadith
    .filter((evidence) => needsExplanation(evidence, request.language))
    .flatMap(({ ref }) => {
      const text = draft.hadith.find(({ id }) => id === ref)?.explanation.trim();
      return text ? { type: 'explanation', text, sourceIds: [ref] } : [];
    });
}

export function listPositionClaims({ kind, schools }: AnswerDraft): Claim[] {
  if (kind !== 'fiqh') return [];
  return SCHOOLS.flatMap((school) => {
    const text = schools[school].trim();
    return text ? { type: 'position', school, text, sourceIds: [] } : [];
  });
}
