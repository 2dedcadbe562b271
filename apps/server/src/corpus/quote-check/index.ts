import type { HadithEvidence } from '@companion/contracts/evidence';
import type { Language } from '@companion/contracts/language';
import type {
  QuoteCheck,
  QuoteCheckRequest,
  QuotedSource,
  QuoteResult,
} from '@companion/contracts/quote-check';
import { hasWeakGrade } from '@companion/scripture/hadith-grading';
import { getQuranEvidence } from '@companion/scripture/quran-text';
import { lookUpMessage } from './look-up-message';
import type { Lookup } from './look-up-text';
import type { QuoteSources } from './match-quran';
import { isVerseMatch } from './rank-matches';
import { isCheckable } from './split-message';

export type QuoteChecker = (request: QuoteCheckRequest) => Promise<QuoteCheck>;

export function createQuoteChecker(
  sources: QuoteSources,
  getHadithEvidence: (ref: string, language: Language) => Promise<HadithEvidence | undefined>,
): QuoteChecker {
  async function readHadithSource(ref: string, language: Language): Promise<QuotedSource> {
    const evidence = await getHadithEvidence(ref, language);
    if (!evidence) throw new Error('an admitted row of quotable_texts must have a row in hadith');
    return { kind: 'hadith', evidence };
  }

  async function createResult(lookup: Lookup, userLanguage: Language): Promise<QuoteResult> {
    const { text, matches, topicId } = lookup;
    const [match] = matches;
    if (!match) return { status: isCheckable(text) ? 'not_found' : 'too_short', text, topicId };

    const { ref, isExact, comparison, unadmittedGrades: grades } = match;
    const language = comparison.language === 'ar' ? userLanguage : comparison.language;
    if (grades) {
      const similar = matches.find((other) => !other.unadmittedGrades && !isVerseMatch(other));
      const similarHadith = similar && (await getHadithEvidence(similar.ref, language));
      const status = hasWeakGrade(grades) ? 'weak' : 'ungraded';
      return { status, text, topicId, ref, grades, isExact, comparison, similarHadith };
    }

    const source: QuotedSource = isVerseMatch(match)
      ? { kind: 'quran', evidence: getQuranEvidence(ref, language) }
      : await readHadithSource(ref, language);
    return isExact
      ? { status: 'found', text, source }
      : { status: 'close', text, source, comparison };
  }

  return async ({ text, language }) => {
    const lookups = await lookUpMessage(sources, text);
    return { results: await Promise.all(lookups.map((lookup) => createResult(lookup, language))) };
  };
}
