import type { HadithEvidence } from '@companion/contracts/evidence';
import type { Language } from '@companion/contracts/language';
import type { Corpus } from '../../corpus';
import { getOverlapLength, getSpanLength, type Span } from '@companion/text/spans';
import type { Transcription } from './transcription';

export interface HadithMatch extends Span {
  evidence: HadithEvidence;
}

const QUOTED_TEXT_PATTERN = /«[^«»]+»|“[^“”]+”|"[^"]+"|\(\([^()]+\)\)/g;
const MIN_WORD_COUNT = 3;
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
  const candidates = segments
    .flatMap((segment) => [...(segment.isHadith ? [segment] : []), ...findQuotedSpans(segment)])
    .filter((span) => getCoveredShare(span, verseSpans) <= MAX_VERSE_SHARE)
    .slice(0, MAX_CANDIDATE_COUNT);

  const matches: HadithMatch[] = [];
  for (const { start, end } of candidates) {
    if (getCoveredShare({ start, end }, matches) > 0) continue;
    const evidence = await findEvidence(corpus, text.slice(start, end), language);
    if (evidence) matches.push({ start, end, evidence });
  }
  return matches;
}

function findQuotedSpans(segment: Span & { text: string }): Span[] {
  return [...segment.text.matchAll(QUOTED_TEXT_PATTERN)].map(({ 0: quotation, index }) => ({
    start: segment.start + index,
    end: segment.start + index + quotation.length,
  }));
}

function getCoveredShare(span: Span, otherSpans: Span[]): number {
  const coveredLength = otherSpans.reduce((sum, other) => sum + getOverlapLength(span, other), 0);
  return coveredLength / getSpanLength(span);
}

async function findEvidence(
  corpus: Corpus,
  text: string,
  language: Language,
): Promise<HadithEvidence | undefined> {
  const wordCount = text.match(/[\p{L}\p{M}]+/gu)?.length ?? 0;
  if (wordCount < MIN_WORD_COUNT) return undefined;
  const { refs } = corpus.verifyQuotation({ text, kind: 'hadith' });
  const [ref] = refs;
  return ref && refs.length <= MAX_REF_COUNT ? corpus.getHadithEvidence(ref, language) : undefined;
}
