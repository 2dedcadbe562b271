/** Keeps a sign to the left of its number in right-to-left text. */
const LEFT_TO_RIGHT_MARK = '\u200e';

export function formatSignedNumber(value: number): string {
  return `${LEFT_TO_RIGHT_MARK}${value > 0 ? '+' : ''}${value}`;
}
