import type { Token } from './tokenize-label';

/** Separators inside brackets say nothing about how the list itself is separated. */
function listOuterSeparators(tokens: Token[]): Token[] {
  let bracketDepth = 0;
  return tokens.filter(({ kind }) => {
    if (kind === 'open') bracketDepth++;
    if (kind === 'close') bracketDepth = Math.max(0, bracketDepth - 1);
    return kind === 'separator' && bracketDepth === 0;
  });
}

/** Removes the line breaks that only wrap the text. Each one that remains ends an ingredient. */
export function unwrapLines(text: string, tokens: Token[]): Token[] {
  const separators = listOuterSeparators(tokens);
  const isRunningText = separators.length >= text.split(/\n+/).length;
  const listStart = tokens.find(({ kind }) => kind === 'separator' || kind === 'colon')?.start ?? 0;
  const lastItemStart = separators.at(-1)?.end ?? 0;
  const isCapitalized = ({ start }: Token): boolean => /\p{Lu}/u.test(text.charAt(start));

  return tokens.filter(({ kind, start }, index) => {
    if (kind !== 'line-break') return true;
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    if (!next || (previous?.kind !== 'word' && previous?.kind !== 'close')) return false;
    if (!isRunningText || start < listStart || next.kind === 'line-break') return true;
    // A sentence below a list that has no full stop.
    return start > lastItemStart && isCapitalized(next) && !isCapitalized(previous);
  });
}
