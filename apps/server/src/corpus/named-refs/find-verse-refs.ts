import { formatQuranRef } from '@companion/scripture/source-ref';
import { findSurah } from '@companion/scripture/surahs';
import { createPhraseSource, LETTER, NOT_A_COUNT, NUMBER_WORDS, SEPARATOR } from './phrase-pattern';
import referenceNames from './reference-names.json';
import { findSurahNumber } from './surah-names';

/** A surah that is named without a verse stands for its opening, or for all of a short surah. */
const SURAH_OPENING_VERSE_COUNT = 10;

const SURAH_WORD = createPhraseSource(referenceNames.surahWords);
const VERSE_WORD = createPhraseSource(referenceNames.verseWords);
const NAME_WORD = String.raw`[\p{L}\p{M}']{1,20}`;

const SURAH_NUMBER_PATTERN = new RegExp(
  String.raw`${SURAH_WORD}${SEPARATOR}${NUMBER_WORDS}(\d{1,3})(?!\d)${NOT_A_COUNT}`,
  'gu',
);
const SURAH_NAME_PATTERN = new RegExp(
  `${SURAH_WORD}${SEPARATOR}((?:(?!${SURAH_WORD})${NAME_WORD}[ -]?){1,3})`,
  'gu',
);
const NAME_BEFORE_VERSE_PATTERN = new RegExp(
  String.raw`(?<!${LETTER})${NAME_WORD}(?=${SEPARATOR}${VERSE_WORD}${SEPARATOR}\d| ?: ?\d)`,
  'gu',
);

/** `markSurahs` writes each mention of a surah in this form. */
const SURAH = String.raw`<(?<surah>\d{1,3})>`;
const VERSES = String.raw`(?<!\d)(?<firstVerse>\d{1,3})(?: ?(?:[-–]|to|a|hingga) ?(?<lastVerse>\d{1,3}))?(?!\d)`;
const GENITIVE = `(?:${createPhraseSource(referenceNames.genitiveWords)} )?`;
/** "at 5:30" and "5:30 pm" are times of day, but "look at 5:30" is a verse. */
const NOT_AFTER_TIME_WORD = `(?<!(?<!look )${createPhraseSource(referenceNames.wordsBeforeTime)} )`;
const NOT_BEFORE_TIME_WORD = `(?! ?${createPhraseSource(referenceNames.wordsAfterTime)})`;

/** In order of precedence. Text that one pattern matched is not offered to the next. */
const VERSE_PATTERNS = [
  // "2:255", "Surah al-Baqarah 2:255"
  String.raw`(?:<\d+>${SEPARATOR})?${NOT_AFTER_TIME_WORD}(?<!\d|\d:)(?<surah>\d{1,3}) ?: ?${VERSES}${NOT_BEFORE_TIME_WORD}`,
  // "Surah al-Baqarah, verse 255"
  `${SURAH}${SEPARATOR}${GENITIVE}(?:${VERSE_WORD}${SEPARATOR})?${NUMBER_WORDS}${VERSES}${NOT_A_COUNT}`,
  // "verse 255 of Surah al-Baqarah"
  `${VERSE_WORD}${SEPARATOR}${NUMBER_WORDS}${VERSES}${SEPARATOR}${GENITIVE}${SURAH}`,
  SURAH,
].map((source) => new RegExp(source, 'gu'));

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
    .replace(/[<>]/g, ' ')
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

/** `foldedText` has passed `foldText` and has ASCII digits. A result may name no existing verse. */
export function findVerseRefs(foldedText: string): string[] {
  let remainingText = markSurahs(foldedText);
  const refs: string[] = [];
  for (const pattern of VERSE_PATTERNS) {
    for (const { groups = {} } of remainingText.matchAll(pattern))
      refs.push(formatMatchedVerses(groups));
    remainingText = remainingText.replace(pattern, ' ');
  }
  return refs;
}
