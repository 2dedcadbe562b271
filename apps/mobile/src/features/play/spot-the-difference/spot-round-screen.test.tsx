import { fireEvent, screen } from '@testing-library/react-native';
import seedrandom from 'seedrandom';
import { compareObjects, listObjects } from '../../../../test/games/spot-the-difference-actions';
import { renderComponent } from '../../../../test/render-app';
import { pressButton } from '../../../../test/user-actions';
import { SpotRoundScreen } from './spot-round-screen';

jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  useLocalSearchParams: () => ({ level: '1' }),
}));
jest.mock('../../../ui/discard-guard', () => ({ DiscardGuard: () => null }));
jest.mock('../../../ui/screen', () => require('../../../../test/plain-screen'));
jest.mock('../../../ui/use-is-screen-active', () => ({ useIsScreenActive: () => true }));

function renderRound() {
  return renderComponent(<SpotRoundScreen />, { randomSource: seedrandom('games') });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each(['Top picture', 'Bottom picture'])(
  'marks a difference in both pictures after a tap in "%s"',
  async (pictureLabel) => {
    await renderRound();

    fireEvent.press(listObjects(pictureLabel)[compareObjects().indexOf(true)]);

    expect(screen.getAllByLabelText(/^Found: /)).toHaveLength(2);
  },
);

it('reports a wrong tap with a count and a vibration', async () => {
  const { device } = await renderRound();

  fireEvent.press(listObjects('Top picture')[compareObjects().indexOf(false)]);

  expect(screen.getByLabelText('Wrong taps: 1')).toBeOnTheScreen();
  expect(device.getState().hapticEffects).toEqual(['error']);
});

it('points a hint at a difference', async () => {
  await renderRound();

  await pressButton('Show a hint');
  fireEvent.press(screen.getAllByLabelText(/^Hint: /)[0]);

  expect(screen.getByLabelText('1 of 5 found')).toBeOnTheScreen();
});
