import { getOverlapLength, type Span } from '@companion/text/spans';
import type { DraftSegment } from '../../models/vision-model';

/** The model's segments as one text, because a passage may run across several of them. */
export interface Transcription {
  text: string;
  segments: (DraftSegment & Span)[];
}

export function createTranscription(drafts: DraftSegment[]): Transcription {
  const transcription: Transcription = { text: '', segments: [] };
  for (const draft of drafts.filter(({ text }) => hasLetters(text))) {
    const start = transcription.text.length;
    transcription.segments.push({ ...draft, start, end: start + draft.text.length });
    transcription.text += `${draft.text}\n\n`;
  }
  return transcription;
}

/** Returns the parts of each segment that hold words and lie outside all `matches`. */
export function findUnmatchedSpans({ text, segments }: Transcription, matches: Span[]): Span[] {
  let spans = segments.map(({ start, end }) => ({ start, end }));
  for (const match of matches) spans = spans.flatMap((span) => subtractSpan(span, match));
  return spans.filter(({ start, end }) => hasLetters(text.slice(start, end)));
}

/** Returns the model's translation of a segment when `span` holds all the words of that segment. */
export function findDraftTranslation(
  { text, segments }: Transcription,
  span: Span,
): string | undefined {
  const segment = segments.find((candidate) =>
    subtractSpan(candidate, span).every(({ start, end }) => !hasLetters(text.slice(start, end))),
  );
  return segment && hasLetters(segment.translation) ? segment.translation : undefined;
}

function subtractSpan(span: Span, removedSpan: Span): Span[] {
  if (getOverlapLength(span, removedSpan) === 0) return [span];
  return [
    { start: span.start, end: removedSpan.start },
    { start: removedSpan.end, end: span.end },
  ].filter(({ start, end }) => start < end);
}

function hasLetters(text: string): boolean {
  return /\p{L}/u.test(text);
}
