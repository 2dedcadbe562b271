import { foldText } from './fold-text';
import type { Span } from './spans';

export interface FoldedText {
  /** The result of `foldText`. Both methods take a span of this text. */
  text: string;
  getOriginalSpan: (span: Span) => Span;
  getOriginalText: (span: Span) => string;
}

export function foldWithOffsets(original: string): FoldedText {
  let text = '';
  const originalOffsets: number[] = [];
  let offset = 0;
  for (const character of original) {
    text += foldText(character);
    while (originalOffsets.length < text.length) originalOffsets.push(offset);
    offset += character.length;
  }

  const getOriginalSpan = ({ start, end }: Span): Span => ({
    start: originalOffsets[start] ?? original.length,
    end: originalOffsets[end] ?? original.length,
  });
  return {
    text,
    getOriginalSpan,
    getOriginalText(span) {
      const { start, end } = getOriginalSpan(span);
      return original.slice(start, end);
    },
  };
}
