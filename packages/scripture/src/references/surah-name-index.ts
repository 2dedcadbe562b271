import alternateNames from '../../content/surah-names/alternate-names.json';
import { getSurahName } from '../surah-names';
import { SURAHS, type Surah } from '../surahs';
import { createSoundKey, listSpellingKeys } from './surah-name-keys';
import { tokenizeText } from './tokenize';
import { listBaseForms } from './vocabulary';

/** Other titles in use, and the spellings that the name keys do not fold. */
const ALTERNATE_NAMES_BY_NUMBER: Record<string, string[]> = alternateNames;

export const SURAH_NAMES: { surah: Surah; name: string; spellingKeys: [string, string] }[] =
  SURAHS.flatMap((surah) =>
    [
      surah.name,
      surah.arabicName,
      getSurahName(surah, 'bn'),
      ...(ALTERNATE_NAMES_BY_NUMBER[surah.number] ?? []),
    ].map((name) => {
      const words = tokenizeText(name).map(({ text }) => text);
      return { surah, name, spellingKeys: listSpellingKeys(words.join(' ')) };
    }),
  );

const SURAH_NUMBERS_BY_SOUND_KEY = new Map(
  SURAH_NAMES.flatMap(({ surah, spellingKeys }) =>
    spellingKeys.map((key) => [createSoundKey(key), surah.number] as const),
  ),
);

/** `words` must be a whole name, as `tokenizeText` gives it. */
export function findSurahNumber(words: string[]): number | undefined {
  return listBaseForms(words.join(' '))
    .flatMap(listSpellingKeys)
    .map((key) => SURAH_NUMBERS_BY_SOUND_KEY.get(createSoundKey(key)))
    .find((surahNumber) => surahNumber !== undefined);
}
