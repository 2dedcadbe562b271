import type { Citation } from '@companion/knowledge-base/citation';
import type { Supplication } from '@companion/knowledge-base/supplications/supplication-schema';
import { normalizeArabic } from '@companion/text/arabic-normalization';
import type { CheckContext } from './content-check';
import { normalizeManualText, selectCitedPages, type PagesByManual } from './manual-pages';

/** In normalized Arabic. */
const COUNT_PATTERNS: Record<number, RegExp> = {
  3: /ثلاث مر|ثلاثا(?! وثلاثين)/,
  7: /سبع مر/,
  33: /ثلاثا وثلاثين/,
  34: /اربعا وثلاثين/,
  100: /مايه مره/,
};

/**
 * Keeps every letter and vowel sign. The corpus writes the vowel of a lam after the alef that
 * follows it, and some ya without dots.
 */
function formatVowelledWords(text: string): string {
  const words = text
    .replace(/لا(\p{M}+)/gu, 'ل$1ا')
    .replaceAll('ى', 'ي')
    .normalize('NFC')
    .match(/[\u0621-\u063f\u0641-\u0652]+/g);
  return ` ${words?.join(' ')} `;
}

/** The manuals have no vowel signs. */
function readCitedText(citation: Citation, pagesByManual: PagesByManual): string {
  return selectCitedPages(pagesByManual.get(citation.work) ?? [], citation)
    .map(({ text }) => text)
    .join(' ');
}

/** Verses have no passages, because their Arabic comes from the Qur'an data. */
export function listUnmatchedPassages(
  supplication: Supplication,
  hadithByRef: CheckContext['hadithByRef'],
  pagesByManual: PagesByManual,
): string[] {
  if (supplication.kind === 'hadith') {
    const sourceText = formatVowelledWords(hadithByRef.get(supplication.ref)?.arabicText ?? '');
    return supplication.arabicPassages.filter(
      (passage) => !sourceText.includes(formatVowelledWords(passage)),
    );
  }
  if (supplication.kind === 'manual') {
    const sourceText = readCitedText(supplication.citation, pagesByManual);
    return supplication.arabicPassages.filter(
      (passage) => !sourceText.includes(normalizeManualText(passage)),
    );
  }
  return [];
}

/** True when `count` is 1 or one of the hadith in `refs` states it. */
export function isCountStated(
  count: number,
  refs: string[],
  hadithByRef: CheckContext['hadithByRef'],
): boolean {
  if (count === 1) return true;
  return refs.some((ref) =>
    COUNT_PATTERNS[count]?.test(normalizeArabic(hadithByRef.get(ref)?.arabicText ?? '')),
  );
}
