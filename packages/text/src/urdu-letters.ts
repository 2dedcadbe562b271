/** Letters of the Urdu alphabet that Arabic lacks. */
const URDU_LETTER_PATTERN = /[ٹڈڑںےۓپچژگ]/;
/** The Urdu keyboard's forms of kaf, ya, ha and the full stop. Indo-Pak mushafs use them too. */
const URDU_FORM_PATTERN = /[کیہھ۔]/;

/** True when `text` cannot be Arabic. */
export function containsUrduLetter(text: string): boolean {
  return URDU_LETTER_PATTERN.test(text);
}

/** True for nearly every Urdu sentence, and for Arabic that was typed on an Urdu keyboard. */
export function usesUrduKeyboard(text: string): boolean {
  return containsUrduLetter(text) || URDU_FORM_PATTERN.test(text);
}
