import { normalizeArabic } from '@companion/scripture/arabic-normalization';

/** The generated city list holds these rows in descending order of population. */
export type CityRow = [
  name: string,
  region: string,
  countryCode: string,
  latitude: number,
  longitude: number,
  timeZone: string,
  population: number,
];

/**
 * The search keys that share a first letter. Each field has "<key>\t<row index>" between newlines, in
 * row order, so a substring search finds the largest matching cities first.
 */
export interface NameIndex {
  primaryNames: string;
  alternateNames: string;
}

/** Latin letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = { ı: 'i', ł: 'l', ø: 'o', đ: 'd', ß: 'ss' };

/** Keeps only letters, without case, diacritics or the differences of Arabic and Urdu keyboards. */
export function toCitySearchKey(name: string): string {
  return normalizeArabic(name)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[ıłøđß]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/[^\p{Ll}\p{Lo}\u09be-\u09cc]/gu, ''); // The range holds the Bengali vowel signs.
}
