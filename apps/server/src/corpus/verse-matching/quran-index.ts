import { getConsonantSkeleton } from '@companion/text/arabic-normalization';
import { formatQuranRef } from '@companion/scripture/source-ref';
import { getSpanAt, type Span } from '@companion/text/spans';

export const GRAM_LENGTH = 4;

export interface Verse {
  surahNumber: number;
  verseNumber: number;
  uthmaniText: string;
  imlaiText: string;
  /** As people type it, with a plain waw or ya where these carry a hamza. */
  typedText: string;
}

/** The span is the verse's part of the skeleton. */
export interface IndexedVerse extends Verse, Span {
  index: number;
}

/** The consonant skeleton of the whole Qur'an in one script, without spaces. */
export interface QuranSkeleton {
  text: string;
  verses: IndexedVerse[];
}

export interface QuranIndex {
  imlai: QuranSkeleton;
  uthmani: QuranSkeleton;
  typed: QuranSkeleton;
  /** Spans of the imla'i skeleton, one per surah. */
  surahSpans: Span[];
  /** Offsets in the imla'i skeleton. */
  offsetsByGram: Map<string, number[]>;
}

export function createQuranIndex(verses: Verse[]): QuranIndex {
  const imlai = createSkeleton(verses, 'imlaiText');
  const surahStarts = imlai.verses.filter((verse) => verse.verseNumber === 1);
  return {
    imlai,
    uthmani: createSkeleton(verses, 'uthmaniText'),
    typed: createSkeleton(verses, 'typedText'),
    surahSpans: surahStarts.map(({ start }, index) => ({
      start,
      end: surahStarts[index + 1]?.start ?? imlai.text.length,
    })),
    offsetsByGram: indexGrams(imlai.text),
  };
}

export interface Occurrence {
  firstVerse: IndexedVerse;
  lastVerse: IndexedVerse;
  /** True when the span omits part of `firstVerse` or `lastVerse`. */
  isPartial: boolean;
}

export function getOccurrence(skeleton: QuranSkeleton, span: Span): Occurrence {
  const firstVerse = getSpanAt(skeleton.verses, span.start);
  const lastVerse = getSpanAt(skeleton.verses, span.end - 1);
  const isPartial = span.start > firstVerse.start || span.end < lastVerse.end;
  return { firstVerse, lastVerse, isPartial };
}

export function formatOccurrenceRef({ firstVerse, lastVerse }: Occurrence): string {
  return formatQuranRef({
    surahNumber: firstVerse.surahNumber,
    firstVerse: firstVerse.verseNumber,
    lastVerse: lastVerse.verseNumber,
  });
}

function createSkeleton(
  verses: Verse[],
  script: 'imlaiText' | 'uthmaniText' | 'typedText',
): QuranSkeleton {
  let text = '';
  const skeletonByWord = new Map<string, string>();
  const indexedVerses: IndexedVerse[] = [];
  for (const [index, verse] of verses.entries()) {
    const start = text.length;
    for (const word of verse[script].split(' ')) {
      const skeleton = skeletonByWord.get(word) ?? getConsonantSkeleton(word);
      skeletonByWord.set(word, skeleton);
      text += skeleton;
    }
    indexedVerses.push({ index, start, end: text.length, ...verse });
  }
  return { text, verses: indexedVerses };
}

function indexGrams(text: string): Map<string, number[]> {
  const offsetsByGram = new Map<string, number[]>();
  for (let offset = 0; offset + GRAM_LENGTH <= text.length; offset += 1) {
    const gram = text.slice(offset, offset + GRAM_LENGTH);
    const offsets = offsetsByGram.get(gram);
    if (offsets) offsets.push(offset);
    else offsetsByGram.set(gram, [offset]);
  }
  return offsetsByGram;
}
