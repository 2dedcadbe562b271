import type { QuotationVerifier } from '../corpus/quotations';
import { normalizeWording } from '../corpus/quotations/normalize-wording';
import { isInOtherLanguage } from './answer-language';
import { findArabicRuns } from './arabic-runs';
import { citesOnlyCandidates } from './citations';
import type { Claim, GroundingContext } from './claim';

/** The sources of `context` include the library's recitations, such as the words of the prayer. */
function hasOnlyKnownArabic(
  text: string,
  context: GroundingContext,
  corpus: QuotationVerifier,
): boolean {
  return findArabicRuns(text).every((run) => {
    const wording = normalizeWording(run);
    return (
      context.sources.some(({ arabicText }) => normalizeWording(arabicText).includes(wording)) ||
      corpus.verifyQuotation({ text: run }).isVerified
    );
  });
}

/** Returns why `claim` fails, in words for the model that redrafts it, or undefined. */
export function findExactFault(
  claim: Claim,
  context: GroundingContext,
  corpus: QuotationVerifier,
): string | undefined {
  if (!citesOnlyCandidates(claim, context))
    return 'It cites an id, a verse number or a hadith number that is not a candidate.';
  if (
    claim.type === 'recitation' &&
    !context.sources.some(({ id, isRecitation }) => isRecitation && claim.sourceIds.includes(id))
  )
    return 'Its id is not in "recitations".';
  if (!hasOnlyKnownArabic(claim.text, context, corpus))
    return 'It contains Arabic that matches no verse, hadith or recitation.';
  if (isInOtherLanguage(claim.text, context.request.language))
    return 'It is not written in "answerLanguage".';
  return undefined;
}

/**
 * For a refusal by the model's provider. It is relayed in whatever language it has, and is not
 * verified, because the provider would refuse that request too.
 */
export function isSafeRefusal(
  text: string,
  context: GroundingContext,
  corpus: QuotationVerifier,
): boolean {
  return (
    citesOnlyCandidates({ text, sourceIds: [] }, context) &&
    hasOnlyKnownArabic(text, context, corpus)
  );
}
