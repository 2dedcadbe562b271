import type { Language } from '@companion/contracts/language';
import type { QuotationVerifier } from '../../../corpus/quotations';
import type { Passage } from '../answer-draft';
import { isCoveredByCandidates } from '../candidate-refs';
import { getNotice, type NoticeName } from '../notices';
import { mentionsScripture } from './attributions';
import { isQuotationVerified } from './check-quotation';
import { parseSentence, type ParsedSentence } from './parse-sentence';
import { findQuotations } from './quotations';
import type { Reference } from './reference-syntax';
import { maskSpans, removeOverlaps, type Span } from '@companion/text/spans';
import type { SourceKind } from './vocabulary';

export interface GuardContext {
  verifier: QuotationVerifier;
  candidateRefs: string[];
  language: Language;
  /** For text that cannot cite anything. A refusal may name what it declines to say. */
  allowsUncitedAttribution?: boolean;
}

export interface GuardedSentence {
  text: string;
  kind: SourceKind | undefined;
  /** The wording of the last quotation, if it was verified. */
  lastQuotation: string | undefined;
  /** The candidates that the sentence cites, or names in its text. */
  sourceIds: string[];
  /** True when a rejected quotation has no closing mark, so the next sentences may continue it. */
  rejectsRemainder: boolean;
}

interface Removal extends Span {
  notice: NoticeName;
}

/** The most words, besides the reference, in a sentence that only labels the previous quotation. */
const MAX_LABEL_WORD_COUNT = 3;

function findRejectedReferences(
  { references, frame }: ParsedSentence,
  previousQuotation: string | undefined,
  { verifier, candidateRefs }: GuardContext,
): Reference[] {
  const wordCount = maskSpans(frame, references).match(/[\p{L}\p{M}]+|"/gu)?.length ?? 0;
  const text = wordCount <= MAX_LABEL_WORD_COUNT ? previousQuotation : undefined;
  const isAccepted = (claimedRef: string): boolean =>
    isCoveredByCandidates(claimedRef, candidateRefs) &&
    (text === undefined || verifier.verifyQuotation({ text, claimedRef }).isVerified);
  return references.filter(({ refs }) => refs.length === 0 || !refs.every(isAccepted));
}

/** False for the ID of a fiqh topic, which models also put in `sourceIds`. */
function isSourceRef(id: string): boolean {
  return /:\d/.test(id);
}

function hasCitationOfKind(kind: SourceKind, citedRefs: string[]): boolean {
  return citedRefs.some((ref) => kind === 'any' || ref.startsWith('quran:') === (kind === 'quran'));
}

function applyRemovals(
  text: string,
  { folded }: ParsedSentence,
  removals: Removal[],
  language: Language,
): string {
  return removeOverlaps(removals).reduceRight((result, removal) => {
    const { start, end } = folded.getOriginalSpan(removal);
    return result.slice(0, start) + getNotice(removal.notice, language) + result.slice(end);
  }, text);
}

/** Replaces what cannot be verified with a notice. */
export function guardSentence(
  { text, sourceIds }: Passage,
  previous: GuardedSentence | undefined,
  context: GuardContext,
): GuardedSentence {
  const sentence = parseSentence(text, previous?.kind);
  const { folded, frame, references } = sentence;
  const citedRefs = sourceIds.filter((id) => isCoveredByCandidates(id, context.candidateRefs));
  // No vocabulary lists every verb, but citing an invented source also shows an attribution.
  const citesInventedSource = citedRefs.length === 0 && sourceIds.some(isSourceRef);
  const kind =
    sentence.kind ?? (citesInventedSource && mentionsScripture(frame) ? 'any' : undefined);
  const quotations = findQuotations(sentence, citedRefs.length > 0 || previous?.kind !== undefined);
  const rejectedQuotations = quotations.filter(
    (quotation) => !isQuotationVerified(context.verifier, sentence, quotations, quotation),
  );
  const verifiedQuotation = quotations.findLast((span) => !rejectedQuotations.includes(span));
  const rejectedReferences = findRejectedReferences(sentence, previous?.lastQuotation, context);
  const namedRefs = references
    .filter((reference) => !rejectedReferences.includes(reference))
    .flatMap(({ refs }) => refs);
  const acceptedRefs = [...citedRefs, ...namedRefs];

  const removals: Removal[] = [
    ...rejectedQuotations.map((span) => ({ ...span, notice: 'unverifiedQuotation' as const })),
    ...rejectedReferences.map((span) => ({ ...span, notice: 'unverifiedReference' as const })),
  ];
  const needsCitation = kind && !verifiedQuotation && !context.allowsUncitedAttribution;
  if (needsCitation && !hasCitationOfKind(kind, acceptedRefs)) {
    const notice = rejectedQuotations.length > 0 ? 'unverifiedQuotation' : 'unsourcedStatement';
    removals.unshift({ start: 0, end: folded.text.trimEnd().length, notice });
  }

  return {
    text: applyRemovals(text, sentence, removals, context.language),
    kind,
    lastQuotation: verifiedQuotation && folded.getOriginalText(verifiedQuotation),
    sourceIds: acceptedRefs,
    rejectsRemainder: rejectedQuotations.some(({ isOpenEnded }) => isOpenEnded),
  };
}
