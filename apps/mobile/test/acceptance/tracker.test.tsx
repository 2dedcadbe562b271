import { screen } from '@testing-library/react-native';
import { renderApp } from '../render-app';
import { enterText, pressButton, pressControl } from '../user-actions';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T01:00Z') }));
afterEach(() => jest.useRealTimers());

it('files an Isha that is marked on Home after midnight under the previous day', async () => {
  const { restartApp } = await renderApp();

  await pressControl('checkbox', 'I prayed Isha');
  await screen.findByRole('checkbox', { checked: true });
  await restartApp('/tracker');

  expect(await screen.findByRole('checkbox', { checked: true })).toHaveAccessibleName(
    'Isha, Thursday, January 7',
  );
});

it('shows the days of a pause in the month', async () => {
  const { restartApp } = await renderApp({ route: '/tracker' });
  await pressControl('switch', 'Pause for menstruation');
  await screen.findByRole('switch', { checked: true });
  jest.setSystemTime(new Date('2027-01-13T12:00Z'));

  await restartApp('/tracker');
  await pressControl('radio', 'Month');

  expect(await screen.findByLabelText('Sunday, January 10, Paused')).toBeOnTheScreen();
});

it('counts down the fasts to make up', async () => {
  await renderApp({ route: '/tracker' });
  await pressButton('Fasts: 0 to make up');
  await enterText('How many remain?', '7');
  await pressButton('Save');
  await screen.findByLabelText('Fasts: 7 to make up');

  await pressButton('Fasts: I made one up');

  expect(await screen.findByLabelText('Fasts: 6 to make up')).toBeOnTheScreen();
});
