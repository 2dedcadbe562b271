import { setImmediate } from 'node:timers/promises';
import type { HadithEvidence } from '@companion/contracts/evidence';
import type { Language } from '@companion/contracts/language';
import type { Corpus } from '../../corpus';
import { findQuotedSpans, hasHadithAttribution } from '../../corpus/quotations/attributions';
import { getOverlapLength, getSpanLength, type Span } from '@companion/text/spans';
import { createCoverageMask, type Transcription } from './transcription';

export interface HadithMatch extends Span {
  evidence: HadithEvidence;
}

// The numeric constants are estimates: there is no labelled set of photographed hadith.

/** A sign such as "Do not enter the house" also occurs in some hadith, but rarely a longer one. */
const MIN_WORD_COUNTS = { attributed: 3, unattributed: 9 };
/** How far from a quotation its attribution may be, in characters: about one vowelled line. */
const ATTRIBUTION_DISTANCE = 120;
/** Wording that more hadith share is a stock phrase, such as a chain of narrators. */
const MAX_REF_COUNT = 30;
/** Hadith quote the Qur'an, and a quotation that is mostly a verse is the verse. */
const MAX_VERSE_SHARE = 0.7;
/** Each verification scans the corpus, which blocks the event loop for a few milliseconds. */
const MAX_CANDIDATE_COUNT = 40;

/** Verifies each segment that the model calls a hadith, and each quotation in the others. */
export async function findHadithMatches(
  corpus: Corpus,
  { text, segments }: Transcription,
  verseSpans: Span[],
  language: Language,
): Promise<HadithMatch[]> {
  const verseMask = createCoverageMask(text, verseSpans);
  const candidates: Span[] = [];
  for (const segment of segments) {
    await setImmediate();
    const spans = listCandidates(text, segment);
    candidates.push(...spans.filter((span) => getCoveredShare(span, verseMask) <= MAX_VERSE_SHARE));
  }

  const matches: HadithMatch[] = [];
  for (const { start, end } of candidates.slice(0, MAX_CANDIDATE_COUNT)) {
    if (matches.some((match) => getOverlapLength(match, { start, end }) > 0)) continue;
    await setImmediate();
    const evidence = await findEvidence(corpus, text.slice(start, end), language);
    if (evidence) matches.push({ start, end, evidence });
  }
  return matches;
}

function listCandidates(text: string, segment: Transcription['segments'][number]): Span[] {
  const quotedSpans = findQuotedSpans(segment.text)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ start, end }) => ({ start: segment.start + start, end: segment.start + end }));
  return [...(segment.isHadith ? [segment] : []), ...quotedSpans].filter(({ start, end }) => {
    const quotation = text.slice(start, end);
    const wordCount = quotation.match(/[\p{L}\p{M}]+/gu)?.length ?? 0;
    if (wordCount < MIN_WORD_COUNTS.attributed) return false;
    // The model can recognize the Arabic of a hadith, whereas a translation has no fixed wording.
    const isRecognized = segment.isHadith && !/\p{sc=Latin}/u.test(quotation);
    if (isRecognized || wordCount >= MIN_WORD_COUNTS.unattributed) return true;
    return hasHadithAttribution(
      text.slice(Math.max(0, start - ATTRIBUTION_DISTANCE), end + ATTRIBUTION_DISTANCE),
    );
  });
}

function getCoveredShare(span: Span, mask: Uint8Array): number {
  const coveredLength = mask.subarray(span.start, span.end).reduce((sum, flag) => sum + flag, 0);
  return coveredLength / getSpanLength(span);
}

async function findEvidence(
  corpus: Corpus,
  text: string,
  language: Language,
): Promise<HadithEvidence | undefined> {
  const { refs } = corpus.verifyQuotation({ text, kind: 'hadith' });
  const [ref] = refs;
  return ref && refs.length <= MAX_REF_COUNT ? corpus.getHadithEvidence(ref, language) : undefined;
}
