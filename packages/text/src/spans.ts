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

export function getMatchSpan(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}

export function findSpans(text: string, pattern: RegExp): Span[] {
  return findMatches(text, pattern).map(getMatchSpan);
}

/** Unlike `matchAll`, does not copy `pattern`, which is costly for our long patterns. */
export function findMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}

/** Negative when the spans overlap. */
export function getDistance(first: Span, second: Span): number {
  return Math.max(first.start - second.end, second.start - first.end);
}

/** Of overlapping spans, keeps the one that comes first in `spans`. Returns them in text order. */
export function removeOverlaps<Item extends Span>(spans: Item[]): Item[] {
  const keptSpans: Item[] = [];
  for (const span of spans) {
    if (keptSpans.every((keptSpan) => getDistance(keptSpan, span) >= 0)) keptSpans.push(span);
  }
  return keptSpans.sort((first, second) => first.start - second.start);
}

/** Overwrites `spans` with `character`, which keeps every offset valid. */
export function maskSpans(text: string, spans: Span[], character = ' '): string {
  return spans.reduce(
    (result, { start, end }) =>
      result.slice(0, start) + character.repeat(end - start) + result.slice(end),
    text,
  );
}
