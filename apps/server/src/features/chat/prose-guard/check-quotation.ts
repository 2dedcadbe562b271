import { formatQuranRef } from '@companion/scripture/source-ref';
import { findSurah } from '@companion/scripture/surahs';
import type { QuotationVerifier } from '../../../corpus/quotations';
import type { ParsedSentence } from './parse-sentence';
import type { Reference } from './reference-syntax';
import type { Span } from '@companion/text/spans';
import { findLabelledSurahs } from './surah-mentions';

/** With as many references as quotations they pair up in order; otherwise any may be the label. */
function findLabels(
  { references, kind }: ParsedSentence,
  quotations: Span[],
  quotation: Span,
): Reference[] {
  const isAdjacent = ({ start }: Span): boolean =>
    start >= quotation.end && start <= quotation.end + 3;
  const labels = references.filter(
    (reference) => isAdjacent(reference) || !kind || kind === 'any' || reference.kind === kind,
  );
  const index = quotations.indexOf(quotation);
  return labels.length === quotations.length ? labels.slice(index, index + 1) : labels;
}

/** A surah that is named without a verse claims that the quotation is somewhere in it. */
function listNamedSurahRefs({ frame, kind }: ParsedSentence): string[] {
  if (kind === 'hadith') return [];
  return findLabelledSurahs(frame).flatMap(({ surahNumber = 0 }) => {
    const lastVerse = findSurah(surahNumber)?.verseCount;
    return lastVerse ? [formatQuranRef({ surahNumber, firstVerse: 1, lastVerse })] : [];
  });
}

/** True when the corpus has the wording of `quotation` in the source that the sentence claims. */
export function isQuotationVerified(
  verifier: QuotationVerifier,
  sentence: ParsedSentence,
  quotations: Span[],
  quotation: Span,
): boolean {
  const text = sentence.folded.getOriginalText(quotation);
  const kind = sentence.kind === 'any' ? undefined : sentence.kind;
  const labelRefs = findLabels(sentence, quotations, quotation).flatMap(({ refs }) => refs);
  const claimedRefs = labelRefs.length > 0 ? labelRefs : listNamedSurahRefs(sentence);
  if (claimedRefs.length === 0) return verifier.verifyQuotation({ text, kind }).isVerified;
  return claimedRefs.some(
    (claimedRef) => verifier.verifyQuotation({ text, kind, claimedRef }).isVerified,
  );
}
