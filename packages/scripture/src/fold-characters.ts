import { normalizeArabic } from './arabic-normalization';

const LATIN_DIACRITIC_PATTERN = /[\u0300-\u036f]/g;
/** Arabic-Indic, Urdu and Bengali digits, each from 0 to 9. */
const OTHER_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹০১২৩৪৫৬৭৮৯';
const OTHER_DIGIT_PATTERN = new RegExp(`[${OTHER_DIGITS}]`, 'g');

/** Folds case, diacritics, digits and Arabic letter variants. Punctuation stays. */
export function foldCharacters(text: string): string {
  return normalizeArabic(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(LATIN_DIACRITIC_PATTERN, '')
    .replace(OTHER_DIGIT_PATTERN, (digit) => String(OTHER_DIGITS.indexOf(digit) % 10));
}
