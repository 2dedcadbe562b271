import { MUSHAF_SCRIPTS, type MushafScript } from '@companion/scripture/mushaf-format';
import { formatVerseKey } from '@companion/scripture/verse-ids';
import { splitVerseWords } from '@companion/scripture/verse-words';
import {
  readCorpusFile,
  verseFileSchema,
} from '../../../apps/server/src/corpus/import/corpus-files';
import { listPageWords, readMushafPages } from '../../generate/quran/mushaf-sources';
import { matchesTanzilWord } from '../compare-mushaf-words';
import type { ContentCheck } from '../content-check';
import conventions from '../mushaf-conventions.json';
import { removeBasmalaPrefix } from '../verify-arabic-text';

/** `key` is "surah:verse:word", all from 1. */
interface KeyedWord {
  key: string;
  text: string;
}

function readTanzilWords(corpusDirectory: string): KeyedWord[] {
  const surahs = readCorpusFile(corpusDirectory, 'tanzil/uthmani.json', verseFileSchema);
  return surahs.flatMap((verses, surahIndex) =>
    verses.flatMap((verse, verseIndex) => {
      const verseKey = `${surahIndex + 1}:${verseIndex + 1}`;
      const words = splitVerseWords(removeBasmalaPrefix(verse.text, surahIndex + 1, verseIndex));
      // Both mushaf texts count the name that ends this verse as one word.
      if (verseKey === '37:130') words.push(words.splice(-2).join(' '));
      return words.map((text, wordIndex) => ({ key: `${verseKey}:${wordIndex + 1}`, text }));
    }),
  );
}

/** Reads through the page layout, so that a word that it drops or repeats is found too. */
function readMushafWords(script: MushafScript, corpusDirectory: string): KeyedWord[] {
  return readMushafPages(script, corpusDirectory)
    .flatMap(listPageWords)
    .flatMap(({ text, verseId, wordIndex }) =>
      wordIndex === undefined ? [] : { key: `${formatVerseKey(verseId)}:${wordIndex + 1}`, text },
    );
}

function verifyWords(script: MushafScript, words: KeyedWord[], tanzilWords: KeyedWord[]): string[] {
  const missingWord = tanzilWords.find(({ key }, index) => words[index]?.key !== key);
  if (missingWord || words.length !== tanzilWords.length)
    return [`${script} differs from Tanzil in its word count at ${missingWord?.key ?? 'the end'}`];

  const conventionKeys = Object.values<string[]>(conventions[script]).flat();
  return words.flatMap(({ key, text }, index) => {
    const tanzilText = tanzilWords[index]?.text ?? '';
    const isMatch = matchesTanzilWord(text, words[index + 1]?.text ?? '', tanzilText);
    if (isMatch || conventionKeys.includes(key)) return [];
    return `${script} word ${key} is ${text}, and Tanzil has ${tanzilText}`;
  });
}

export const verifyContent: ContentCheck = ({ corpusDirectory }) => {
  const tanzilWords = readTanzilWords(corpusDirectory);
  return {
    counts: { scripts: MUSHAF_SCRIPTS.length, words: tanzilWords.length },
    failures: MUSHAF_SCRIPTS.flatMap((script) =>
      verifyWords(script, readMushafWords(script, corpusDirectory), tanzilWords),
    ),
  };
};
