import type { Span } from '@companion/text/spans';

/** The span is in characters of the searched text. */
export interface VerseMatch extends Span {
  ref: string;
  /** The other occurrences of a repeated passage. */
  otherRefs: string[];
  isPartial: boolean;
  hasDifferentWording: boolean;
}
