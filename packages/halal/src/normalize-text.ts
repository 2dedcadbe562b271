import { foldText } from '@companion/text/fold-text';

/** Allergen markup, soft hyphens, the Arabic tatweel, and zero-width, direction and emoji controls. */
const INVISIBLE_PATTERN =
  /(?<!\s)_|_(?!\s)|[\u00ad\u0640\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\ufe0f/g;
const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u0085\u2028\u2029]|<br ?\/?>|<\/(?:li|p)>/gi;
const HTML_BULLET_PATTERN = /&(?:bull|middot);/g;
const HTML_PATTERN = /&(?:[a-z]{2,6}|#\d{2,4});|<\/?[a-z]{1,6} ?\/?>/g;
const ASCII_WORD_PATTERN = /^[a-z0-9]*$/;
const BENGALI_NUKTA = '\u09bc';

/** Only the accents tell "pâté" (meat) from "pâte" (dough). A plain "pate" can be either. */
const ACCENT_SENSITIVE_WORDS = new Map([
  ...['pâté', 'pâtés', 'paté', 'patés'].map((word) => [word, 'pâté'] as const),
  ...['pâte', 'pâtes', 'pates'].map((word) => [word, 'pâte'] as const),
]);
const RUSSIAN_ADJECTIVE_PATTERN = /^([а-я]{4,})(?:ая|яя|ое|ее|ыи|ии|ои|ые|ие|ого|ому|ых)$/;

/** Unicode encodes the digits of every script as a run from zero to nine. */
function convertDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let zeroCodePoint = codePoint;
  while (/\p{Nd}/u.test(String.fromCodePoint(zeroCodePoint - 1))) zeroCodePoint--;
  return String((codePoint - zeroCodePoint) % 10);
}

/** Removes markup and unifies digits, line breaks and full-width forms. The result can be displayed. */
export function cleanLabelText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(HTML_BULLET_PATTERN, '•')
    .replace(HTML_PATTERN, ' ')
    .replace(/[^\P{Nd}0-9]/gu, convertDigit);
}

/** Folds case, diacritics, letter variants and common endings, for labels and vocabulary alike. */
export function normalizeWord(word: string): string {
  let folded = word.toLowerCase();
  const accentedWord = ACCENT_SENSITIVE_WORDS.get(folded);
  if (accentedWord) return accentedWord;
  if (!ASCII_WORD_PATTERN.test(folded)) {
    folded = foldText(folded)
      .replaceAll(BENGALI_NUKTA, '')
      .normalize('NFC')
      .replace(RUSSIAN_ADJECTIVE_PATTERN, '$1');
  }
  // Short words keep their "s", so that "sans" stays distinct from "San".
  const isPlural = folded.length > 4 && folded.endsWith('s') && !folded.endsWith('ss');
  return isPlural ? folded.slice(0, -1) : folded;
}
