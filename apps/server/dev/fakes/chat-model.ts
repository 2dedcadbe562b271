import type { AnswerDraft, Passage } from '../../src/features/chat/answer-draft';
import type { AnswerInput } from '../../src/features/chat/prompts/answer-request';
import type { RewriteInput, SearchPlan } from '../../src/features/chat/prompts/rewrite-request';
import type { ChatModel, JsonRequest } from '../../src/models/chat-model';
import texts from './chat-model-texts.json';
import { createImagePromptReview } from './image-prompt-review';

const CITED_SOURCE_COUNT = 2;

function toProse(...sentences: (string | undefined)[]): Passage[] {
  return sentences.flatMap((text) => (text ? [{ sourceIds: [], text }] : []));
}

function createSearchPlan({ question, history }: RewriteInput): SearchPlan {
  const previousQuestion = history.findLast(({ role }) => role === 'user')?.text ?? '';
  return { queries: [question, `${previousQuestion} ${question}`], refs: [] };
}

/** Cites the best candidates. It cannot translate, so a topic's positions stay in English. */
function createAnswerDraft({ languageCode, quran, hadith, topics }: AnswerInput): AnswerDraft {
  const topic = topics.find(({ isCloseMatch }) => isCloseMatch);
  return {
    refusal: null,
    kind: 'fiqh',
    topicId: topic?.id ?? null,
    summary: toProse(texts.noModel[languageCode], languageCode === 'en' ? topic?.summary : ''),
    quranIds: quran.slice(0, CITED_SOURCE_COUNT).map(({ id }) => id),
    hadith: hadith.slice(0, CITED_SOURCE_COUNT).map(({ id }) => ({ id, explanation: '' })),
    schools: { hanafi: [], maliki: [], shafii: [], hanbali: [] },
    needsReferral: false,
  };
}

/** By the name of the request. */
const OUTPUT_FACTORIES: Record<string, (input: never) => unknown> = {
  search_plan: createSearchPlan,
  answer: createAnswerDraft,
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
