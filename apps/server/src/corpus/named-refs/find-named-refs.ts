import { parseSourceRef } from '@companion/scripture/source-ref';
import { foldText } from '../text-analysis/split-words';
import { findVerseRefs } from './find-verse-refs';
import { createPhraseSource, NOT_A_COUNT, NUMBER_WORDS, SEPARATOR } from './phrase-pattern';
import referenceNames from './reference-names.json';

/** Arabic-Indic, Urdu and Bengali digits, each from 0 to 9. */
const OTHER_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹০১২৩৪৫৬৭৮৯';
const OTHER_DIGIT_PATTERN = new RegExp(`[${OTHER_DIGITS}]`, 'g');

const PASSAGE_PATTERNS = Object.entries(referenceNames.passages).map(([ref, names]) => ({
  ref,
  pattern: new RegExp(createPhraseSource(names), 'u'),
}));

const HADITH_PATTERNS = Object.entries(referenceNames.collections).map(([collection, names]) => ({
  collection,
  pattern: new RegExp(
    String.raw`${createPhraseSource(names)}${SEPARATOR}${NUMBER_WORDS}(\d{1,4}[a-z]?)(?![\p{L}\d])${NOT_A_COUNT}`,
    'gu',
  ),
}));

/** Finds references such as "2:255", "Ayat al-Kursi", "Surah Baqarah verse 255" and "Bukhari 1". */
export function findNamedRefs(question: string): string[] {
  const text = foldText(question)
    .replace(OTHER_DIGIT_PATTERN, (digit) => String(OTHER_DIGITS.indexOf(digit) % 10))
    .replace(/\s+/g, ' ');
  const passages = PASSAGE_PATTERNS.filter(({ pattern }) => pattern.test(text));
  const refs = [
    ...passages.map(({ ref }) => ref),
    ...findVerseRefs(
      passages.reduce((remainingText, { pattern }) => remainingText.replace(pattern, ' '), text),
    ),
    ...HADITH_PATTERNS.flatMap(({ collection, pattern }) =>
      Array.from(text.matchAll(pattern), ([, number = '']) => `${collection}:${number}`),
    ),
  ];
  return [...new Set(refs)].filter((ref) => parseSourceRef(ref));
}
