import { formatQuranRef, type VerseRange } from '@companion/scripture/source-ref';
import { findSurah } from '@companion/scripture/surahs';
import { markSurahs } from './mark-surahs';
import {
  GENITIVE_WORD,
  LIST_SEPARATOR,
  NOT_A_COUNT,
  NUMBER_WORDS,
  SEPARATOR,
  VERSE_WORD,
} from './phrase-pattern';

/** A surah that is named without a verse stands for its opening, or for all of a short surah. */
const SURAH_OPENING_VERSE_COUNT = 10;
const COUNTS_BY_WORD: Partial<Record<string, number>> = { two: 2, three: 3, ten: 10 };

const SURAH = String.raw`<(?<surah>\d{1,3})>`;
const OF_SURAH = `${SEPARATOR}(?:${GENITIVE_WORD} )?${SURAH}`;
const VERSE_RANGE = String.raw`(?<!\d)(?<firstVerse>\d{1,3})(?: ?(?:-|to|a|hingga) ?(?<lastVerse>\d{1,3}))?(?!\d)`;
const OTHER_VERSES = String.raw`(?<otherVerses>(?:${LIST_SEPARATOR}\d{1,3}(?!\d| ?: ?\d)${NOT_A_COUNT})*)`;
const VERSES = VERSE_RANGE + OTHER_VERSES;

/** In order of precedence. Text that one pattern matched is not offered to the next. */
const VERSE_PATTERNS = [
  // "2:255", "Surah al-Baqarah 2:255"
  String.raw`(?:<\d+>${SEPARATOR})?(?<!\d|\d:)(?<surah>\d{1,3}) ?: ?${VERSES}`,
  // "Surah al-Baqarah, verse 255"
  `${SURAH}${SEPARATOR}(?:${GENITIVE_WORD} )?(?:${VERSE_WORD}${SEPARATOR})?${NUMBER_WORDS}${VERSES}${NOT_A_COUNT}`,
  // "verse 255 of Surah al-Baqarah"
  `${VERSE_WORD}${SEPARATOR}${NUMBER_WORDS}${VERSES}${OF_SURAH}`,
  // "255th verse of Surah al-Baqarah"
  String.raw`(?<!\d)(?<firstVerse>\d{1,3})(?:st|nd|rd|th|e|eme) ${VERSE_WORD}${OF_SURAH}`,
  // "last two verses of Surah al-Baqarah"
  String.raw`(?<ending>last) (?:(?<count>\d{1,2}|${Object.keys(COUNTS_BY_WORD).join('|')}) )?${VERSE_WORD}${OF_SURAH}`,
  SURAH,
].map((source) => new RegExp(source, 'gu'));

type MatchGroups = Partial<Record<string, string>>;

function getMatchedRange({
  surah,
  firstVerse,
  lastVerse,
  ending,
  count = '1',
}: MatchGroups): VerseRange {
  const surahNumber = Number(surah);
  const verseCount = findSurah(surahNumber)?.verseCount ?? 0;
  if (ending) {
    const endingVerseCount = COUNTS_BY_WORD[count] ?? Number(count);
    return { surahNumber, firstVerse: verseCount - endingVerseCount + 1, lastVerse: verseCount };
  }

  const rangeStart = Number(firstVerse ?? 1);
  const rangeEnd = Math.max(
    rangeStart,
    Number(lastVerse ?? firstVerse ?? SURAH_OPENING_VERSE_COUNT),
  );
  return { surahNumber, firstVerse: rangeStart, lastVerse: Math.min(rangeEnd, verseCount) };
}

function listMatchedRefs(groups: MatchGroups): string[] {
  const range = getMatchedRange(groups);
  const otherVerses = groups.otherVerses?.match(/\d+/g)?.map(Number) ?? [];
  return [
    range,
    ...otherVerses.map((verse) => ({ ...range, firstVerse: verse, lastVerse: verse })),
  ].map(formatQuranRef);
}

/** A result may name no existing verse. */
export function findVerseRefs(normalizedText: string): string[] {
  let remainingText = markSurahs(normalizedText);
  const refs: string[] = [];
  for (const pattern of VERSE_PATTERNS) {
    for (const { groups = {} } of remainingText.matchAll(pattern))
      refs.push(...listMatchedRefs(groups));
    remainingText = remainingText.replace(pattern, ' ');
  }
  return refs;
}
