import { normalizeArabic } from '@companion/scripture/arabic-normalization';
import type { Span } from './spans';

/** Lower-case text with ASCII digits and no accents, in which all patterns are matched. */
export interface FoldedText {
  text: string;
  getOriginalSpan: (span: Span) => Span;
  getOriginalText: (span: Span) => string;
}

/** The Arabic, Urdu and Bengali zeros. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x9e6];

function foldCharacter(character: string): string {
  if (character < '\u0080') return character.toLowerCase();
  // Normalization would expand the honorific and attach it to the preceding word.
  if (character === 'ﷺ') return ' ﷺ ';
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((first) => codePoint >= first && codePoint <= first + 9);
  if (zero !== undefined) return String(codePoint - zero);
  return normalizeArabic(character)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

export function foldText(original: string): FoldedText {
  let text = '';
  const originalOffsets: number[] = [];
  let offset = 0;
  for (const character of original) {
    text += foldCharacter(character);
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
