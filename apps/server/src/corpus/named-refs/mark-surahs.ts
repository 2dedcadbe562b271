import {
  createPhraseSource,
  LETTER,
  NOT_A_COUNT,
  NUMBER_WORDS,
  SEPARATOR,
  VERSE_WORD,
} from './phrase-pattern';
import referenceNames from './reference-names.json';
import { findSurahNumber } from './surah-names';

const SURAH_WORD = createPhraseSource(referenceNames.surahWords);
const NAME_WORD = String.raw`[\p{L}\p{M}']{1,20}`;

const SURAH_NUMBER_PATTERN = new RegExp(
  String.raw`${SURAH_WORD}${SEPARATOR}${NUMBER_WORDS}(\d{1,3})(?!\d)${NOT_A_COUNT}`,
  'gu',
);
/** "Quran 2.255", "Quran 2/255", "Quran 2 verse 255" */
const QURAN_NUMBER_PATTERN = new RegExp(
  String.raw`${createPhraseSource(referenceNames.quranWords)}${SEPARATOR}(\d{1,3})(?!\d)/?(?=${SEPARATOR}(?:${VERSE_WORD}${SEPARATOR})?\d+(?!\d)${NOT_A_COUNT})`,
  'gu',
);
const SURAH_NAME_PATTERN = new RegExp(
  `${SURAH_WORD}${SEPARATOR}((?:(?!${SURAH_WORD})${NAME_WORD}[ -]?){1,3})`,
  'gu',
);
const NAME_BEFORE_VERSE_WORD_PATTERN = new RegExp(
  String.raw`(?<!${LETTER})${NAME_WORD}(?=${SEPARATOR}${VERSE_WORD}${SEPARATOR}\d| ?: ?\d+(?![\d:])${NOT_A_COUNT})`,
  'gu',
);
const NAME_BEFORE_NUMBER_PATTERN = new RegExp(
  String.raw`(?<!${LETTER})${NAME_WORD}(?=[ (\[]{1,2}\d{1,3}(?![\p{L}\d])${NOT_A_COUNT})`,
  'gu',
);

/** Marks the longest surah name that `words` begins with: "al baqarah verse" becomes "<2> verse". */
function markLeadingName(words: string): string | undefined {
  const parts = words.split(/[ -]/);
  for (let partCount = parts.length; partCount > 0; partCount--) {
    const surahNumber = findSurahNumber(parts.slice(0, partCount).join(' '));
    if (surahNumber) return `<${surahNumber}> ${parts.slice(partCount).join(' ')}`;
  }
  return undefined;
}

/** "Baqarah 255" is a verse, while "Asr 4" and "Yusuf 12" need not be. */
function markDistinctiveName(word: string): string {
  const surahNumber = findSurahNumber(word);
  return surahNumber && !referenceNames.surahsWithEverydayNames.includes(surahNumber)
    ? `<${surahNumber}>`
    : word;
}

/** Writes each mention of a surah as "<2>". A name without "surah" counts only before a number. */
export function markSurahs(normalizedText: string): string {
  return normalizedText
    .replace(/[<>]/g, ' ')
    .replace(SURAH_NUMBER_PATTERN, '<$1>')
    .replace(QURAN_NUMBER_PATTERN, '<$1>')
    .replace(SURAH_NAME_PATTERN, (match, words: string) => markLeadingName(words) ?? match)
    .replace(NAME_BEFORE_VERSE_WORD_PATTERN, (word) => markLeadingName(word) ?? word)
    .replace(NAME_BEFORE_NUMBER_PATTERN, markDistinctiveName);
}
