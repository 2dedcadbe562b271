/** A range of offsets; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export function getSpanLength({ start, end }: Span): number {
  return end - start;
}

export function getOverlapLength(first: Span, second: Span): number {
  return Math.max(0, Math.min(first.end, second.end) - Math.max(first.start, second.start));
}

/** Returns the span that contains `offset`. `spans` must be sorted and leave no gaps. */
export function getSpanAt<Item extends Span>(spans: Item[], offset: number): Item {
  let low = 0;
  let high = spans.length - 1;
  while (low <= high) {
    const middle = Math.floor((low + high) / 2);
    const span = spans[middle] as Item;
    if (offset < span.start) high = middle - 1;
    else if (offset >= span.end) low = middle + 1;
    else return span;
  }
  throw new RangeError(`offset ${offset} is outside all ${spans.length} spans`);
}

/** Returns the span of each match of `pattern`, which must be global. */
export function findSpans(text: string, pattern: RegExp): Span[] {
  return [...text.matchAll(pattern)].map(({ 0: match, index }) => ({
    start: index,
    end: index + match.length,
  }));
}
