import { createTextIndex } from './text-index';

export interface HadithText {
  ref: string;
  arabicText: string;
  englishText: string;
  isAdmitted: boolean;
}

/** The returned function lists the hadith whose Arabic or English text contains a wording. */
export function createHadithSearch(hadithTexts: HadithText[]): (text: string) => string[] {
  const indexes = (['arabicText', 'englishText'] as const).map((field) =>
    createTextIndex(hadithTexts.map((hadith) => [hadith.ref, hadith[field]])),
  );
  return (text) =>
    indexes
      .flatMap((index) => index.findOccurrences(text))
      .filter(({ first, last }) => first === last)
      .map(({ first }) => first);
}
