import { findSurahNumber as findSurahByWords } from '@companion/scripture/references/surah-name-index';
import { splitWords } from '@companion/text/split-words';
import {
  compileReferenceWords,
  NUMBER_LABEL,
  ORDINAL_SUFFIX,
  SPELLED_NUMBER,
} from './reference-syntax';
import { findMatches, getMatchSpan, removeOverlaps, type Span } from '@companion/text/spans';
import { APOSTROPHE, LETTER } from './vocabulary';

export interface SurahMention extends Span {
  /** Undefined for an unknown name and for a number in words. */
  surahNumber: number | undefined;
}

const findSurahNumber = (name: string): number | undefined => findSurahByWords(splitWords(name));

const SURAH_WORD = compileReferenceWords('surahWords');
const NAME_WORD = `${APOSTROPHE}?${LETTER}+(?:(?:-|${APOSTROPHE}){1,2}${LETTER}+)*${APOSTROPHE}?`;
const NAME = `${NAME_WORD}(?: ${NAME_WORD}){0,2}`;

const NUMBERED_PATTERN = new RegExp(
  `${SURAH_WORD}\\s*(?:${NUMBER_LABEL}\\s*)?(?:(\\d+)|${SPELLED_NUMBER})|(\\d+)\\s?${ORDINAL_SUFFIX} ${SURAH_WORD}`,
  'g',
);
const NAMED_PATTERN = new RegExp(`${SURAH_WORD}\\s+(?=(${NAME}))`, 'g');
/** A name with its article, or one that opens a bracket. */
const BARE_NAME_PATTERN = new RegExp(
  `(?<=[(\\[])${NAME}(?=[\\s,،:]+\\d)|(?<!${LETTER})(?=a[a-z]{1,2}-|ال)${NAME_WORD}`,
  'g',
);

/** The pattern cannot tell where a name ends, so this takes the longest one that is known. */
function resolveName(match: RegExpExecArray): SurahMention {
  const words = (match[1] ?? '').split(' ');
  const names = words.map((_word, index) => words.slice(0, index + 1).join(' '));
  const name = names.findLast(findSurahNumber) ?? names[0] ?? '';
  const { start, end } = getMatchSpan(match);
  return { start, end: end + name.length, surahNumber: findSurahNumber(name) };
}

/** Finds a word for "surah" with its number or name. */
export function findLabelledSurahs(foldedText: string): SurahMention[] {
  return removeOverlaps([
    ...findMatches(foldedText, NUMBERED_PATTERN).map((match) => ({
      ...getMatchSpan(match),
      surahNumber: Number(match[1] ?? match[2]) || undefined,
    })),
    ...findMatches(foldedText, NAMED_PATTERN).map(resolveName),
  ]);
}

/** Also finds bare names, which may mean something else: al-Fajr is a prayer too. */
export function findSurahMentions(foldedText: string): SurahMention[] {
  const bareNames = findMatches(foldedText, BARE_NAME_PATTERN)
    .map((match) => ({ ...getMatchSpan(match), surahNumber: findSurahNumber(match[0]) }))
    .filter(({ surahNumber }) => surahNumber);
  return removeOverlaps([...findLabelledSurahs(foldedText), ...bareNames]);
}
