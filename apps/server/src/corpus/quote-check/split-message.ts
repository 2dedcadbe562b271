import { findNamedRefs } from '@companion/scripture/find-named-refs';
import { containsUrduLetter } from '@companion/text/urdu-letters';
import terms from '../quotations/attribution-terms.json';
import { containsTerm, findQuotedSpans } from '../quotations/attributions';
import { ELLIPSIS_PATTERN, foldWords } from '../quotations/normalize-wording';
import { listScriptLanguages } from './source-match';
import { findPhraseSpans, listRequiredWords, type Word } from './words';

/** Too many pairs of words occur somewhere in the collections by chance. */
export const MIN_WORD_COUNT = 3;
// Estimates, from "Narrated by al-Bukhari, Book 2, Hadith 13" and from an introduction that names
// a companion and the Prophet.
const MAX_CITATION_WORD_COUNT = 8;
const MAX_INTRODUCTION_WORD_COUNT = 14;

/** A line's words after its last sentence, quotation or dash. */
const LAST_CLAUSE_PATTERN = /(?<=^|[.!?۔।"”»﴾﴿}–—]| -)(?:(?! -)[^.!?۔।"”»﴾﴿}–—\n]){1,80}\.?$/gm;
const BRACKETED_END_PATTERN = /[([][^()[\]\n]{1,80}[)\]][ .]{0,3}$/gm;
const FIRST_CLAUSE_PATTERN = /^(?:[^:?؟.۔।"“«﴿﴾{]|\.(?!\s))+(?:[:?؟]|(?=["“«﴿﴾{]))/;
/** Chat markup and dashes at either end of a text. */
const DECORATION_PATTERN = /^[\s*_>–—-]+|(?<![\s*_–—-])[\s*_–—-]+$/g;
const RECITATION_FORMULA_PATTERN = new RegExp(
  ` (?:${terms.recitationFormulas.map(foldWords).join('|')})(?= )`,
  'g',
);

export function isCheckable(text: string): boolean {
  return listRequiredWords(text).length >= MIN_WORD_COUNT;
}

function selectCheckable(texts: string[]): string[] {
  return texts.map((text) => text.replace(DECORATION_PATTERN, '')).filter(isCheckable);
}

function isCitation(text: string): boolean {
  const keys = listRequiredWords(text).map(({ key }) => key);
  if (keys.length === 0 || keys.length > MAX_CITATION_WORD_COUNT) return false;
  // Among other words, "Muslim" is rarely the collection.
  const isMuslim = /^(?:muslim|مسلم|মুসলিম)\d*$/.test(keys.join(''));
  const hasNumberedRef = /\p{N}/u.test(text) && findNamedRefs(text).length > 0;
  return isMuslim || hasNumberedRef || containsTerm(text, 'hadithSources');
}

/** Replaces citations, and the formulas around a recitation, by paragraph breaks. */
function removeCitationsAndFormulas(message: string): string {
  const removeCitation = (text: string): string => (isCitation(text) ? '\n\n' : text);
  let text = message
    .replace(BRACKETED_END_PATTERN, removeCitation)
    .replace(LAST_CLAUSE_PATTERN, removeCitation);
  for (const { start, end } of findPhraseSpans(text, RECITATION_FORMULA_PATTERN).reverse()) {
    text = `${text.slice(0, start)}\n\n${text.slice(end)}`;
  }
  return text;
}

/** Arabic and Urdu share a script, so they are told apart by the line. */
function detectScript(text: string, { key, start }: Word): string | undefined {
  const [language] = listScriptLanguages(key);
  const [line = ''] = text.slice(text.lastIndexOf('\n', start) + 1).split('\n', 1);
  return language === 'ar' && containsUrduLetter(line) ? 'ur' : language;
}

function splitAtScriptChanges(text: string): string[] {
  const words = listRequiredWords(text).filter(({ key }) => /\p{L}/u.test(key));
  const offsets = words.flatMap((word, index) => {
    const previousWord = words[index - 1];
    if (!previousWord) return 0;
    if (detectScript(text, previousWord) === detectScript(text, word)) return [];
    // Closing punctuation stays with the previous word, and opening punctuation with this one.
    return previousWord.end + text.slice(previousWord.end, word.start).search(/\S*$/);
  });
  return offsets.map((offset, index) => text.slice(offset, offsets[index + 1]));
}

/** Returns the paragraphs of a forwarded message, each in one script and without its citation. */
export function splitMessage(message: string): string[] {
  const paragraphs = selectCheckable(
    removeCitationsAndFormulas(message)
      .split(/\n\s*\n/)
      .flatMap(splitAtScriptChanges),
  );
  return paragraphs.length > 0 ? paragraphs : [message.trim()];
}

function removeIntroductions(text: string): string {
  const [clause = ''] = FIRST_CLAUSE_PATTERN.exec(text) ?? [];
  const isIntroduction =
    containsTerm(clause, 'speech') &&
    listRequiredWords(clause).length <= MAX_INTRODUCTION_WORD_COUNT;
  return isIntroduction ? removeIntroductions(text.slice(clause.length)) : text;
}

/** Returns the words in quotation marks, or else those after an introduction, or else nothing. */
export function listQuotedParts(paragraph: string): string[] {
  const quotedParts = selectCheckable(
    findQuotedSpans(paragraph).map(({ start, end }) => paragraph.slice(start + 1, end - 1)),
  );
  if (quotedParts.length > 0) return quotedParts;
  return selectCheckable([removeIntroductions(paragraph)]).filter((part) => part !== paragraph);
}

/** Splits at line breaks and ellipses. Returns nothing when `text` has neither. */
export function listLines(text: string): string[] {
  const lines = text.split('\n').flatMap((line) => line.split(ELLIPSIS_PATTERN));
  return lines.length > 1 ? selectCheckable(lines.map(removeIntroductions)) : [];
}
