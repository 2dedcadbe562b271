import { createTextIndex, type TextIndex } from './text-index';

export interface HadithText {
  ref: string;
  arabicText: string;
  englishText: string;
  isAdmitted: boolean;
}

/** Not inlined: a closure over `hadithTexts` would keep 70 MB alive as long as the search. */
function indexField(
  hadithTexts: HadithText[],
  field: 'arabicText' | 'englishText',
): TextIndex<string> {
  return createTextIndex(hadithTexts.map((hadith) => [hadith.ref, hadith[field]]));
}

/** The returned function lists the hadith whose Arabic or English text contains a wording. */
export function createHadithSearch(hadithTexts: HadithText[]): (text: string) => string[] {
  const indexes = [indexField(hadithTexts, 'arabicText'), indexField(hadithTexts, 'englishText')];
  return (text) =>
    indexes
      .flatMap((index) => index.findOccurrences(text))
      .filter(({ first, last }) => first === last)
      .map(({ first }) => first);
}
