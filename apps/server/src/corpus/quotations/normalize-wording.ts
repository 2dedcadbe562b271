import { foldText } from '@companion/text/fold-text';
import { createCharacterMapper } from './map-characters';

/** Formulas of respect, in normalized form, that editions and writers add or omit freely. */
const HONORIFICS = [
  'صلي الله عليه (?:واله )?وسلم',
  'رضي الله عنه(?:ما|ا|م)?',
  'عليه (?:الصلاه و)?السلام',
  'عز وجل',
  '(?:تبارك و|سبحانه و)?تعالي',
  '(?:may )?(?:allahs )?peace (?:and blessings )?(?:of allah )?be upon him',
  'may allah be pleased with (?:him|her|them)',
  'sallallahu ala[iy]hi wa ?sallam',
  'pbuh',
  's a w',
  's ?w ?t',
];
export const HONORIFIC_PATTERN = new RegExp(` (?:${HONORIFICS.join('|')})(?= )`, 'g');

/** Arabic "and" and "so", which attach to the next word and vary between narrations. */
const CONJUNCTION_PATTERN = / [وف]+(?=\S)/g;
/** "He said", with which narrators interrupt the speech that they report. */
const NARRATION_PATTERN = / قال(?= )/g;

export const ELLIPSIS_PATTERN = /…|\.(?: ?\.){2,}/;
/** A translator's insertion, which a quotation may keep or omit. */
export const INSERTION_PATTERN = /\[[^\]]*\]|\([^)]*\)/g;

/** Folds a text, removes its apostrophes and turns other punctuation into spaces. */
export const foldWords = createCharacterMapper((character) =>
  foldText(character)
    .replaceAll("'", '')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, ' '),
);

/** Returns the words of `text` in any language, each followed and preceded by one space. */
export function normalizeWording(text: string): string {
  return foldWords(` ${text} `)
    .replace(/ {2,}/g, ' ')
    .replace(HONORIFIC_PATTERN, '')
    .replace(CONJUNCTION_PATTERN, ' ')
    .replace(NARRATION_PATTERN, '');
}

/** The distinct words of `text`, as terms of the `wording-<language>` postings. */
export function listWordingTerms(text: string): string[] {
  return [...new Set(normalizeWording(text).split(' '))].filter((term) => term !== '');
}
