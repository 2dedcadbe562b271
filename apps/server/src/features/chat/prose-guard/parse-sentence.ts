import { findAttributions, type Attribution } from './attributions';
import { foldWithOffsets, type FoldedText } from '@companion/text/fold-with-offsets';
import { replaceFormulas } from './formulas';
import { findHadithReferences } from './hadith-references';
import { findQuotedSpans } from './quoted-spans';
import { findQuranReferences } from './quran-references';
import type { Reference } from './reference-syntax';
import { maskSpans, removeOverlaps, type Span } from '@companion/text/spans';
import type { SourceKind } from './vocabulary';

/** Every span is an offset range in `folded.text`. */
export interface ParsedSentence {
  folded: FoldedText;
  /** The model's own words: the folded text with formulas blanked and quotations masked by `"`. */
  frame: string;
  quotedSpans: Span[];
  attributions: Attribution[];
  references: Reference[];
  /** What the sentence attributes its statement to, if anything. */
  kind: SourceKind | undefined;
}

export function parseSentence(text: string, previousKind: SourceKind | undefined): ParsedSentence {
  const folded = foldWithOffsets(text.replace(/ঃ(?!\p{L})/gu, ':'));
  const quotedSpans = findQuotedSpans(folded.text);
  const frame = replaceFormulas(maskSpans(folded.text, quotedSpans, '"'));
  const attributions = findAttributions(frame, previousKind);
  const references = removeOverlaps([
    ...findHadithReferences(folded.text),
    ...findQuranReferences(folded.text),
  ]);
  return { folded, frame, quotedSpans, attributions, references, kind: combineKinds(attributions) };
}

function combineKinds(attributions: Attribution[]): SourceKind | undefined {
  const kinds = new Set(attributions.map(({ kind }) => kind));
  return kinds.size > 1 ? 'any' : attributions[0]?.kind;
}
