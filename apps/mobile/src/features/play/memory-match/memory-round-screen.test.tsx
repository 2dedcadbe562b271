import { act, fireEvent, screen } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import { getCard } from '../../../../test/games/memory-match-actions';
import { renderComponent } from '../../../../test/render-app';
import { MemoryRoundScreen } from './memory-round-screen';

jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  useLocalSearchParams: jest.fn(),
}));
jest.mock('../../../ui/discard-guard', () => ({ DiscardGuard: () => null }));
jest.mock('../../../ui/screen', () => require('../../../../test/plain-screen'));
jest.mock('../../../ui/use-is-screen-active', () => ({ useIsScreenActive: () => true }));

/** A constant random source leaves the cards unshuffled, so the first eight all differ. */
function renderRound(level) {
  useLocalSearchParams.mockReturnValue({ level: String(level) });
  return renderComponent(<MemoryRoundScreen />, { randomSource: () => 0 });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reveals no third card after fast taps', async () => {
  await renderRound(1);

  act(() => [1, 2, 3].forEach((cardNumber) => fireEvent.press(getCard(cardNumber))));

  expect(screen.getAllByLabelText(/face down$/)).toHaveLength(14);
});

it('starts the clock at the first card', async () => {
  await renderRound(1);
  await act(() => jest.advanceTimersByTimeAsync(20_000));

  fireEvent.press(getCard(1));
  await act(() => jest.advanceTimersByTime(3000));

  expect(screen.getByText('0:03')).toBeOnTheScreen();
});

it('pairs a name of Allah with its meaning', async () => {
  await renderRound(6);

  act(() => [2, 10].forEach((cardNumber) => fireEvent.press(getCard(cardNumber))));

  expect(screen.getByText('A pair! Al-Malik: The King')).toBeOnTheScreen();
});
