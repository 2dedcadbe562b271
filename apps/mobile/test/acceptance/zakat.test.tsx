import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../render-app';
import { enterText, pressButton, pressControl } from '../user-actions';

const SETTINGS = { defaultSchool: 'hanafi', 'calculators.currency': 'GBP' };

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-02-08T12:00Z') }));
afterEach(() => jest.useRealTimers());

async function calculateZakatOnCash(cash = '8,000') {
  await enterText('Cash and bank balances', cash);
  await enterText('Pure silver, per gram', '0.80');
  await pressButton('Calculate');
}

it("shows the zakat of the user's school, and why another school differs", async () => {
  await renderApp({ route: '/zakat', settings: SETTINGS });
  await pressButton('Add gold');
  await pressControl('radio', 'Jewellery for wearing');
  await enterText('Weight without stones', '48');
  await enterText('Pure (24-carat) gold, per gram', '100');
  await enterText('Debts', '1 000,00');

  await calculateZakatOnCash();

  expect(await screen.findByRole('heading', { name: '£285.00' })).toBeOnTheScreen();
  expect(screen.getByText('£489.89')).toBeOnTheScreen();
  expect(screen.getByText('£200.00')).toBeOnTheScreen();
  expect(screen.getByText('Debts are not deducted.')).toBeOnTheScreen();
});

it('asks which reading of an ambiguous amount is meant', async () => {
  await renderApp({ route: '/zakat', settings: SETTINGS });

  await calculateZakatOnCash('8.000');

  expect(screen.getByText(/Type 8000 for the whole number, or 8.0000/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

it('asks for a new price after a change of currency', async () => {
  await renderApp({ route: '/zakat', settings: SETTINGS });
  await enterText('Pure silver, per gram', '0.80');

  await pressButton(/Currency/);
  await pressControl('radio', /PKR/);
  await pressButton('Calculate');

  expect(screen.getByLabelText('Pure silver, per tola')).toHaveDisplayValue('');
  expect(screen.getByText("Enter today's silver price.")).toBeOnTheScreen();
});

it('keeps the date of a remembered price that is used again', async () => {
  const { restartApp } = await renderApp({ route: '/zakat', settings: SETTINGS });
  await calculateZakatOnCash();
  await screen.findByRole('heading', { name: '£200.00' });
  jest.setSystemTime(new Date('2027-06-01T12:00Z'));
  await restartApp('/zakat');
  await pressButton('Calculate');
  await screen.findByRole('heading', { name: '£0.00' });

  await restartApp('/zakat');

  expect(await screen.findByText(/^Entered on Feb 8, 2027/)).toBeOnTheScreen();
});

it('starts a new calculation from one that was saved', async () => {
  const { restartApp } = await renderApp({ route: '/zakat', settings: SETTINGS });
  await calculateZakatOnCash();
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Saved' });

  await restartApp('/me');
  await pressButton('Saved calculations');
  await pressButton(/£200.00/);
  await pressButton('Start a new calculation from this');

  expect(await screen.findByLabelText('Cash and bank balances')).toHaveDisplayValue('8000');
});

it('shares the result with its lines', async () => {
  const shareText = jest.fn(async (_text) => undefined);
  await renderApp({ route: '/zakat', settings: SETTINGS, sharing: { shareText } });
  await calculateZakatOnCash();

  await pressButton('Share');

  await waitFor(() => expect(shareText).toHaveBeenCalled());
  expect(shareText.mock.calls[0][0]).toMatch(
    /Hanafi[^]+£200.00[^]+Cash and bank balances: £8,000.00[^]+not a fatwa/,
  );
});

it('schedules a reminder for the same Hijri date next year', async () => {
  const { device } = await renderApp({ route: '/zakat', settings: SETTINGS });
  await calculateZakatOnCash();

  await pressControl('switch', /Remind me after a lunar year/);

  await waitFor(() =>
    expect(device.getState().pendingNotifications).toContainEqual(
      expect.objectContaining({ id: 'zakat.2028-01-28', route: '/zakat' }),
    ),
  );
});

it('computes zakat al-fitr for a household', async () => {
  await renderApp({ route: '/zakat/fitr', settings: SETTINGS });

  await enterText('Number of people', '5');
  await enterText('Local rate per person', '4.50');

  expect(screen.getByText('About 8 to 10 kg')).toBeOnTheScreen();
  expect(screen.getByText('£22.50 at your local rate')).toBeOnTheScreen();
});

it("computes a month's fidya in the user's school", async () => {
  await renderApp({ route: '/zakat/fitr', settings: { defaultSchool: 'shafii' } });

  await pressControl('radio', 'Fidya');

  expect(screen.getByText('About 18 kg')).toBeOnTheScreen();
});
