import type { RandomSource } from '../../../ports/random-source';
import { shuffleItems } from '../common';
import blockedSequences from './content/blocked-sequences.json';

const LATIN_ACCENT_PATTERN = /[\u0300-\u036f]/g;

function containsSequence(text: string, sequences: readonly string[]): boolean {
  const foldedText = text
    .normalize('NFD')
    .replace(LATIN_ACCENT_PATTERN, '')
    .normalize('NFC')
    .toLowerCase();
  return sequences.some((sequence) => foldedText.includes(sequence));
}

/** Checks every app language, because many players read more than one. */
export function containsSacredName(text: string): boolean {
  return containsSequence(text, blockedSequences.sacredNames);
}

function isAllowedScramble(scramble: string, answer: string): boolean {
  return (
    scramble !== answer &&
    !containsSacredName(scramble) &&
    !containsSequence(scramble, blockedSequences.offensiveWords)
  );
}

function listRotations(letters: readonly string[]): string[][] {
  return letters.map((_, index) => [...letters.slice(index), ...letters.slice(0, index)]);
}

/** Returns an order of `letters` that spells neither the answer nor a blocked sequence. */
export function scrambleLetters(letters: readonly string[], randomSource: RandomSource): string[] {
  const answer = letters.join('');
  // A finite candidate list terminates for every random source, unlike repeated shuffling.
  const orders = [shuffleItems(letters, randomSource), [...letters].reverse(), letters];
  const scramble = orders
    .flatMap(listRotations)
    .find((candidate) => isAllowedScramble(candidate.join(''), answer));
  if (!scramble)
    throw new RangeError(`letters must have an allowed scramble, received "${answer}"`);
  return scramble;
}
