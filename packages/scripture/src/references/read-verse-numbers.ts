import type { Reference, VersesReference } from './reference';
import type { TokenReader } from './token-reader';

/** Of a surah number or a verse number. */
export const MAX_DIGIT_COUNT = 3;

const CLOCK_TIME_PATTERN = /^(?:[01]?\d|2[0-3]):[0-5]\d$/;
/** The ratios of inheritance and partnership, and minutes with a leading zero. */
const USUAL_QUANTITY_PATTERN = /^(?:[12]:[12]|50:50|60:40|70:30|\d+:0\d)$/;

/** Reads the end of "255-257", "255 to 257" or "2:255-2:257". */
function readRangeEnd(
  reader: TokenReader,
  surahNumber: number | undefined,
  firstVerse: number,
): number | undefined {
  if (!reader.readSymbol('-') && !reader.readListed('rangeWords')) return undefined;
  let lastVerse = reader.readNumber(MAX_DIGIT_COUNT);
  if (lastVerse === surahNumber && reader.readJoiner(':'))
    lastVerse = reader.readNumber(MAX_DIGIT_COUNT);
  return lastVerse && lastVerse > firstVerse && !reader.isBeforeJoiner(':') ? lastVerse : undefined;
}

function readRange(reader: TokenReader, surahNumber?: number): VersesReference | undefined {
  const firstVerse = reader.readNumber(MAX_DIGIT_COUNT);
  if (firstVerse === undefined) return undefined;
  const lastVerse =
    reader.tryRead(() => readRangeEnd(reader, surahNumber, firstVerse)) ?? firstVerse;
  return { kind: 'verses', surahNumber, firstVerse, lastVerse, isAmbiguous: false };
}

function readRangeUnlessQuantity(
  reader: TokenReader,
  surahNumber?: number,
): VersesReference | undefined {
  const range = readRange(reader, surahNumber);
  if (!range || reader.isAfterQuantity()) return undefined;
  if (reader.peekToken()?.isAttached) reader.readListed('ordinalSuffixes');
  return { ...range, isAmbiguous: reader.isAfterPossibleCount() };
}

/** "255", "1-5", "255, 256 and 260", but not "3 times" */
export function readVerseList(
  reader: TokenReader,
  surahNumber?: number,
): VersesReference[] | undefined {
  const readItem = (): VersesReference | undefined => readRangeUnlessQuantity(reader, surahNumber);
  const first = readItem();
  return first && [first, ...reader.readListItems(readItem)];
}

/** Reads "2:255, 256". One of `joiners` may replace the colon; ";" is an unshifted ":". */
export function readNumberPair(
  reader: TokenReader,
  joiners = ';./',
): VersesReference[] | undefined {
  const surahNumber = reader.readNumber(MAX_DIGIT_COUNT);
  if (surahNumber === undefined || !(reader.readSymbol(':') || reader.readJoiner(joiners)))
    return undefined;
  const first = readRange(reader, surahNumber);
  return (
    first && [first, ...reader.readListItems(() => readRangeUnlessQuantity(reader, surahNumber))]
  );
}

function isAboutSchedule(reader: TokenReader): boolean {
  const scriptureLists = ['quranWords', 'surahWords', 'verseWords', 'interpretationWords'] as const;
  return (
    reader.containsListed('scheduleWords') &&
    !scriptureLists.some((listName) => reader.containsListed(listName))
  );
}

/** Reads "2:25" with no word for a surah or a verse before it. A clock time yields no reference. */
export function readUnlabelledPair(reader: TokenReader): Reference[] | undefined {
  if (reader.peekToken()?.type !== 'number') return undefined;
  const text = [0, 1, 2].map((offset) => reader.peekToken(offset)?.text).join('');
  // "at 5:30" is a time of day, but "look at 5:30" is a verse.
  const isAfterCitationWord = reader.isAfterListed('citationWords');
  const isAfterTimeWord = reader.isAfterListed('wordsBeforeTime') && !isAfterCitationWord;
  const opensCitation = reader.isSymbolAt(-1, '([;') && !reader.isAfterListed('scheduleWords');

  const references = readNumberPair(reader, ';');
  if (!references) return undefined;

  const isCited = isAfterCitationWord || (opensCitation && reader.isSymbolAt(0, ')];,،'));
  const hasClockForm = CLOCK_TIME_PATTERN.test(text);
  const isMarkedAsTime = isAfterTimeWord || reader.isBeforeListed('wordsAfterTime');
  if (hasClockForm && (isMarkedAsTime || (!isCited && isAboutSchedule(reader)))) return [];

  const isAmbiguous = USUAL_QUANTITY_PATTERN.test(text) || (hasClockForm && !isCited);
  return isAmbiguous ? references.map((reference) => ({ ...reference, isAmbiguous })) : references;
}

/** Consumes "John 3:16", which would otherwise be read as a verse of the Qur'an. */
export function readBibleVerse(reader: TokenReader): Reference[] | undefined {
  return reader.readListed('bibleBooks') && readNumberPair(reader) ? [] : undefined;
}
