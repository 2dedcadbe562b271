import type { Passage } from '../answer-draft';
import { findArabicPassages } from './arabic-passages';
import { foldWithOffsets } from '@companion/text/fold-with-offsets';
import { guardSentence, type GuardContext, type GuardedSentence } from './guard-sentence';
import { endsWithCompleteSentence, splitSentences } from './sentences';

export type { GuardContext };

/** Checks one section of an answer. Both methods return the sentences that are safe to show. */
interface ProseGuard {
  /** Holds text back while a later passage could still complete its sentence or quotation. */
  addPassage(passage: Passage): Passage[];
  flush(): Passage[];
}

export function createProseGuard(context: GuardContext): ProseGuard {
  let pendingPassages: Passage[] = [];
  let previous: GuardedSentence | undefined;

  function flushPassages(): Passage[] {
    const text = joinPassages(pendingPassages);
    const sourceIds = pendingPassages.flatMap((passage) => passage.sourceIds);
    pendingPassages = [];

    const sentences: Passage[] = [];
    for (const sentence of text ? splitSentences(text) : []) {
      previous = guardSentence({ text: sentence, sourceIds }, previous, context);
      sentences.push({ text: previous.text, sourceIds: previous.sourceIds });
      if (previous.rejectsRemainder) break;
    }
    return sentences;
  }

  return {
    flush: flushPassages,
    addPassage(passage) {
      pendingPassages.push(passage);
      return endsWithCompleteSentence(joinPassages(pendingPassages)) ? flushPassages() : [];
    },
  };
}

export function guardProse(passages: Passage[], context: GuardContext): Passage[] {
  const guard = createProseGuard(context);
  return [...passages.flatMap((passage) => guard.addPassage(passage)), ...guard.flush()];
}

/** For text that has no way to cite, such as a refusal. Checks its quotations and references. */
export function guardUncitedText(text: string, context: GuardContext): string {
  const passages = [{ text, sourceIds: [] }];
  return joinPassages(guardProse(passages, { ...context, allowsUncitedAttribution: true }));
}

/** Separates passages with a space, unless they bring their own whitespace. */
export function joinPassages(passages: Passage[]): string {
  return passages
    .map(({ text }) => (/\S$/.test(text) ? `${text} ` : text).trimStart())
    .join('')
    .trimEnd();
}

export function containsArabicPassage(text: string): boolean {
  return findArabicPassages(foldWithOffsets(text)).length > 0;
}
