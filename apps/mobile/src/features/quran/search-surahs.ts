import { normalizeArabic } from '@companion/scripture/arabic-normalization';
import { SURAHS, type Surah } from '@companion/scripture/surahs';
import { parseWholeNumber } from './parse-number';

const SURAH_WORD_PATTERN = /^\s*(?:s[ou]+ra(?:h|te?|dda)?|سور[هت])\s+/;
const ARTICLE_PATTERN = /^A[a-z]{1,2}-/;

/** Folds the spellings of a romanized name together, such as "Ya-Sin" and "Yaseen". */
function toSearchKey(name: string): string {
  return normalizeArabic(name)
    .normalize('NFD')
    .toLowerCase()
    .replace(SURAH_WORD_PATTERN, '')
    .replace(/\P{L}|\p{Lm}/gu, '')
    .replace(/ee|y/g, 'i')
    .replace(/[ow]/g, 'u')
    .replace(/e/g, 'a')
    .replace(/q/g, 'k')
    .replace(/(.)\1+/g, '$1')
    .replace(/(.{2}a)h$/, '$1');
}

/** Matches the start of a surah's number or any part of its name. Exact names come first. */
export function searchSurahs(query: string): readonly Surah[] {
  if (query.trim() === '') return SURAHS;

  const typedNumber = parseWholeNumber(query.toLowerCase().replace(SURAH_WORD_PATTERN, ''));
  if (typedNumber !== undefined) {
    return SURAHS.filter(({ number }) => String(number).startsWith(String(typedNumber)));
  }

  const key = toSearchKey(query);
  if (key === '') return [];

  const matches = SURAHS.filter(
    ({ name, arabicName }) =>
      toSearchKey(name).includes(key) || toSearchKey(arabicName).includes(key),
  );
  const exactMatches = matches.filter(({ name }) =>
    [name, name.replace(ARTICLE_PATTERN, '')].map(toSearchKey).includes(key),
  );
  return [...new Set([...exactMatches, ...matches])];
}
