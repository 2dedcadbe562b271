import { foldCharacters } from '@companion/scripture/fold-characters';
import type { Span } from './spans';

/** Lower-case text with ASCII digits and no accents, in which all patterns are matched. */
export interface FoldedText {
  text: string;
  getOriginalSpan: (span: Span) => Span;
  getOriginalText: (span: Span) => string;
}

function getReplacement(character: string): string {
  if (character < '\u0080') return character.toLowerCase();
  // Normalization would expand the honorific and attach it to the preceding word.
  if (character === 'ﷺ') return ' ﷺ ';
  return foldCharacters(character);
}

export function foldText(original: string): FoldedText {
  let text = '';
  const originalOffsets: number[] = [];
  let offset = 0;
  for (const character of original) {
    text += getReplacement(character);
    while (originalOffsets.length < text.length) originalOffsets.push(offset);
    offset += character.length;
  }

  const getOriginalSpan = ({ start, end }: Span): Span => ({
    start: originalOffsets[start] ?? original.length,
    end: originalOffsets[end] ?? original.length,
  });
  return {
    // Bengali writers often type a final visarga for a colon.
    text: text.replace(/ঃ(?!\p{L})/gu, ':'),
    getOriginalSpan,
    getOriginalText(span) {
      const { start, end } = getOriginalSpan(span);
      return original.slice(start, end);
    },
  };
}
