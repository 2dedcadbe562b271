import { convertLocalDigits } from '@companion/text/local-digits';
import { getOverlapLength, type Span } from '@companion/text/spans';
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

/** Returns the segments that no match touches, and what the matches leave of the others. */
export function findUnmatchedSpans({ text, segments }: Transcription, matches: Span[]): Span[] {
  return segments.flatMap((segment) => {
    let spans = [{ start: segment.start, end: segment.end }];
    const segmentMatches = matches.filter((match) => getOverlapLength(match, segment) > 0);
    if (segmentMatches.length === 0) return spans;
    for (const match of segmentMatches) spans = spans.flatMap((span) => subtractSpan(span, match));
    return spans.filter(({ start, end }) => isMeaningfulRemainder(text.slice(start, end)));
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

  const segment = segments.find((candidate) => getOverlapLength(candidate, span) > 0);
  if (!segment || !hasLetters(segment.translation)) return undefined;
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
