import { formatQuranRef, parseSourceRef } from '@companion/scripture/source-ref';
import { findSurah } from '@companion/scripture/surahs';
import { foldText } from '../text-analysis/split-words';
import referenceNames from './reference-names.json';
import { findSurahNumber } from './surah-names';

/** A surah that is named without a verse stands for its opening, or for all of a short surah. */
const SURAH_OPENING_VERSE_COUNT = 10;

const LETTER = String.raw`[\p{L}\p{M}]`;
const SEPARATOR = String.raw`[\s,،.:(\[-]{0,4}`;

/** Matches any of `phrases` as whole words, however its words are spaced or hyphenated. */
function createPhraseSource(phrases: string[]): string {
  const sources = phrases.map((phrase) => foldText(phrase).replace(/[ ']/g, "[ '-]{0,2}"));
  return `(?<!${LETTER})(?:${sources.join('|')})(?:ের|র)?(?!${LETTER})`;
}

const SURAH_WORD = createPhraseSource(referenceNames.surahWords);
const VERSE_WORD = createPhraseSource(referenceNames.verseWords);
const NUMBER_WORDS = `(?:${createPhraseSource(referenceNames.numberWords)}${SEPARATOR}){0,3}`;
const GENITIVE = `(?:${createPhraseSource(['of', 'in', 'from', 'de la', 'dari', 'dalam', 'ee', 'ki', 'کی', 'এর'])} )?`;
const VERSES = String.raw`(?<!\d)(?<firstVerse>\d{1,3})(?: ?(?:[-–]|to|a|hingga) ?(?<lastVerse>\d{1,3}))?(?!\d)`;
/** `markSurahs` writes each mention of a surah in this form. */
const SURAH = String.raw`<(?<surah>\d{1,3})>`;
/** "at 5:30", "5:30 pm" and their equivalents are times of day. */
const NOT_AFTER_TIME_WORD = `(?<!${createPhraseSource(['at', 'until', 'till', 'around', 'vers', 'pukul', 'jam'])} )`;
const NOT_BEFORE_TIME_WORD = `(?! ?${createPhraseSource(['am', 'pm', 'a\\.m', 'p\\.m', "o'clock", 'baje', 'بجے', 'টায়', 'pagi', 'petang'])})`;

/** In order of precedence. Text that one pattern matched is not offered to the next. */
const VERSE_PATTERNS = [
  String.raw`(?:<\d+>${SEPARATOR})?${NOT_AFTER_TIME_WORD}(?<!\d|\d:)(?<surah>\d{1,3}) ?: ?${VERSES}${NOT_BEFORE_TIME_WORD}`,
  `${SURAH}${SEPARATOR}${GENITIVE}(?:${VERSE_WORD}${SEPARATOR})?${NUMBER_WORDS}${VERSES}(?! ?(?:times|x|fois|kali|بار|বার)(?!${LETTER}))`,
  `${VERSE_WORD}${SEPARATOR}${NUMBER_WORDS}${VERSES}${SEPARATOR}${GENITIVE}${SURAH}`,
  SURAH,
].map((source) => new RegExp(source, 'gu'));

const SURAH_NUMBER_PATTERN = new RegExp(
  String.raw`${SURAH_WORD}${SEPARATOR}${NUMBER_WORDS}(\d{1,3})(?!\d)`,
  'gu',
);
const SURAH_NAME_PATTERN = new RegExp(
  `${SURAH_WORD}${SEPARATOR}'?((?:(?!${SURAH_WORD})[\\p{L}\\p{M}']{1,20}[ -]?){1,3})`,
  'gu',
);
const NAME_BEFORE_VERSE_PATTERN = new RegExp(
  String.raw`(?<!${LETTER})([\p{L}\p{M}']{3,20})(?=${SEPARATOR}${VERSE_WORD}${SEPARATOR}\d| ?: ?\d)`,
  'gu',
);

const PASSAGE_PATTERNS = Object.entries(referenceNames.passages).map(([ref, names]) => ({
  ref,
  pattern: new RegExp(createPhraseSource(names), 'u'),
}));

const HADITH_PATTERNS = Object.entries(referenceNames.collections).map(([collection, names]) => ({
  collection,
  // "I became Muslim 3 years ago" names no hadith.
  pattern: new RegExp(
    String.raw`${createPhraseSource(names)}${SEPARATOR}${NUMBER_WORDS}(\d{1,4}[a-z]?)(?![\p{L}\d])` +
      `(?![ -]?${createPhraseSource(referenceNames.countedNouns)})`,
    'gu',
  ),
}));

/** Arabic-Indic, Urdu and Bengali digits. */
function convertDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹০-৯]/g, (digit) =>
    String('٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹০১২৩৪৫৬৭৮৯'.indexOf(digit) % 10),
  );
}

/** Marks the longest surah name that `words` begins with: "al baqarah verse" becomes "<2> verse". */
function markLeadingName(words: string): string | undefined {
  const parts = words.split(/[ -]/);
  for (let partCount = parts.length; partCount > 0; partCount--) {
    const surahNumber = findSurahNumber(parts.slice(0, partCount).join(' '));
    if (surahNumber) return `<${surahNumber}> ${parts.slice(partCount).join(' ')}`;
  }
  return undefined;
}

/** A bare name counts only before a verse number, because many surahs are named after people. */
function markSurahs(text: string): string {
  return text
    .replace(SURAH_NUMBER_PATTERN, '<$1>')
    .replace(SURAH_NAME_PATTERN, (match, words: string) => markLeadingName(words) ?? match)
    .replace(NAME_BEFORE_VERSE_PATTERN, (word) => markLeadingName(word) ?? word);
}

function formatMatchedVerses({
  surah,
  firstVerse,
  lastVerse,
}: Partial<Record<string, string>>): string {
  const surahNumber = Number(surah);
  const verseCount = findSurah(surahNumber)?.verseCount ?? 0;
  return formatQuranRef({
    surahNumber,
    firstVerse: Number(firstVerse ?? 1),
    lastVerse: Math.min(Number(lastVerse ?? firstVerse ?? SURAH_OPENING_VERSE_COUNT), verseCount),
  });
}

function findVerseRefs(text: string): string[] {
  let remainingText = markSurahs(text);
  const refs: string[] = [];
  for (const pattern of VERSE_PATTERNS) {
    for (const { groups = {} } of remainingText.matchAll(pattern))
      refs.push(formatMatchedVerses(groups));
    remainingText = remainingText.replace(pattern, ' ');
  }
  return refs;
}

/** Finds references such as "2:255", "Ayat al-Kursi", "Surah Baqarah verse 255" and "Bukhari 1". */
export function findNamedRefs(question: string): string[] {
  const text = convertDigits(foldText(question)).replace(/[\s<>]+/g, ' ');
  const refs = [
    ...PASSAGE_PATTERNS.filter(({ pattern }) => pattern.test(text)).map(({ ref }) => ref),
    ...findVerseRefs(text),
    ...HADITH_PATTERNS.flatMap(({ collection, pattern }) =>
      Array.from(text.matchAll(pattern), ([, number = '']) => `${collection}:${number}`),
    ),
  ];
  return [...new Set(refs)].filter((ref) => parseSourceRef(ref));
}
