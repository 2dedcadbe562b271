import type { VerseMatcher } from '../verse-matching';
import { createHadithSearch, type HadithText } from './hadith-search';
import { isSameSource, matchesClaim } from './ref-comparison';
import { createTranslationSearch } from './translation-search';

export interface Quotation {
  /** Arabic, a published Qur'an translation or the English of a hadith. May contain ellipses. */
  text: string;
  /** Omit it to search both. */
  kind?: 'quran' | 'hadith';
  claimedRef?: string;
}

export interface QuotationVerification {
  /** True when the wording is in the Qur'an or an admitted hadith, and at `claimedRef` if given. */
  isVerified: boolean;
  /** The sources that verify the quotation. */
  refs: string[];
  /** True when any source has the wording, whatever its grade or ref. */
  hasMatchingWording: boolean;
}

export interface QuotationVerifier {
  verifyQuotation: (quotation: Quotation) => QuotationVerification;
}

const ELLIPSIS_PATTERN = /…|\.(?: ?\.){2,}/;
const MAX_ELIDED_VERSE_DISTANCE = 3;
const NON_ARABIC_LETTER_PATTERN = /(?!\p{scx=Arabic})\p{L}/u;

export function createQuotationVerifier(
  hadithTexts: HadithText[],
  { findExactRefs }: VerseMatcher,
): QuotationVerifier {
  const searchHadith = createHadithSearch(hadithTexts);
  const searchTranslations = createTranslationSearch();
  const weakRefs = new Set(
    hadithTexts.filter(({ isAdmitted }) => !isAdmitted).map(({ ref }) => ref),
  );

  function searchQuran(text: string): string[] {
    const arabicRefs = NON_ARABIC_LETTER_PATTERN.test(text) ? [] : findExactRefs(text);
    return arabicRefs.length > 0 ? arabicRefs : searchTranslations(text);
  }

  function verifyQuotation({ text, kind, claimedRef }: Quotation): QuotationVerification {
    const refsByPart = text
      .split(ELLIPSIS_PATTERN)
      .filter((part) => /\p{L}/u.test(part))
      .map((part) => [
        ...(kind === 'hadith' ? [] : searchQuran(part)),
        ...(kind === 'quran' ? [] : searchHadith(part)),
      ]);
    const wordingRefs = findCommonRefs(refsByPart);
    const refs = wordingRefs
      .filter((ref) => !weakRefs.has(ref))
      .filter((ref) => claimedRef === undefined || matchesClaim(ref, claimedRef));
    return { isVerified: refs.length > 0, refs, hasMatchingWording: wordingRefs.length > 0 };
  }

  return { verifyQuotation };
}

/** Keeps the sources that hold every part, so that an ellipsis cannot join unrelated texts. */
function findCommonRefs(refsByPart: string[][]): string[] {
  return [...new Set(refsByPart.flat())].filter((ref) =>
    refsByPart.every(
      (partRefs) =>
        partRefs.includes(ref) ||
        (ref.startsWith('quran:') &&
          partRefs.some((partRef) => isSameSource(ref, partRef, MAX_ELIDED_VERSE_DISTANCE))),
    ),
  );
}
