import type { TextLanguage } from './languages';

const BENGALI_DIGITS = '০১২৩৪৫৬৭৮৯';
/** A run of printable ASCII characters other than the space. */
const ASCII_TOKEN_PATTERN = /[!-~]+/g;

/**
 * Writes the numbers of a Bengali `text` in Bengali digits; the other languages use ASCII digits.
 * A token that holds a Latin letter, such as "E471" or a URL, is an identifier and keeps its digits.
 */
export function localizeDigits(text: string, language: TextLanguage): string {
  if (language !== 'bn') return text;
  return text.replace(ASCII_TOKEN_PATTERN, (token) =>
    /[a-z]/i.test(token)
      ? token
      : token.replace(/\d/g, (digit) => BENGALI_DIGITS.charAt(Number(digit))),
  );
}
