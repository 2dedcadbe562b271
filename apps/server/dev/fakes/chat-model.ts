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

/** Cites the topic's sources, or else the best ones. Positions stay in English. */
function createAnswerDraft({ languageCode, quran, hadith, topics }: AnswerInput): AnswerDraft {
  const topic = topics.find(({ isCloseMatch }) => isCloseMatch);

  function selectIds(candidates: { id: string }[]): string[] {
    const ids = candidates.map(({ id }) => id);
    const topicIds = ids.filter((id) => topic?.sourceIds.includes(id));
    return (topicIds.length > 0 ? topicIds : ids).slice(0, CITED_SOURCE_COUNT);
  }

  return {
    refusal: null,
    kind: 'fiqh',
    topicId: topic?.id ?? null,
    summary: toProse(texts.noModel[languageCode], languageCode === 'en' ? topic?.summary : ''),
    quranIds: selectIds(quran),
    hadith: selectIds(hadith).map((id) => ({ id, explanation: '' })),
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
