import { foldText } from '@companion/text/fold-text';

export interface Token {
  type: 'word' | 'number' | 'symbol';
  /** Folded, and without apostrophes. */
  text: string;
  /** True when no whitespace precedes the token. */
  isAttached: boolean;
}

const TOKEN_PATTERN = /(\s?)(?:(\d+)|([\p{L}\p{M}]+|[%#])|(\S))/gu;

/** Applied in order. */
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/[\u2010-\u2015\u2212]/g, '-'],
  // Bengali keyboards put the visarga in place of a colon.
  [/\u0983(?![\u0985-\u09b9])/g, ':'],
  // "d'Abou Daoud", "Bukhari's"
  [/\b[dl]'|'s\b|'/g, ''],
  // "al-Baqarah", "a.m."
  [/([\p{L}\p{M}])[-.](?=\p{L})/gu, '$1 '],
];

export function tokenizeText(text: string): Token[] {
  const normalizedText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    foldText(text),
  );
  return Array.from(normalizedText.matchAll(TOKEN_PATTERN), ([, space, digits, word, symbol]) => {
    const isAttached = space === '';
    if (digits) return { type: 'number', text: digits, isAttached };
    if (word) return { type: 'word', text: word, isAttached };
    return { type: 'symbol', text: symbol ?? '', isAttached };
  });
}
