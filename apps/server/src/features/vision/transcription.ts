import { convertLocalDigits } from '@companion/text/local-digits';
import { findSpans, getOverlapLength, getSpanAt, type Span } from '@companion/text/spans';
import type { DraftSegment } from '../../models/vision-model';

/** The model's segments as one text, because a passage may run across several of them. */
export interface Transcription {
  text: string;
  segments: (DraftSegment & Span)[];
}

export function createTranscription(drafts: DraftSegment[]): Transcription {
  const transcription: Transcription = { text: '', segments: [] };
  for (const draft of drafts.filter(({ text }) => isPrintedContent(text))) {
    const start = transcription.text.length;
    transcription.segments.push({ ...draft, start, end: start + draft.text.length });
    transcription.text += `${draft.text}\n\n`;
  }
  return transcription;
}

/** Holds 1 for each character of `text` inside a span. Comparing pairs of spans would be quadratic. */
export function createCoverageMask(text: string, spans: Span[]): Uint8Array {
  const mask = new Uint8Array(text.length);
  for (const { start, end } of spans) mask.fill(1, start, end);
  return mask;
}

/** Returns the segments that no match touches, and what the matches leave of the others. */
export function findUnmatchedSpans({ text, segments }: Transcription, matches: Span[]): Span[] {
  const mask = createCoverageMask(text, matches);
  return segments.flatMap((segment) => {
    const flags = mask.subarray(segment.start, segment.end).join('');
    return findSpans(flags, /0+/g)
      .map(({ start, end }) => ({ start: segment.start + start, end: segment.start + end }))
      .filter(
        ({ start, end }) => !flags.includes('1') || isMeaningfulRemainder(text.slice(start, end)),
      );
  });
}

/**
 * Returns the model's translation of a segment when `span` holds all the words of that segment. A
 * time, date or phone number is copied instead, so that the model cannot alter it.
 */
export function findDraftTranslation(
  { text, segments }: Transcription,
  span: Span,
): string | undefined {
  const spanText = text.slice(span.start, span.end);
  if (!hasLetters(spanText)) return convertLocalDigits(spanText.trim());

  const segment = getSpanAt(segments, span.start);
  if (!hasLetters(segment.translation)) return undefined;
  const hasRemainder = subtractSpan(segment, span).some(({ start, end }) =>
    isMeaningfulRemainder(text.slice(start, end)),
  );
  return hasRemainder ? undefined : segment.translation;
}

function subtractSpan(span: Span, removedSpan: Span): Span[] {
  if (getOverlapLength(span, removedSpan) === 0) return [span];
  return [
    { start: span.start, end: removedSpan.start },
    { start: removedSpan.end, end: span.end },
  ].filter(({ start, end }) => start < end);
}

/** Unicode classes the basmala ligature as a symbol. */
function hasLetters(text: string): boolean {
  return /[\p{L}﷽]/u.test(text);
}

/** False for an ornament, with or without a verse number in it. */
function isPrintedContent(text: string): boolean {
  return hasLetters(text) || (/\p{N}/u.test(text) && !/[﴾﴿۝]/.test(text));
}

/** Beside a passage, a single number of up to three digits is its verse number. */
function isMeaningfulRemainder(text: string): boolean {
  return hasLetters(text) || /\p{N}{4}|\p{N}\P{N}+\p{N}/u.test(text);
}
