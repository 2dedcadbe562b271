import { SURAHS } from '@companion/scripture/surahs';
import { foldRomanization, splitWords } from '@companion/text/split-words';
import { BENGALI_GENITIVE } from './phrase-pattern';
import referenceNames from './reference-names.json';

const ARTICLE_PATTERN = /^(?:(?:a[dlnrstz]|ash|adh|el|ul) |ال)/;

/** Gives "Al-Baqara", "baqarah" and "el Baqara" one key. */
function getNameKey(name: string): string {
  const words = splitWords(name).join(' ');
  return foldRomanization(words.replace(ARTICLE_PATTERN, '').replaceAll(' ', ''));
}

const SURAH_NUMBERS_BY_KEY = new Map([
  ...SURAHS.flatMap(({ number, name, arabicName }) =>
    [name, name.replaceAll('-', ''), arabicName].map(
      (variant) => [getNameKey(variant), number] as const,
    ),
  ),
  ...Object.entries(referenceNames.surahAliases).flatMap(([number, aliases]) =>
    aliases.map((alias) => [getNameKey(alias), Number(number)] as const),
  ),
]);

/** Bengali attaches its genitive ending to the name: "বাকারার". */
const BENGALI_GENITIVE_PATTERN = new RegExp(`${BENGALI_GENITIVE}$`);

export function findSurahNumber(name: string): number | undefined {
  const key = getNameKey(name);
  return (
    SURAH_NUMBERS_BY_KEY.get(key) ??
    SURAH_NUMBERS_BY_KEY.get(key.replace(BENGALI_GENITIVE_PATTERN, ''))
  );
}
