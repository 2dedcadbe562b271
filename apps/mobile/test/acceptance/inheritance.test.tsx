import { screen } from '@testing-library/react-native';
import { renderApp } from '../render-app';
import { enterText, pressButton, pressControl } from '../user-actions';

function openCalculator() {
  return renderApp({
    route: '/inheritance',
    settings: { defaultSchool: 'shafii', 'calculators.currency': 'GBP' },
  });
}

it('divides what remains after costs, debts and a bequest of at most a third', async () => {
  await openCalculator();
  await pressButton('Add: Wife');
  await pressButton('Add: Son');
  await pressButton('Add: Son');
  await enterText('Total value', '125,000');
  await enterText('Funeral costs', '2000');
  await enterText('Debts, including unpaid mahr', '3000');
  await enterText('Bequests to non-heirs', '60000');

  await pressButton('Calculate');

  expect(await screen.findByText('1/8 · £10,000.00')).toBeOnTheScreen();
  expect(screen.getByText('Each: 7/16 · £35,000.00')).toBeOnTheScreen();
  expect(screen.getByText(/^The bequest was reduced to a third/)).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: "Qur'an 4:12" })).toBeOnTheScreen();
});

it('stops asking about brothers once there is a son', async () => {
  await openCalculator();
  await screen.findByText('Full brother');

  await pressButton('Add: Son');

  expect(screen.queryByText('Full brother')).toBeNull();
});

it('shows the schools side by side for a grandfather and a brother', async () => {
  await openCalculator();
  await pressControl('switch', "Father's father");
  await pressButton('Add: Full brother');
  await pressButton('Calculate');

  await pressControl('radio', 'Hanafi');

  expect(screen.getByText('The schools differ here')).toBeOnTheScreen();
  expect(screen.getAllByText('1/2')).toHaveLength(6);
  expect(screen.getByText(/^Full sister, Paternal half-brother/)).toBeOnTheScreen();
});

it('refers an unborn or missing heir to a scholar', async () => {
  await openCalculator();

  await pressControl('switch', 'An heir is unborn or missing');

  expect(screen.getByText('Ask a scholar')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Calculate' })).toBeNull();
});

it("refers what a lone wife's share leaves to a scholar", async () => {
  await openCalculator();
  await pressButton('Add: Wife');

  await pressButton('Calculate');

  expect(await screen.findByText(/^The remaining 3\/4 may belong/)).toBeOnTheScreen();
});

it('deletes a saved calculation', async () => {
  const { restartApp } = await openCalculator();
  await pressButton('Add: Daughter');
  await pressButton('Calculate');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Saved' });
  await restartApp('/calculations');
  await pressButton(/^Daughter/);

  await pressButton('Delete this calculation');
  await pressButton('Delete');

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});
