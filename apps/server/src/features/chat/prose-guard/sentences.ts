import { findQuotedSpans } from './quoted-spans';
import { findSpans, getDistance } from '@companion/text/spans';

const TERMINATOR = `[.!?…۔؟।॥](?:\\s?["”“’‘'»)\\]﴾﴿]){0,3}`;

/** A following bracket, dash or number labels the sentence; a lower-case letter continues it. */
const BOUNDARY_PATTERN = new RegExp(
  `(?<=${TERMINATOR})(?<!\\.\\p{L}\\.|সা\\.|\\([^()]{1,6}\\))\\s+(?![\\s(\\[—–\\p{Ll}\\p{Nd}-])`,
  'gu',
);
const ENDING_PATTERN = new RegExp(`${TERMINATOR}\\s*(?:\\([^()]*\\))?$`, 'u');

/** Never splits a quotation. Each sentence keeps its trailing whitespace. */
export function splitSentences(text: string): string[] {
  const quotedSpans = findQuotedSpans(text);
  const offsets = findSpans(text, BOUNDARY_PATTERN)
    .filter((boundary) => quotedSpans.every((span) => getDistance(span, boundary) >= 0))
    .map(({ end }) => end);
  return [0, ...offsets].map((start, index) => text.slice(start, offsets[index]));
}

/** False when more text could still complete a quotation, an attribution or a reference. */
export function endsWithCompleteSentence(text: string): boolean {
  return ENDING_PATTERN.test(text) && findQuotedSpans(text).every(({ isClosed }) => isClosed);
}
