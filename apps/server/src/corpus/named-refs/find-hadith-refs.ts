import {
  createPhraseSource,
  GENITIVE_WORD,
  LIST_SEPARATOR,
  NOT_A_COUNT,
  NUMBER_WORDS,
  SEPARATOR,
} from './phrase-pattern';
import referenceNames from './reference-names.json';

/** "6018", "6,018", "376c", or "376 c" at the end of a clause. */
const NUMBER = String.raw`(\d[,. ]\d{3}|\d{1,4})([a-z]| [a-z](?=$|[?.,)]))?(?![\p{L}\d])${NOT_A_COUNT}`;
const NUMBER_PATTERN = new RegExp(NUMBER, 'gu');
/** "1:2:8" and "1/234" count volumes, books or pages, which the corpus does not record. */
const COMPOUND_NUMBER = String.raw`\d+(?: ?[:/] ?\d+)+`;
/** In "I am Muslim, 19", the word names a person. */
const NOT_A_PERSON = `(?<!${createPhraseSource(referenceNames.wordsBeforePerson)}[ -])`;
const TITLE_WORDS = `(?:${createPhraseSource(referenceNames.titleWords)}[ -]){0,2}`;

const COMPOUND_CITATION_PATTERN = new RegExp(
  `${createPhraseSource(Object.values(referenceNames.collections).flat())}${SEPARATOR}${COMPOUND_NUMBER}`,
  'gu',
);

const CITATION_PATTERNS = Object.entries(referenceNames.collections).flatMap(
  ([collection, names]) => {
    const name = createPhraseSource(names);
    return [
      // "Bukhari, hadith no. 1", "Bukhari 1 and 2"
      `${NOT_A_PERSON}${name}${SEPARATOR}${NUMBER_WORDS}(?<numbers>${NUMBER}(?:${LIST_SEPARATOR}${NUMBER}(?! ?: ?\\d))*)`,
      // "hadith 1 of Sahih al-Bukhari"
      `${createPhraseSource(referenceNames.numberWords)}${SEPARATOR}(?<numbers>${NUMBER}) ${GENITIVE_WORD} ${TITLE_WORDS}${name}`,
    ].map((source) => ({ collection, pattern: new RegExp(source, 'gu') }));
  },
);

/** Without this step, "Bukhari 2:13" would name both hadith 2 and verse 2:13. */
export function removeCompoundCitations(normalizedText: string): string {
  return normalizedText.replace(COMPOUND_CITATION_PATTERN, ' ');
}

/** A result may name no existing hadith. */
export function findHadithRefs(normalizedText: string): string[] {
  return CITATION_PATTERNS.flatMap(({ collection, pattern }) =>
    [...normalizedText.matchAll(pattern)]
      .flatMap(({ groups }) => [...(groups?.numbers ?? '').matchAll(NUMBER_PATTERN)])
      .map(
        ([, digits = '', letter = '']) =>
          `${collection}:${Number(digits.replace(/\D/g, ''))}${letter.trim()}`,
      ),
  );
}
