import { findReferences } from './find-references';
import { SURAH_NAMES } from './references/surah-name-index';
import { createSkeletonKey, listSpellingKeys } from './references/surah-name-keys';
import { tokenizeText } from './references/tokenize';
import { isListedPhrase } from './references/vocabulary';
import { SURAHS, type Surah } from './surahs';

/** With fewer consonants ordinary words match names, as "mercy" would match Maryam. */
const MIN_SKELETON_LENGTH = 3;

export interface SurahSearchResult {
  /** Best match first. */
  surahs: readonly Surah[];
  /** The verse that the query names. Every surah of the result has it. */
  verseNumber?: number;
}

function filterSurahs(isMatch: (spellingKeys: [string, string]) => boolean): Surah[] {
  return SURAH_NAMES.filter(({ spellingKeys }) => isMatch(spellingKeys)).map(({ surah }) => surah);
}

function searchSkeletons(key: string): Surah[] {
  if (key.length < MIN_SKELETON_LENGTH) return [];
  const exactMatches = filterSurahs(([, bareKey]) => createSkeletonKey(bareKey) === key);
  return [
    ...exactMatches,
    ...filterSurahs(([, bareKey]) => createSkeletonKey(bareKey).startsWith(key)),
  ];
}

/** Matches any part of a name. When no spelling matches, it compares consonants only. */
function searchNames(name: string): Surah[] {
  const [fullKey, bareKey] = listSpellingKeys(name);
  const matches = [fullKey, bareKey].flatMap((key) =>
    filterSurahs((spellingKeys) => spellingKeys.some((spellingKey) => spellingKey.includes(key))),
  );
  return matches.length > 0 ? matches : searchSkeletons(createSkeletonKey(bareKey));
}

function selectVerse(surahs: readonly Surah[], verseNumber: number): SurahSearchResult {
  const hasVerse = ({ verseCount }: Surah): boolean =>
    verseNumber >= 1 && verseNumber <= verseCount;
  return { surahs: surahs.filter(hasVerse), verseNumber };
}

/** Reads a search field: "18", "kah", "Kahf 10", "2.255", "Ayat al-Kursi". Blank matches all. */
export function searchSurahs(query: string): SurahSearchResult {
  // Metro evaluates the parser and its tables on first use, so a blank query does not load them.
  if (query.trim() === '') return { surahs: SURAHS };

  const references = findReferences(`surah ${query}`).filter((item) => 'surahNumber' in item);
  const reference = references.find(({ kind }) => kind !== 'surah') ?? references[0];
  const namedSurahs = SURAHS.filter(({ number }) => number === reference?.surahNumber);
  if (reference?.surahNumber !== undefined && reference.kind !== 'surah')
    return selectVerse(namedSurahs, reference.firstVerse);

  const tokens = tokenizeText(query);
  const digits = tokens.find(({ type }) => type === 'number')?.text;
  const words = tokens.filter(({ type }) => type === 'word').map(({ text }) => text);
  const name = words.filter((word) => !isListedPhrase('surahWords', [word])).join(' ');
  if (name !== '') {
    const surahs = [...new Set([...namedSurahs, ...searchNames(name)])];
    return digits && namedSurahs.length === 0 ? selectVerse(surahs, Number(digits)) : { surahs };
  }
  if (digits) {
    const prefix = String(Number(digits));
    return { surahs: SURAHS.filter(({ number }) => String(number).startsWith(prefix)) };
  }
  return { surahs: words.length === tokens.length ? SURAHS : [] };
}
