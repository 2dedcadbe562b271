import { normalizeArabic } from './arabic-normalization';
import { convertLocalDigits } from './local-digits';

const APOSTROPHE_PATTERN = /[‘’`´ʼʾʿ]/g;
const LATIN_DIACRITIC_PATTERN = /[\u0300-\u036f]/g;
/** NFKC expands "ﷺ" and "ﷻ" into phrases, which must not join the adjacent words. */
const PHRASE_LIGATURE_PATTERN = /[\ufdfa\ufdfb]/g;

/** Latin letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ə: 'a',
  ǝ: 'a',
};
const SPECIAL_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/**
 * Folds case, Latin and Arabic diacritics, letter variants, apostrophes and digits, and removes
 * invisible characters. Punctuation and Bengali vowel signs stay. The result is in NFD.
 */
export function foldText(text: string): string {
  const spacedText = text.replace(APOSTROPHE_PATTERN, "'").replace(PHRASE_LIGATURE_PATTERN, ' $& ');
  return convertLocalDigits(normalizeArabic(spacedText))
    .toLowerCase()
    .normalize('NFD')
    .replace(LATIN_DIACRITIC_PATTERN, '')
    .replace(SPECIAL_LETTER_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter);
}
