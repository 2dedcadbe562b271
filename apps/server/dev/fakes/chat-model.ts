import type { AnswerDraft } from '../../src/features/chat/answer-draft';
import type { AnswerInput } from '../../src/features/chat/prompts/answer-request';
import { DEFAULT_PLAN } from '../../src/features/chat/prompts/plan-request';
import type { Verification, VerificationInput } from '../../src/grounding/verification-request';
import type { ChatModel, JsonRequest } from '../../src/models/chat-model';
import texts from './chat-model-texts.json';
import { createImagePromptReview } from './image-prompt-review';

/** Cites nothing, because it cannot judge relevance. The answer then lists the search results. */
function createAnswerDraft({ languageCode }: AnswerInput): AnswerDraft {
  return {
    refusal: null,
    kind: 'fiqh',
    needsSupport: false,
    needsReferral: false,
    topicIds: [],
    blocks: [
      { type: 'paragraph', sentences: [{ sourceIds: [], text: texts.noModel[languageCode] }] },
    ],
    quranIds: [],
    hadith: [],
    schools: { hanafi: '', maliki: '', shafii: '', hanbali: '' },
  };
}

export function createVerification(
  { claims }: VerificationInput,
  isFaulty: (claim: VerificationInput['claims'][number]) => boolean = () => false,
): Verification {
  return {
    results: claims.map((claim) => ({
      id: claim.id,
      reason: 'Fixed verdict.',
      fault: isFaulty(claim) ? 'unsupported' : 'none',
    })),
  };
}

/** By the name of the request. */
const OUTPUT_FACTORIES: Record<string, (input: never) => unknown> = {
  search_plan: () => DEFAULT_PLAN,
  answer: createAnswerDraft,
  verification: createVerification,
  image_prompt_review: createImagePromptReview,
};

function generateJson<Output>({ name, input, schema }: JsonRequest<Output>): Promise<Output> {
  return schema.parseAsync(OUTPUT_FACTORIES[name]?.(input as never));
}

export function createFakeChatModel(): ChatModel {
  return {
    generateJson,
    async *streamJson(request) {
      yield { isComplete: true, output: await generateJson(request) };
    },
  };
}
