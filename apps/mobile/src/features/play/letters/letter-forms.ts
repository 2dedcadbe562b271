const TATWEEL = '\u0640';
/** These join the previous letter, but never the next one. */
const RIGHT_JOINING_LETTERS = 'ادذرزو';

export const LETTER_POSITIONS = ['isolated', 'initial', 'medial', 'final'] as const;
type LetterPosition = (typeof LETTER_POSITIONS)[number];

export function joinsNextLetter(letter: string): boolean {
  return !RIGHT_JOINING_LETTERS.includes(letter);
}

/** A tatweel on each joined side makes the font draw that form. */
export function getLetterForms(letter: string): Record<LetterPosition, string> {
  const initial = joinsNextLetter(letter) ? letter + TATWEEL : letter;
  return { isolated: letter, initial, medial: TATWEEL + initial, final: TATWEEL + letter };
}
