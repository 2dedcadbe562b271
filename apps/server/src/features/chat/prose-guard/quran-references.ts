import {
  compileReferenceWords,
  NOT_AFTER_QUANTITY_PREFIX,
  NOT_BEFORE_UNIT,
  NUMBER_LABEL,
  ORDINAL_SUFFIX,
  SPELLED_NUMBER,
  type Reference,
} from './reference-syntax';
import {
  findMatches,
  getDistance,
  getMatchSpan,
  maskSpans,
  removeOverlaps,
} from '@companion/text/spans';
import { findSurahMentions, type SurahMention } from './surah-mentions';

/** A surah and a verse this close, as in "verse 5 of Surah Maryam", are replaced together. */
const MAX_JOINING_DISTANCE = 8;

const VERSE_WORD = compileReferenceWords('verseWords');
const LABEL = `(?:${compileReferenceWords('quranLabels')}|${compileReferenceWords('surahWords')}|${VERSE_WORD})`;
const RANGE = '\\d+(?:\\s?[-–—]\\s?\\d+(?!\\d|:\\d))?';
const RANGE_LIST = `${RANGE}(?:[,،]\\s?${RANGE}(?=[,،;.)\\]]))*`;
const WORDED_RANGE = `\\d+ ${compileReferenceWords('rangeWords')} \\d+${NOT_BEFORE_UNIT}`;

/** Excludes the first time in "6:10 and 6:40 pm". */
const NOT_BEFORE_END_TIME = '(?!(?: \\S+ |\\s?[-–]\\s?)\\d+:\\d\\d\\s?[ap]\\.?m\\b)';
/** Surah 50 has 45 verses. */
const EVEN_SPLIT = '50:50';

/** Each captures a surah number and its verses. */
const NUMERIC_PATTERNS = [
  `${LABEL}[\\s,:]*(\\d+)(?:\\s?:\\s?|[./])(${RANGE_LIST})`,
  `\\bs\\.? ?(\\d+),? ?v\\.? ?(${RANGE_LIST})`,
  `(?<=[(\\[])(\\d+)\\s?:\\s?(${RANGE_LIST})(?=[)\\];,])`,
  `(?<![\\d:])${NOT_AFTER_QUANTITY_PREFIX}([1-9]\\d*):(?!0)(${RANGE_LIST})${NOT_BEFORE_UNIT}${NOT_BEFORE_END_TIME}`,
  // Whatever surrounds it, this is not a time of day.
  `(?<![\\d:])(2[5-9]|[3-9]\\d|\\d{3,}|\\d+(?=:(?:[6-9]\\d|\\d{3}))):(${RANGE_LIST})(?!\\d)`,
].map((source) => new RegExp(source, 'g'));

const VERSE_PATTERN = new RegExp(
  `${VERSE_WORD}[\\s:]*(?:${NUMBER_LABEL}\\s*)?(?:(${WORDED_RANGE}|${RANGE_LIST})(?:-?${ORDINAL_SUFFIX})?${NOT_BEFORE_UNIT}|${SPELLED_NUMBER}${NOT_BEFORE_UNIT})` +
    `|(${RANGE})\\s?${ORDINAL_SUFFIX} ${VERSE_WORD}`,
  'g',
);
const TRAILING_VERSE_PATTERN = new RegExp(
  `^(?:[\\s,،:]+(${RANGE_LIST})${NOT_BEFORE_UNIT}|\\s\\((${RANGE_LIST})\\))`,
);

function listRefs(surahNumber: number | undefined, verses: string | undefined): string[] {
  if (surahNumber === undefined || verses === undefined) return [];
  return verses
    .split(/[,،]/)
    .map((range) => `quran:${surahNumber}:${range.trim().split(/\D+/).map(Number).join('-')}`);
}

/** "2:255", "Qur'an 2.255", "S2, V255" */
function findNumericReferences(text: string): Reference[] {
  return NUMERIC_PATTERNS.flatMap((pattern) => findMatches(text, pattern))
    .filter(([matchedText]) => matchedText !== EVEN_SPLIT)
    .map((match) => ({
      ...getMatchSpan(match),
      kind: 'quran',
      refs: listRefs(Number(match[1]), match[2]),
    }));
}

/** "verse 255", which belongs to the nearest surah in the sentence */
function findVerseReferences(text: string, surahs: SurahMention[]): Reference[] {
  return findMatches(text, VERSE_PATTERN).flatMap((match) => {
    const span = getMatchSpan(match);
    const verses = match[1] ?? match[2];
    const [surah] = surahs.toSorted((a, b) => getDistance(a, span) - getDistance(b, span));
    if (!surah && !verses) return [];
    const reference: Reference = {
      ...span,
      kind: 'quran',
      refs: listRefs(surah?.surahNumber, verses),
    };
    if (!surah || getDistance(surah, span) > MAX_JOINING_DISTANCE) return [reference];
    const start = Math.min(surah.start, span.start);
    // The second applies when another verse has already taken the surah's span.
    return [{ ...reference, start, end: Math.max(surah.end, span.end) }, reference];
  });
}

/** "Al-Baqarah 255", but not the surah's own number in "Al-Baqarah (2)" */
function findNamedReferences(text: string, surahs: SurahMention[]): Reference[] {
  return surahs.flatMap(({ start, end, surahNumber }) => {
    const match = TRAILING_VERSE_PATTERN.exec(text.slice(end));
    if (!match || !surahNumber || Number(match[2]) === surahNumber) return [];
    const refs = listRefs(surahNumber, match[1] ?? match[2]);
    return [{ start, end: end + match[0].length, kind: 'quran', refs }];
  });
}

export function findQuranReferences(foldedText: string): Reference[] {
  const numericReferences = findNumericReferences(foldedText);
  const text = maskSpans(foldedText, numericReferences, '_');
  const surahs = findSurahMentions(text);
  return removeOverlaps([
    ...numericReferences,
    ...findVerseReferences(text, surahs),
    ...findNamedReferences(text, surahs),
  ]);
}
