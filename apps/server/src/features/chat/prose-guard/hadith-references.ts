import referenceNames from '../../../../../../packages/scripture/content/references/titles.json';
import {
  compileReferenceWords,
  NOT_AFTER_QUANTITY_PREFIX,
  NOT_BEFORE_UNIT,
  NUMBER_LABEL,
  type Reference,
} from './reference-syntax';
import { findMatches, getMatchSpan } from '@companion/text/spans';
import { compilePhrases, VOCABULARIES } from './vocabulary';

const TITLE_WORD = compileReferenceWords('titleWords');
const NAME = compilePhrases([
  ...Object.values(referenceNames.collections).flat(),
  ...VOCABULARIES.flatMap(({ otherCollections }) => otherCollections),
]);
const TITLE = `(?:${TITLE_WORD}\\s+)?(?:a[lnt][ -])?${NAME}`;
const SEPARATOR = '[\\s,،:#]';
const NUMBER = `\\d+[a-z]?(?![a-z])${NOT_BEFORE_UNIT}`;
const LABELS = `(?:${NUMBER_LABEL}${SEPARATOR}*)`;
const NUMBERS = `${LABELS}{0,3}${NUMBER}(?:(?:${SEPARATOR}+${LABELS}{1,2}|/)${NUMBER}|[,،] ?${NUMBER}(?=[,،;.)\\]]))*`;

/** "Bukhari 1", "Bukhari (no. 1)", "Bukhari, book 2, hadith 13", "hadith 1 of Bukhari", "malik:1" */
const REFERENCE_PATTERN = new RegExp(
  [
    `${NOT_AFTER_QUANTITY_PREFIX}${TITLE}(?:${SEPARATOR}*${NUMBERS}|\\s?\\(${NUMBERS}\\)|\\s\\d+(?:[:.]\\d+)+)`,
    `${LABELS}{1,2}${NUMBER},?(?: [a-z]{1,5}){0,2} ${TITLE}(?!${SEPARATOR}*\\d)`,
    `${compilePhrases(Object.keys(referenceNames.collections))}:${NUMBER}`,
    // Names no collection, so it can never be resolved.
    `${compileReferenceWords('hadithWords')} ${LABELS}?${NUMBER}`,
  ].join('|'),
  'g',
);

const COLLECTION_PATTERNS = Object.entries(referenceNames.collections).map(
  ([collection, names]) => ({
    collection,
    pattern: new RegExp(compilePhrases([collection, ...names])),
  }),
);

/** Other collections, and numbering by book or volume, cannot be resolved. */
function resolveRefs(text: string): string[] {
  const collection = COLLECTION_PATTERNS.find(({ pattern }) => pattern.test(text))?.collection;
  const numbers = text.match(/\d+[a-z]?/g) ?? [];
  const isPlainList = !/\d[a-z]?(?![a-z\d]|[,،] ?\d)\D+\d/.test(text);
  return collection && isPlainList ? numbers.map((number) => `${collection}:${number}`) : [];
}

export function findHadithReferences(foldedText: string): Reference[] {
  return findMatches(foldedText, REFERENCE_PATTERN).map((match) => ({
    ...getMatchSpan(match),
    kind: 'hadith',
    refs: resolveRefs(match[0]),
  }));
}
