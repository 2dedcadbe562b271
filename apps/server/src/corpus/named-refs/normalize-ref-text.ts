import { foldText } from '@companion/text/fold-text';

/** Applied in order. */
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/\s+/g, ' '],
  [/\p{Dash}/gu, '-'],
  // Bengali keyboards put the visarga in place of a colon, and ";" is an unshifted ":".
  [/(?<=\d)(?:;|\u0983)(?=\d+(?![\d:]))/g, ':'],
  // "2:255-2:257" becomes "2:255-257".
  [/\b(\d+):(\d+) ?- ?\1:(\d+)/g, '$1:$2-$3'],
];

/** Gives the typed forms of a reference the one spelling that the patterns of this directory expect. */
export function normalizeRefText(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    foldText(text),
  );
}
