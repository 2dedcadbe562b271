import { parseQuranRef } from '../source-ref';
import { findSurah } from '../surahs';
import { MAX_DIGIT_COUNT, readNumberPair, readVerseList } from './read-verse-numbers';
import type { Reference, VersesReference } from './reference';
import { findSurahNumber } from './surah-name-index';
import { startsWithArticle } from './surah-name-keys';
import type { TokenReader } from './token-reader';
import { findTitleKey, isListedPhrase } from './vocabulary';

/** Surahs named after a person or an everyday word: "Yusuf 12" need not be a verse. */
const EVERYDAY_NAME_SURAHS = [
  9, 10, 11, 12, 14, 19, 20, 22, 24, 30, 31, 32, 38, 47, 52, 65, 71, 72, 95,
];
/** Surahs named after a time of worship: "al-Asr: 4" usually counts rak'ahs. */
const PRAYER_NAME_SURAHS = [62, 89, 93, 97, 103];
const COUNTS_BY_WORD = new Map([
  ['two', 2],
  ['three', 3],
  ['ten', 10],
]);
/** A name, its separators and the labels of a verse number take fewer tokens than this. */
const LOOKAHEAD_TOKEN_COUNT = 10;

function readSurahName(reader: TokenReader): number | undefined {
  return reader.readPhrase(
    (words) => findSurahNumber(words) ?? (Number(findTitleKey('surahs', words)) || undefined),
  );
}

/** "Surah al-Baqarah", "surah no. 2" */
function readLabelledSurah(reader: TokenReader): number | undefined {
  if (!reader.readLabels('surahWords')) return undefined;
  const namedSurah = readSurahName(reader);
  if (namedSurah) return namedSurah;
  reader.readLabels('numberWords');
  const surahNumber = reader.readNumber(MAX_DIGIT_COUNT);
  return reader.isBeforeListed('countedNouns') ? undefined : surahNumber;
}

/** Reads " of Surah al-Baqarah" or " of al-Baqarah" after a verse. */
function readOwningSurah(reader: TokenReader): number | undefined {
  reader.skipSeparators();
  const hasGenitiveWord = reader.readListed('genitiveWords');
  const labelledSurah = reader.tryRead(readLabelledSurah);
  if (labelledSurah !== undefined || !hasGenitiveWord) return labelledSurah;
  const surahNumber = reader.readPhrase(findSurahNumber);
  return surahNumber && !PRAYER_NAME_SURAHS.includes(surahNumber) ? surahNumber : undefined;
}

/** `readVerseList` has already read a suffix that is attached to its number. */
function readOrdinalSuffix(reader: TokenReader): boolean {
  return reader.isAfterListed('ordinalSuffixes') || reader.readListed('ordinalSuffixes');
}

/** "verse no. 255", "255th verse" */
function readLabelledVerses(reader: TokenReader): VersesReference[] | undefined {
  if (reader.readLabels('verseWords')) {
    reader.readLabels('numberWords');
    return reader.tryRead(readNumberPair) ?? readVerseList(reader);
  }
  const verses = readVerseList(reader);
  return verses && readOrdinalSuffix(reader) && reader.readListed('verseWords')
    ? verses
    : undefined;
}

function assignSurah(verses: VersesReference[], surahNumber: number): VersesReference[] {
  return verses.map((reference, index) => ({
    ...reference,
    surahNumber: reference.surahNumber ?? surahNumber,
    isAmbiguous: index > 0 && reference.isAmbiguous,
  }));
}

/** Reads ", verse 255" or "کی آیت 255" after a surah. */
function readLabelledVersesOf(reader: TokenReader, surahNumber: number): Reference[] | undefined {
  reader.skipSeparators();
  reader.readListed('genitiveWords');
  const verses = readLabelledVerses(reader);
  return verses && assignSurah(verses, surahNumber);
}

/** Reads ", verse 255", " 2:255" or " 255" after a surah. */
function readVersesOf(reader: TokenReader, surahNumber: number): Reference[] | undefined {
  const labelledVerses = reader.tryRead(() => readLabelledVersesOf(reader, surahNumber));
  if (labelledVerses) return labelledVerses;

  const isOwnNumber =
    reader.isSymbolAt(0, '(') &&
    reader.peekToken(1)?.text === String(surahNumber) &&
    reader.isSymbolAt(2, ')');
  if (isOwnNumber) return undefined;
  if (!reader.readJoiner('/;')) reader.skipSeparators();
  const verses = reader.tryRead(readNumberPair) ?? readVerseList(reader, surahNumber);
  // "al-Ikhlas, 112th surah"
  return readOrdinalSuffix(reader) ? undefined : verses;
}

/** "Surah al-Baqarah", "Surah al-Baqarah, verse 255", "Surah 2 255" */
export function readSurahAndVerses(reader: TokenReader): Reference[] | undefined {
  const surahNumber = readLabelledSurah(reader);
  if (surahNumber === undefined) return undefined;
  return (
    reader.tryRead(() => readVersesOf(reader, surahNumber)) ?? [{ kind: 'surah', surahNumber }]
  );
}

/** "Quran 2.255", "Quran 2 verse 255" */
export function readQuranAndVerses(reader: TokenReader): Reference[] | undefined {
  const surahNumber = reader.readLabels('quranWords') && reader.readNumber(MAX_DIGIT_COUNT);
  return surahNumber ? readVersesOf(reader, surahNumber) : undefined;
}

/** "Baqarah 255", "Maryam: 48", "al-Asr, verse 2". A name without "surah" needs a verse number. */
export function readNameAndVerses(reader: TokenReader): Reference[] | undefined {
  // Folding a name is the slowest step of the parser, and most words precede no number.
  const offsets = Array.from({ length: LOOKAHEAD_TOKEN_COUNT }, (_, offset) => offset);
  if (!offsets.some((offset) => reader.peekToken(offset)?.type === 'number')) return undefined;

  const isBracketed = reader.isSymbolAt(-1, '([');
  const name = reader.readPhrase((words) => {
    const surahNumber = findSurahNumber(words);
    return surahNumber ? { surahNumber, words } : undefined;
  });
  if (!name) return undefined;

  const { surahNumber, words } = name;
  const isCited = isBracketed || reader.isSymbolAt(0, ':') || startsWithArticle(words.join(' '));
  const isEverydayWord =
    EVERYDAY_NAME_SURAHS.includes(surahNumber) || isListedPhrase('homonyms', words);
  const needsVerseWord =
    PRAYER_NAME_SURAHS.includes(surahNumber) ||
    reader.isSymbolAt(0, '.') ||
    (isEverydayWord && !isCited);
  return needsVerseWord
    ? readLabelledVersesOf(reader, surahNumber)
    : readVersesOf(reader, surahNumber);
}

/** "verse 255 of Surah al-Baqarah", "255th verse of al-Baqarah", "verse 255" */
export function readVersesAndSurah(reader: TokenReader): Reference[] | undefined {
  const verses = readLabelledVerses(reader);
  if (!verses || verses[0]?.surahNumber !== undefined) return verses;
  const surahNumber = reader.tryRead(readOwningSurah);
  return surahNumber === undefined ? verses : assignSurah(verses, surahNumber);
}

/** "last two verses of Surah al-Baqarah" */
export function readSurahEnding(reader: TokenReader): Reference[] | undefined {
  if (!reader.readListed('endingWords')) return undefined;
  const verseCount =
    reader.readNumber(2) ?? reader.readPhrase((words) => COUNTS_BY_WORD.get(words.join(' '))) ?? 1;
  const surah = reader.readListed('verseWords') && findSurah(readOwningSurah(reader) ?? 0);
  if (!surah) return undefined;
  const lastVerse = surah.verseCount;
  const firstVerse = lastVerse - verseCount + 1;
  return [{ kind: 'titled', surahNumber: surah.number, firstVerse, lastVerse }];
}

/** "Ayat al-Kursi" */
export function readVerseTitle(reader: TokenReader): Reference[] | undefined {
  const range = parseQuranRef(reader.readPhrase((words) => findTitleKey('verses', words)) ?? '');
  return range && [{ ...range, kind: 'titled' }];
}
