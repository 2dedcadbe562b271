import { screen } from '@testing-library/react-native';
import { renderApp } from '../render-app';
import { pressButton, pressControl } from '../user-actions';

describe('onboarding', () => {
  it('leads to Home and does not return after a restart', async () => {
    const { restartApp } = await renderApp({ settings: { onboarded: false } });

    await pressButton('Continue');
    await pressButton('Get started');
    await screen.findByRole('tab', { name: 'Home', selected: true });
    await restartApp();

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  it('shows all four schools by default', async () => {
    await renderApp({ settings: { onboarded: false } });

    await pressButton('Continue');

    expect(screen.getByRole('radio', { name: 'Show all four' })).toBeChecked();
  });

  it('starts in the first supported system language', async () => {
    await renderApp({
      settings: { onboarded: false },
      deviceState: { languageCodes: ['de', 'fr'] },
    });

    expect(await screen.findByText('Choisissez votre langue')).toBeOnTheScreen();
  });

  it('switches to right-to-left Urdu without a restart', async () => {
    await renderApp({ settings: { onboarded: false } });

    await pressControl('radio', 'اردو');

    expect(await screen.findByText('اپنی زبان منتخب کریں')).toHaveStyle({ direction: 'rtl' });
  });
});

describe('settings', () => {
  it('keeps the chosen theme after a restart', async () => {
    const { restartApp } = await renderApp({ route: '/me' });

    await pressControl('radio', 'Emerald');
    await screen.findByRole('radio', { name: 'Emerald', checked: true });
    await restartApp('/me');

    expect(await screen.findByRole('radio', { name: 'Emerald' })).toBeChecked();
  });

  it("returns to the system's theme", async () => {
    await renderApp({ route: '/me', settings: { theme: 'emerald' } });

    await pressControl('switch', /^Match my phone/);

    expect(await screen.findByRole('radio', { name: 'Light', checked: true })).toBeOnTheScreen();
  });

  it('changes the interface language', async () => {
    await renderApp({ route: '/me' });

    await pressButton('App language');
    await pressControl('radio', 'Soomaali');

    expect(await screen.findByRole('button', { name: 'Xir' })).toBeOnTheScreen();
  });

  it('changes the default school', async () => {
    await renderApp({ route: '/me' });

    await pressButton('Default school');
    await pressControl('radio', 'Maliki');
    await pressButton('Close');

    expect(await screen.findByText('Maliki')).toBeOnTheScreen();
  });
});
