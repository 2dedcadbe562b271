import type { AnswerBlock, ChatEvent } from '@companion/contracts/chat';
import type { Language } from '@companion/contracts/language';
import type { SummaryClaim } from './answer-draft';
import type { SpeechOutput } from './answer-job';
import { formatBlocks } from './format-blocks';
import { getNotice, type NoticeName } from './notices';
import { findRecitationBlock } from './recitations';

/** Collects what the user may see and hear. The returned deltas add up to `getText()`. */
export interface SummaryBuilder {
  claims: readonly SummaryClaim[];
  blocks: AnswerBlock[];
  getText(): string;
  /** `claim` must have passed its checks. */
  appendClaim(claim: SummaryClaim): ChatEvent;
  appendNotice(name: NoticeName): ChatEvent;
}

/** A recitation belongs to the step before it, while a paragraph ends a list of steps. */
function getNextStepNumber(blocks: AnswerBlock[]): number {
  const previous = blocks.findLast(({ type }) => type !== 'recitation');
  return previous?.type === 'step' ? previous.number + 1 : 1;
}

export function createSummaryBuilder(language: Language, speech?: SpeechOutput): SummaryBuilder {
  const claims: SummaryClaim[] = [];
  const blocks: AnswerBlock[] = [];
  const getText = (): string => formatBlocks(blocks, language);

  function extendBlocks({ openedBlockType, text, sourceIds }: SummaryClaim): void {
    const lastBlock = blocks.at(-1);
    if (openedBlockType === 'recitation') {
      blocks.push(...sourceIds.flatMap((id) => findRecitationBlock(id, language) ?? []));
    } else if (openedBlockType === 'step') {
      blocks.push({ type: 'step', number: getNextStepNumber(blocks), text });
    } else if (openedBlockType === 'paragraph' || !lastBlock || lastBlock.type === 'recitation') {
      blocks.push({ type: 'paragraph', text });
    } else {
      lastBlock.text += ` ${text}`;
    }
  }

  function appendClaim(claim: SummaryClaim): ChatEvent {
    const emittedLength = getText().length;
    claims.push(claim);
    extendBlocks(claim);
    if (claim.type === 'sentence') speech?.addSentence(claim.text);
    return { event: 'summary_delta', data: { text: getText().slice(emittedLength) } };
  }

  return {
    claims,
    blocks,
    getText,
    appendClaim,
    appendNotice(name) {
      const text = getNotice(name, language);
      return appendClaim({ type: 'sentence', text, sourceIds: [], openedBlockType: 'paragraph' });
    },
  };
}
