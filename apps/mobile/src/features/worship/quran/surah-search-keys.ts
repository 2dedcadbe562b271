import { normalizeArabic } from '@companion/scripture/arabic-normalization';

/** Such as "Surah ", "sourate ", "suratul ", "surah-e-" and their Arabic and Bengali forms. */
const SURAH_WORD_PATTERN =
  /^(?:s[ou]+ra(?:h|te?|tul|dda)?(?:[\s-]+[ei])?|سور[هت]|স(?:ু|ূ)রা)(?:[\s-]+|$)/;
/** Such as "al-", "el ", "ash-" and "asy-". In Arabic script the article is joined to its noun. */
const ARTICLE_PATTERN = /^(?:[aeu][cdlnrstz][hy]?|আ[তদনযরলশস])[\s-]+|^ال/;

export interface SearchKeys {
  /** The name with and without its article. "Ya-Sin" and "Yaseen" have the same spellings. */
  spellings: string[];
  /** The consonants alone, on which "Al-Kawthar" and "Kausar" agree. */
  skeleton: string;
}

function toSpelling(name: string): string {
  return name
    .replace(/[^\p{Ll}\p{Lo}\u09be-\u09cc]/gu, '') // The range holds the Bengali vowel signs.
    .replace(/ch|sy/g, 'sh') // French and Malay
    .replace(/x/g, 'h') // Somali
    .replace(/ee|y/g, 'i')
    .replace(/[ow]/g, 'u')
    .replace(/e/g, 'a')
    .replace(/q/g, 'k')
    .replace(/(.)\1+/g, '$1')
    .replace(/(.{2}a)h$/, '$1');
}

function toSkeleton(spelling: string): string {
  return spelling
    .replace(/t[hs]/g, 's')
    .replace(/d[hz]|z/g, 'd')
    .replace(/[aiucا\u09be-\u09cc]/g, '') // Somali writes the letter ayn as "c".
    .replace(/(.)\1+/g, '$1');
}

/** Lower-cases `name`, folds its Arabic letters and removes a leading word for "surah". */
export function normalizeSurahName(name: string): string {
  return normalizeArabic(name).trim().toLowerCase().replace(SURAH_WORD_PATTERN, '');
}

export function createSearchKeys(name: string): SearchKeys {
  const fullName = normalizeSurahName(name).normalize('NFD');
  const bareSpelling = toSpelling(fullName.replace(ARTICLE_PATTERN, ''));
  return {
    spellings: [toSpelling(fullName), bareSpelling].filter((spelling) => spelling !== ''),
    skeleton: toSkeleton(bareSpelling),
  };
}
