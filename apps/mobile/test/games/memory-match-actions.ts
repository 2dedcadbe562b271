import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../user-actions';

const CARD_COUNT = 16;

export function getCard(cardNumber: number) {
  return screen.getByLabelText(new RegExp(`^Card ${cardNumber},`));
}

/** Turns the card over and returns the name of its picture. */
function flipCard(cardNumber: number) {
  fireEvent.press(getCard(cardNumber));
  return getCard(cardNumber).props.accessibilityLabel.split(', ')[1];
}

/** Looks at every card and then turns over each pair. Requires fake timers. */
async function matchAllCards() {
  await screen.findByText('Turn over two cards');
  const names = [];
  for (let cardNumber = 1; cardNumber < CARD_COUNT; cardNumber += 2) {
    names.push(flipCard(cardNumber), flipCard(cardNumber + 1));
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
  for (const name of new Set(names)) {
    flipCard(names.indexOf(name) + 1);
    flipCard(names.lastIndexOf(name) + 1);
  }
}

/** Starts at the list of card sets and stops after the last move. Requires fake timers. */
export async function playMemoryRound() {
  await pressButton('Animals');
  await matchAllCards();
}

/** Starts at the list of card sets and ends on the result screen. Requires fake timers. */
export async function completeMemoryRound() {
  await playMemoryRound();
  await screen.findByText('You found every pair!');
}
