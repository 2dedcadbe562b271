import { splitWords } from '@companion/text/split-words';
import { z } from 'zod';
import bn from '../content/image-prompt-terms/bn.json';
import en from '../content/image-prompt-terms/en.json';
import fr from '../content/image-prompt-terms/fr.json';
import ms from '../content/image-prompt-terms/ms.json';
import so from '../content/image-prompt-terms/so.json';
import ur from '../content/image-prompt-terms/ur.json';

const termKindSchema = z.enum([
  'sacredFigures',
  'people',
  'inappropriate',
  'sacredObjects',
  // Refused only in a prompt that also has one of `sacredObjects`.
  'desecrations',
  // Articles, adjectives and honorifics, which are skipped.
  'fillerWords',
  // These mark an adjacent figure as depicted: "draw", "praying".
  'wordsBeforeFigure',
  'wordsAfterFigure',
  // Negations and words for lettering, with which any other term may be innocent.
  'ambiguityMarkers',
]);
export type TermKind = z.infer<typeof termKindSchema>;

/** A term is words separated by single spaces. A trailing `*` matches any suffix. */
const termFileSchema = z.record(termKindSchema, z.array(z.string().regex(/^[\p{L}\p{M} ]+\*?$/u)));

interface Term {
  kind: TermKind;
  words: string[];
  matchesSuffix: boolean;
}

let terms: Term[] | undefined;

function loadTerms(): Term[] {
  const files = [en, ur, bn, ms, so, fr].map((file) => termFileSchema.parse(file));
  return termKindSchema.options.flatMap((kind) =>
    files
      .flatMap((file) => file[kind])
      .map((text) => ({ kind, words: splitWords(text), matchesSuffix: text.endsWith('*') })),
  );
}

/** The terms, of any language, that begin at `words[startIndex]`. */
export function findTerms(words: string[], startIndex: number): Term[] {
  terms ??= loadTerms();
  return terms.filter((term) =>
    term.words.every((termWord, offset) => {
      const word = words[startIndex + offset];
      const isPrefix = term.matchesSuffix && offset === term.words.length - 1;
      return isPrefix ? word?.startsWith(termWord) : word === termWord;
    }),
  );
}
