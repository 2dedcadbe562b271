import { findNearestWords } from './spelling-index';
import {
  findFlaggedPart,
  MAX_WORD_LENGTH,
  splitCompound,
  splitUnspacedText,
} from './split-compound';
import type { Vocabulary } from './vocabulary';

// The numeric constants are heuristics with no recorded derivation. To measure a change, run
// `npm run evaluate -- halal`.

const ADDITIVE_CODE_PATTERN = /^e?(\d{3,4})(?!\d)([a-z]?)/;
/** Thai, kana, Han and Hangul, which attach words to each other without spaces. */
const UNSPACED_SCRIPT_PATTERN = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;
/** A shorter word that resembles a flagged one stays unrecognized: "batons" is not "bacon". */
const MIN_FLAGGED_CORRECTION_LENGTH = 7;
const MIN_TRANSPOSITION_LENGTH = 6;
const MIN_GLYPH_CORRECTION_LENGTH = 3;
const GLYPH_CONFUSIONS: [misread: string, intended: string][] = [
  ['i', 'l'],
  ['l', 'i'],
  ['f', 't'],
  ['rn', 'm'],
  ['0', 'o'],
  ['1', 'i'],
  ['1', 'l'],
  ['3', 'e'],
  ['4', 'a'],
  ['5', 's'],
  ['m', 'rn'],
];

/**
 * Plural, gender and case endings, then the Arabic article and prefixes. The lookbehinds keep
 * short words apart: "vine" is not "vin", and "porter" is not "port".
 */
const INFLECTIONS: [pattern: RegExp, replacement: string][] = [
  [/(?<=.{3})[sx]$/, ''],
  [/(?<=.{5}|..[eiu])[en]$/, ''],
  [/(?<=.{5})(?:e[nrm]|ne|le)$/, ''],
  [/(?<=.{3})ie$/, 'y'],
  [/aux$/, 'al'],
  [/(?<=.{4})[aie]$/, 'o'],
  [/(?<=.{4})e$/, 'a'],
  [/(?<=.{4})i$/, 'e'],
  [/(?<=.{2})(?:ের|র|স্|স)$/, ''],
  [/^(?:وال|بال|ال|لل|و|ب(?=.{4}))/, ''],
];

/** Labels print "471" for E471, and subtypes such as E450iii that share their parent's origin. */
function resolveAdditiveCode(word: string, { words }: Vocabulary): string | undefined {
  const match = ADDITIVE_CODE_PATTERN.exec(word);
  if (!match) return undefined;
  const [, digits, letter] = match;
  return [`e${digits}${letter}`, `e${digits}`].find((code) => words.has(code)) ?? word;
}

function removeInflection(word: string, { words, markerWords }: Vocabulary): string | undefined {
  for (const [pattern, replacement] of INFLECTIONS) {
    const stem = word.replace(pattern, replacement);
    if (stem !== word && words.has(stem) && !markerWords.has(stem)) return stem;
  }
  return undefined;
}

/** Undoes one confusion of similar glyphs, which is safe even in a short word: "sait", "Iait". */
function correctGlyph(word: string, { words, markerWords }: Vocabulary): string | undefined {
  if (word.length < MIN_GLYPH_CORRECTION_LENGTH) return undefined;
  for (const [misread, intended] of GLYPH_CONFUSIONS) {
    for (let index = word.indexOf(misread); index >= 0; index = word.indexOf(misread, index + 1)) {
      const candidate = word.slice(0, index) + intended + word.slice(index + misread.length);
      if (words.has(candidate) && !markerWords.has(candidate)) return candidate;
    }
  }
  return undefined;
}

/** Undoes a swap of neighbouring letters, which the edit distance counts as two edits. */
function correctTransposition(
  word: string,
  { words, markerWords }: Vocabulary,
): string | undefined {
  if (word.length < MIN_TRANSPOSITION_LENGTH) return undefined;
  for (let index = 1; index < word.length; index++) {
    const swappedLetters = word.charAt(index) + word.charAt(index - 1);
    const candidate = word.slice(0, index - 1) + swappedLetters + word.slice(index + 1);
    if (words.has(candidate) && !markerWords.has(candidate)) return candidate;
  }
  return undefined;
}

/** A tie between a flagged and a harmless correction never resolves to the harmless one. */
function correctSpelling(word: string, vocabulary: Vocabulary): string | undefined {
  const candidates = findNearestWords(vocabulary.spellingIndex, word);
  const flaggedWord = candidates.find((candidate) => vocabulary.flaggedWords.has(candidate));
  if (flaggedWord) return word.length >= MIN_FLAGGED_CORRECTION_LENGTH ? flaggedWord : undefined;
  return candidates.find((candidate) => !vocabulary.markerWords.has(candidate));
}

/** Reads `word` as an inflected form or a compound of vocabulary words. */
export function decomposeWord(word: string, vocabulary: Vocabulary): string[] | undefined {
  const stem = removeInflection(word, vocabulary);
  return stem ? [stem] : splitCompound(word, vocabulary);
}

/** Maps a normalized word to vocabulary words. What cannot be mapped is returned unchanged. */
export function resolveWord(word: string, vocabulary: Vocabulary): string[] {
  if (vocabulary.words.has(word)) return [word];
  if (UNSPACED_SCRIPT_PATTERN.test(word)) return splitUnspacedText(word, vocabulary);
  if (word.length > MAX_WORD_LENGTH) return [word];

  const knownWord = resolveAdditiveCode(word, vocabulary) ?? correctTransposition(word, vocabulary);
  if (knownWord) return [knownWord];
  const parts = decomposeWord(word, vocabulary);
  if (parts) return parts;
  const correctedWord = correctGlyph(word, vocabulary) ?? correctSpelling(word, vocabulary);
  if (correctedWord) return [correctedWord];
  const flaggedPart = findFlaggedPart(word, vocabulary);
  return flaggedPart ? [word, flaggedPart] : [word];
}
