import { convertLocalDigits } from '@companion/contracts/local-digits';
import { normalizeArabic } from './arabic-normalization';

const LATIN_DIACRITIC_PATTERN = /[\u0300-\u036f]/g;

/** Folds case, diacritics, digits and Arabic letter variants. Punctuation stays. */
export function foldCharacters(text: string): string {
  const decomposedText = normalizeArabic(text).toLowerCase().normalize('NFD');
  return convertLocalDigits(decomposedText.replace(LATIN_DIACRITIC_PATTERN, ''));
}
