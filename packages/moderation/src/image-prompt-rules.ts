import type { ImageRefusalReason } from '@companion/contracts/images';
import { foldText } from '@companion/text/fold-text';
import { z } from 'zod';
import bn from '../content/image-prompt-terms/bn.json';
import en from '../content/image-prompt-terms/en.json';
import fr from '../content/image-prompt-terms/fr.json';
import ms from '../content/image-prompt-terms/ms.json';
import so from '../content/image-prompt-terms/so.json';
import ur from '../content/image-prompt-terms/ur.json';

/** Words separated by single spaces. A trailing `*` matches any suffix. */
const termListSchema = z.array(z.string().regex(/^[\p{L}\p{M} *<>]+$/u)).min(1);

const promptTermsSchema = z.strictObject({
  sacredFigures: termListSchema,
  people: termListSchema,
  inappropriate: termListSchema,
  sacredObjects: termListSchema,
  /** Refused only in a prompt that also has one of `sacredObjects`. */
  desecrations: termListSchema,
  /** Articles and honorifics that may occur inside a `<name>`. */
  nameParticles: termListSchema,
  /** Phrases that contain a refused term but depict nobody. Slots: `<name>`, `<people>`, `<word>`. */
  allowedPhrases: termListSchema,
});
type TermListName = keyof z.infer<typeof promptTermsSchema>;

interface PromptPatterns {
  allowedPhrases: RegExp;
  refusals: { reason: ImageRefusalReason; requiredPatterns: RegExp[] }[];
}

/** In order of precedence. Each needs a term from every one of its lists. */
const REFUSAL_RULES: { reason: ImageRefusalReason; listNames: TermListName[] }[] = [
  { reason: 'inappropriate', listNames: ['inappropriate'] },
  { reason: 'inappropriate', listNames: ['sacredObjects', 'desecrations'] },
  { reason: 'sacred_figure', listNames: ['sacredFigures'] },
  { reason: 'people', listNames: ['people'] },
];

const HONORIFIC_LIGATURES = /[\uFDFA\uFDFB]/gu;

/** Surrounds each word with spaces. Punctuation becomes a `|` token, which no phrase can span. */
function normalizePrompt(prompt: string): string {
  const clauses = foldText(prompt.replace(HONORIFIC_LIGATURES, ' ')).replace(
    /[,.;:!?\n،۔؛؟।]/gu,
    ' | ',
  );
  return ` ${clauses} `.replace(/(?:[^\p{L}\p{M}|]|\p{Lm})+/gu, ' ');
}

function compilePatterns(): PromptPatterns {
  const languages = [en, ur, bn, ms, so, fr].map((terms) => promptTermsSchema.parse(terms));
  const joinTerms = (listName: TermListName): string =>
    languages
      .flatMap((terms) => terms[listName])
      // An alternation takes its first match, so a phrase must precede any prefix of it.
      .sort((first, second) => second.length - first.length)
      .map((term) => foldText(term).replaceAll('*', '[^ ]*'))
      .join('|');
  const compileWholeWords = (source: string, flags = ''): RegExp =>
    new RegExp(` (?:${source})(?= )`, flags);

  const figure = joinTerms('sacredFigures');
  const particle = joinTerms('nameParticles');
  // Such as "the prophet muhammad pbuh".
  const name = `(?:(?:${particle}) ){0,2}(?:${figure})(?: (?:${figure}|${particle})){0,4}`;
  const allowedPhrases = joinTerms('allowedPhrases')
    .replaceAll('<name>', name)
    .replaceAll('<people>', `(?:${joinTerms('people')})`)
    .replaceAll('<word>', '[a-z]{4,}');

  return {
    allowedPhrases: compileWholeWords(allowedPhrases, 'g'),
    refusals: REFUSAL_RULES.map(({ reason, listNames }) => ({
      reason,
      requiredPatterns: listNames.map((listName) => compileWholeWords(joinTerms(listName))),
    })),
  };
}

let patterns: PromptPatterns | undefined;

/**
 * Returns why `prompt` must be refused, or undefined. The terms of all six languages apply to every
 * prompt. Paraphrases pass these rules and are left to the server's model check.
 */
export function findPromptViolation(prompt: string): ImageRefusalReason | undefined {
  patterns ??= compilePatterns();
  const text = normalizePrompt(prompt).replace(patterns.allowedPhrases, ' |');
  return patterns.refusals.find(({ requiredPatterns }) =>
    requiredPatterns.every((pattern) => pattern.test(text)),
  )?.reason;
}
