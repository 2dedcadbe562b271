import { ELLIPSIS_PATTERN } from './normalize-wording';
import { createTextIndex, type TextIndex } from './text-index';

export interface HadithText {
  ref: string;
  arabicText: string;
  englishText: string;
}

/** Not inlined: a closure over `hadithTexts` would keep 70 MB alive as long as the search. */
function indexField(
  hadithTexts: HadithText[],
  field: 'arabicText' | 'englishText',
): TextIndex<string> {
  return createTextIndex(hadithTexts.map((hadith) => [hadith.ref, hadith[field]]));
}

/**
 * The returned function lists the hadith whose Arabic or English text contains a wording. One hadith
 * must hold every part, so that an ellipsis cannot join unrelated texts.
 */
export function createHadithSearch(hadithTexts: HadithText[]): (text: string) => string[] {
  const indexes = [indexField(hadithTexts, 'arabicText'), indexField(hadithTexts, 'englishText')];
  return (text) =>
    indexes.flatMap((index) => index.findSourcesWithAll(text.split(ELLIPSIS_PATTERN)));
}
