import { getSpanAt, type Span } from '@companion/text/spans';
import { normalizeWording } from './normalize-wording';

/** Bounds the work that a very common phrase causes. An estimate, far above any hadith's narrations. */
const MAX_OCCURRENCE_COUNT = 200;

export interface TextIndex<Source> {
  /** Returns the sources in which each occurrence of the words of `text` starts and ends. */
  findOccurrences(text: string): { first: Source; last: Source }[];
  /** Returns the sources that each contain the words of all `texts`. Scans the index only once. */
  findSourcesWithAll(texts: string[]): Source[];
}

/** Keeps the normalized texts end to end in one buffer, outside the JavaScript heap. */
export function createTextIndex<Source>(
  entries: Iterable<[source: Source, text: string]>,
): TextIndex<Source> {
  const chunks: Buffer[] = [];
  const spans: (Span & { source: Source })[] = [];
  for (const [source, text] of entries) {
    const chunk = Buffer.from(normalizeWording(text).trimEnd());
    const start = spans.at(-1)?.end ?? 0;
    chunks.push(chunk);
    spans.push({ source, start, end: start + chunk.length });
  }
  const buffer = Buffer.concat([...chunks, Buffer.from(' ')]);

  return {
    findOccurrences(text) {
      const wording = normalizeWording(text);
      if (wording.trim() === '') return [];
      const length = Buffer.byteLength(wording.trimEnd());
      return findOffsets(buffer, wording).map((offset) => ({
        first: getSpanAt(spans, offset).source,
        last: getSpanAt(spans, offset + length - 1).source,
      }));
    },
    findSourcesWithAll(texts) {
      const wordings = [...new Set(texts.map(normalizeWording))]
        .filter((wording) => wording.trim() !== '')
        .sort((first, second) => second.length - first.length);
      const [longestWording] = wordings;
      if (longestWording === undefined) return [];
      const offsets = findOffsets(buffer, longestWording);
      return [...new Set(offsets.map((offset) => getSpanAt(spans, offset)))]
        .filter(({ start, end }) => {
          // The space after a source's last word is the first byte of the next source.
          const sourceBytes = buffer.subarray(start, end + 1);
          return wordings.every((wording) => sourceBytes.includes(wording));
        })
        .map(({ source }) => source);
    },
  };
}

function findOffsets(buffer: Buffer, wording: string): number[] {
  const offsets: number[] = [];
  let offset = buffer.indexOf(wording);
  while (offset !== -1 && offsets.length < MAX_OCCURRENCE_COUNT) {
    offsets.push(offset);
    offset = buffer.indexOf(wording, offset + 1);
  }
  return offsets;
}
