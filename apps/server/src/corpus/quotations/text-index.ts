import { getSpanAt, type Span } from '@companion/text/spans';
import { normalizeWording } from './normalize-wording';

/** Bounds the work that a very common phrase causes. */
const MAX_OCCURRENCE_COUNT = 200;

export interface TextIndex<Source> {
  /** Returns the sources in which each occurrence of the words of `text` starts and ends. */
  findOccurrences(text: string): { first: Source; last: Source }[];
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
