import type { ChatEvent } from '@companion/contracts/chat';
import type { Passage } from './answer-draft';
import type { AnswerStyle } from './prompts/answer-instructions';
import {
  containsArabicPassage,
  createProseGuard,
  joinPassages,
  type GuardContext,
} from './prose-guard';

/** Each method returns one `summary_delta` per new sentence; together they equal the summary. */
interface SummaryBuilder {
  sentences: Passage[];
  /** `passages` is every passage that the model has finished so far. */
  update(passages: Passage[]): ChatEvent[];
  finish(passages: Passage[]): ChatEvent[];
  appendNotice(text: string): ChatEvent[];
}

export function createSummaryBuilder(context: GuardContext, style: AnswerStyle): SummaryBuilder {
  const guard = createProseGuard(context);
  const sentences: Passage[] = [];
  let receivedCount = 0;

  function appendSentence(sentence: Passage): ChatEvent[] {
    // A synthetic voice must not recite scripture, even when the wording is correct.
    if (style === 'spoken' && containsArabicPassage(sentence.text)) return [];
    const emittedLength = joinPassages(sentences).length;
    sentences.push(sentence);
    return [
      { event: 'summary_delta', data: { text: joinPassages(sentences).slice(emittedLength) } },
    ];
  }

  function updateSummary(passages: Passage[]): ChatEvent[] {
    const newPassages = passages.slice(receivedCount);
    receivedCount += newPassages.length;
    return newPassages.flatMap((passage) => guard.addPassage(passage)).flatMap(appendSentence);
  }

  return {
    sentences,
    update: updateSummary,
    finish: (passages) => [...updateSummary(passages), ...guard.flush().flatMap(appendSentence)],
    appendNotice: (text) => appendSentence({ text, sourceIds: [] }),
  };
}
