/** A typo of a shorter word is too often another word. */
const MIN_LENGTH_FOR_TRANSPOSITION = 5;
const MIN_LENGTH_FOR_DELETION = 6;

/** Lists `word` with two adjacent letters swapped or one letter missing, never the first. */
export function listTypos(word: string): string[] {
  const typos: string[] = [];
  if (word.length < MIN_LENGTH_FOR_TRANSPOSITION) return typos;
  for (let index = 1; index < word.length; index += 1) {
    const prefix = word.slice(0, index);
    typos.push(prefix + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2));
    if (word.length >= MIN_LENGTH_FOR_DELETION) typos.push(prefix + word.slice(index + 1));
  }
  return typos;
}
