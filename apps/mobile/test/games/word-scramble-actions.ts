import { fireEvent, screen } from '@testing-library/react-native';
import { WORDS_PER_ROUND } from '../../src/features/play/word-scramble/scramble-round';
import { splitLetters } from '../../src/features/play/word-scramble/split-letters';
import { listWords } from '../../src/features/play/word-scramble/word-lists';
import { pressButton } from '../user-actions';

/** The letters of the word whose clue is on the screen. */
export function getAnswerLetters(language = 'en') {
  const headings = screen.getAllByRole('heading').map(({ props }) => String(props.children));
  return splitLetters(listWords(language).find(({ clue }) => headings.includes(clue)).text);
}

export function pressLetters(letters: string[], tileLabelPrefix = 'Letter') {
  for (const letter of letters) {
    const name = `${tileLabelPrefix} ${letter}`;
    fireEvent.press(screen.getAllByRole('button', { name, disabled: false })[0]);
  }
}

/** Plays from the level screen to the last letter without a hint. */
export async function playScrambleRound() {
  await pressButton('Easy');
  for (let wordNumber = 1; wordNumber < WORDS_PER_ROUND; wordNumber++) {
    pressLetters(getAnswerLetters());
    await pressButton('Next word');
  }
  pressLetters(getAnswerLetters());
}

/** Plays from the level screen to the result screen without a hint. */
export async function completeScrambleRound() {
  await playScrambleRound();
  await pressButton('See result');
}
