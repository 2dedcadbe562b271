import type { VerseMatcher } from '../verse-matching';
import { createHadithSearch, type HadithText } from './hadith-search';
import { createTranslationSearch } from './translation-search';

interface Quotation {
  /** Arabic, a published Qur'an translation or the English of a hadith. A hadith may have ellipses. */
  text: string;
  /** Omit it to search both. */
  kind?: 'quran' | 'hadith';
}

interface QuotationVerification {
  /** True when the wording is in the Qur'an or an admitted hadith. */
  isVerified: boolean;
  /** The sources that verify the quotation. */
  refs: string[];
}

export interface QuotationVerifier {
  verifyQuotation: (quotation: Quotation) => QuotationVerification;
}

const NON_ARABIC_LETTER_PATTERN = /(?!\p{scx=Arabic})\p{L}/u;

/** `hadithTexts` must hold admitted hadith only. */
export function createQuotationVerifier(
  hadithTexts: HadithText[],
  { findExactRefs }: VerseMatcher,
): QuotationVerifier {
  const searchHadith = createHadithSearch(hadithTexts);
  const searchTranslations = createTranslationSearch();

  function searchQuran(text: string): string[] {
    const arabicRefs = NON_ARABIC_LETTER_PATTERN.test(text) ? [] : findExactRefs(text);
    return arabicRefs.length > 0 ? arabicRefs : searchTranslations(text);
  }

  function verifyQuotation({ text, kind }: Quotation): QuotationVerification {
    const refs = new Set([
      ...(kind === 'hadith' ? [] : searchQuran(text)),
      ...(kind === 'quran' ? [] : searchHadith(text)),
    ]);
    return { isVerified: refs.size > 0, refs: [...refs] };
  }

  return { verifyQuotation };
}
