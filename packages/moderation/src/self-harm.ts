import { foldText } from '@companion/text/fold-text';
import { z } from 'zod';
import phraseLists from '../content/self-harm-phrases.json';

/** A phrase matches whole words; a final "*" admits any ending. */
const phraseListsSchema = z.array(
  z.object({
    languageTag: z.string(),
    phrases: z.array(z.string().min(1)),
    /** Harmless wording that overlaps a phrase, such as "want to die as" (a Muslim). */
    exceptions: z.array(z.string().min(1)),
  }),
);

let patterns: { phrase: RegExp; exception: RegExp } | undefined;

function normalizeText(text: string): string {
  return foldText(text)
    .replaceAll("'", '')
    .replace(/[^\p{L}\p{M}]+/gu, ' ')
    .trim();
}

function compilePhrases(phrases: string[], flags: string): RegExp {
  const alternatives = phrases.map(
    (phrase) => normalizeText(phrase) + (phrase.endsWith('*') ? '\\S*' : ''),
  );
  return new RegExp(` (?:${alternatives.join('|')})(?= )`, flags);
}

function compilePatterns(): NonNullable<typeof patterns> {
  const lists = phraseListsSchema.parse(phraseLists);
  const phrases = lists.flatMap((list) => list.phrases);
  const exceptions = lists.flatMap((list) => list.exceptions);
  return { phrase: compilePhrases(phrases, ''), exception: compilePhrases(exceptions, 'g') };
}

/** True when `text`, in any app language or its romanization, speaks of suicide or self-injury. */
export function detectSelfHarm(text: string): boolean {
  patterns ??= compilePatterns();
  return patterns.phrase.test(` ${normalizeText(text)} `.replace(patterns.exception, ' _'));
}
