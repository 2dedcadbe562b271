import { setImmediate } from 'node:timers/promises';
import { getImlaiVerses } from '@companion/scripture/quran-imlai-text';
import { getArabicVerses, getTranslatedVerses } from '@companion/scripture/quran-text';
import { formatQuranRef, parseQuranRef, type VerseRange } from '@companion/scripture/source-ref';
import { getVerseKey } from '@companion/scripture/verse-ids';
import type { Database } from '../../database/database';
import type { QuotationVerifier } from '../quotations';
import { analyzeTexts, extractNativeTerms } from '../text-analysis/analyze-text';
import type { VerseMatcher } from '../verse-matching';
import { alignWords, type WordPair } from './align-words';
import { searchTopIds } from './search-top-ids';
import {
  createSourceMatch,
  getSourceSpan,
  hasDifferentWords,
  MIN_CLOSE_SIMILARITY,
  type SourceMatch,
  type TextLanguage,
} from './source-match';
import { hasVowelConflict } from './vowel-conflict';
import { splitQuotationWords, splitQuranWords, splitSourceWords } from './words';

export interface QuoteSources extends QuotationVerifier, VerseMatcher {
  database: Database;
}

/** Consecutive verses, one to a line. */
interface VerseRangeText extends VerseRange {
  text: string;
  language: TextLanguage;
}

/** An estimate. A verse that shares most words of a quotation ranks among the first few. */
const CANDIDATE_COUNT = 8;

/** Returns `range` in each script of `language`, with at least `margin` characters on each side. */
function listRangeTexts(
  range: VerseRange,
  language: TextLanguage,
  margin: number,
): VerseRangeText[] {
  const { surahNumber } = range;
  const editions =
    language === 'ar'
      ? [getArabicVerses(surahNumber), getImlaiVerses(surahNumber)]
      : [getTranslatedVerses(surahNumber, language)];
  return editions.map((verses) => {
    const joinVerses = (first: number, last: number): string =>
      verses
        .slice(first - 1, last)
        .map((verse) => verse.replaceAll('\n', ' '))
        .join('\n');
    let { firstVerse, lastVerse } = range;
    while (firstVerse > 1 && joinVerses(firstVerse, range.firstVerse - 1).length < margin)
      firstVerse -= 1;
    while (lastVerse < verses.length && joinVerses(range.lastVerse + 1, lastVerse).length < margin)
      lastVerse += 1;
    return {
      surahNumber,
      firstVerse,
      lastVerse,
      language,
      text: joinVerses(firstVerse, lastVerse),
    };
  });
}

/** `hasExactLetters` says that `text` is known to differ from `rangeText` in spelling at most. */
function matchRangeText(
  text: string,
  rangeText: VerseRangeText,
  hasExactLetters: boolean,
): SourceMatch[] {
  const isArabic = rangeText.language === 'ar';
  const alignment = alignWords(
    isArabic ? splitQuranWords(text) : splitQuotationWords(text),
    isArabic ? splitQuranWords(rangeText.text) : splitSourceWords(rangeText.text),
    hasExactLetters ? 0 : MIN_CLOSE_SIMILARITY,
  );
  if (!alignment) return [];

  const getVerseNumber = (offset: number): number =>
    rangeText.firstVerse + rangeText.text.slice(0, offset).split('\n').length - 1;
  const sharedSpan = getSourceSpan(
    alignment.pairs.filter(({ quoted, source }) => quoted?.stem === source?.stem),
  );
  const firstVerse = getVerseNumber(sharedSpan.start);
  const lastVerse = getVerseNumber(sharedSpan.end);
  const ref = formatQuranRef(hasExactLetters ? rangeText : { ...rangeText, firstVerse, lastVerse });
  // Words that were added at an edge have no counterpart in the neighbouring verse.
  const pairs = alignment.pairs.map((pair) => {
    const verseNumber = pair.source ? getVerseNumber(pair.source.start) : firstVerse;
    return verseNumber < firstVerse || verseNumber > lastVerse ? { quoted: pair.quoted } : pair;
  });

  function isDifferent(pair: WordPair): boolean {
    const { quoted, source } = pair;
    if (!hasExactLetters && hasDifferentWords(pair)) return true;
    if (!isArabic || !quoted || quoted.key !== source?.key) return false;
    return hasVowelConflict(
      text.slice(quoted.start, quoted.end),
      rangeText.text.slice(source.start, source.end),
    );
  }

  return [createSourceMatch(text, { ...rangeText, ref }, { ...alignment, pairs }, isDifferent)];
}

async function findSimilarRanges(
  { database, findVerseMatches }: QuoteSources,
  text: string,
  language: TextLanguage,
): Promise<VerseRange[]> {
  const terms =
    language === 'en'
      ? (await analyzeTexts(database, [text]))(text).terms
      : extractNativeTerms(text, language);
  const ids = await searchTopIds(database, `quran-${language}`, terms, CANDIDATE_COUNT);
  // The postings have only the imla'i spelling, and the verse matcher reads every script.
  const verseMatches = language === 'ar' ? await findVerseMatches(text) : [];
  return [
    ...verseMatches.slice(0, CANDIDATE_COUNT).flatMap(({ ref }) => parseQuranRef(ref) ?? []),
    ...ids.map((id) => {
      const { surahNumber, verseNumber } = getVerseKey(id + 1);
      return { surahNumber, firstVerse: verseNumber, lastVerse: verseNumber };
    }),
  ];
}

function findExactRanges(
  sources: QuoteSources,
  text: string,
  language: TextLanguage,
): VerseRange[] {
  const refs =
    language === 'ar'
      ? sources.findExactRefs(text)
      : sources.verifyQuotation({ text, kind: 'quran' }).refs;
  return refs.slice(0, CANDIDATE_COUNT).flatMap((ref) => parseQuranRef(ref) ?? []);
}

/** Returns the verse ranges whose text in `language` is close to `text`. */
export async function matchQuran(
  sources: QuoteSources,
  text: string,
  language: TextLanguage,
): Promise<SourceMatch[]> {
  const exactRanges = findExactRanges(sources, text, language);
  const isKnownWording = exactRanges.length > 0;
  const ranges = isKnownWording ? exactRanges : await findSimilarRanges(sources, text, language);
  const matches: SourceMatch[] = [];
  for (const range of ranges) {
    await setImmediate();
    const [closestScriptMatch] = listRangeTexts(range, language, isKnownWording ? 0 : text.length)
      .flatMap((rangeText) => matchRangeText(text, rangeText, isKnownWording && language === 'ar'))
      .sort((first, second) => second.similarity - first.similarity);
    if (closestScriptMatch) matches.push(closestScriptMatch);
  }
  return matches;
}
