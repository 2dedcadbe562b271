import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderApp } from '../render-app';
import { seedWallet } from '../seed-wallet';
import { enterText, pressButton, pressControl } from '../user-actions';

const CLOSED_TITLE = 'This part is for grown-ups';
const CHILD_HOME_TEXT = 'What would you like to do today?';

function renderWithSetting(key, route, screenLock = 'refused', options = {}) {
  return renderApp({
    route,
    settings: { [key]: true },
    deviceState: { screenLock },
    seed: (database) => seedWallet(database, { gems: 10 }),
    ...options,
  });
}

describe('the parent gate', () => {
  const renderGatedApp = (...parameters) => renderWithSetting('device.parentGate', ...parameters);

  it('lets only a parent buy gems', async () => {
    const { device } = await renderGatedApp('/store');
    await pressButton(/Buy 150 gems/);

    device.setState({ screenLock: 'passed' });
    await pressButton(/Buy 50 gems/);

    expect(await screen.findByText('60 gems')).toBeOnTheScreen();
  });

  it('lets only a parent spend gems on an image', async () => {
    const { dependencies, device } = await renderGatedApp('/image-studio');
    const generateImage = jest.spyOn(dependencies.aiService, 'generateImage');
    await enterText('Describe your image', 'A lantern');
    await pressButton('Generate image');
    await screen.findByRole('button', { name: 'Generate image', disabled: false });
    expect(generateImage).not.toHaveBeenCalled();

    device.setState({ screenLock: 'passed' });
    await pressButton('Generate image');

    expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
  });

  it('starts no call without a parent', async () => {
    const startCall = jest.fn();

    await renderGatedApp('/call/new', 'refused', { aiService: { startCall } });

    await screen.findByText('A parent needs to confirm');
    expect(startCall).not.toHaveBeenCalled();
  });

  it('lets only a parent delete all data', async () => {
    const { device } = await renderGatedApp('/delete-data');
    await pressButton('Delete all data');
    expect(screen.queryByText('Delete everything')).toBeNull();

    device.setState({ screenLock: 'passed' });
    await pressButton('Delete all data');

    expect(await screen.findByText('Delete everything')).toBeOnTheScreen();
  });

  it('is turned on by anyone and off only by a parent', async () => {
    const { device, restartApp } = await renderApp({
      route: '/parent-gate',
      deviceState: { screenLock: 'refused' },
    });
    await pressControl('switch', 'Parent gate');
    await screen.findByRole('switch', { checked: true });
    await pressControl('switch', 'Parent gate');
    await restartApp('/parent-gate');
    await screen.findByRole('switch', { checked: true });

    device.setState({ screenLock: 'passed' });
    await pressControl('switch', 'Parent gate');

    expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
  });
});

describe('child mode', () => {
  const renderChildApp = (...parameters) => renderWithSetting('device.childMode', ...parameters);

  it('leaves only Home and Play, also after a restart', async () => {
    const { restartApp } = await renderApp({ route: '/me' });
    await pressButton('For parents');
    await pressButton('Start child mode');
    await screen.findByText(CHILD_HOME_TEXT);

    await restartApp('/ask');

    await screen.findByText(CHILD_HOME_TEXT);
    expect(screen.getAllByRole('tab')).toHaveLength(2);
  });

  it('opens a game and shows no gem balance', async () => {
    await renderChildApp('/');

    await pressButton('Games');
    await screen.findByRole('button', { name: 'Millionaire' });
    expect(screen.queryByLabelText('10 gems')).toBeNull();
    await pressButton('Word scramble');

    expect(await screen.findByRole('button', { name: 'Easy' })).toBeOnTheScreen();
  });

  it('does not mount a closed screen that a link opens at launch', async () => {
    const startCall = jest.fn();
    await renderChildApp('/call/new', 'refused', { aiService: { startCall } });
    await screen.findByText(CLOSED_TITLE);

    await pressButton('Back');

    await screen.findByText(CHILD_HOME_TEXT);
    expect(startCall).not.toHaveBeenCalled();
  });

  it('keeps the screen of a tapped notification closed', async () => {
    const { device } = await renderChildApp('/');

    await act(async () =>
      device.setState({
        pendingNotifications: [{ route: '/prayer-times' }],
        notificationResponse: 'tap',
      }),
    );

    expect(await screen.findByText(CLOSED_TITLE)).toBeOnTheScreen();
  });

  it('opens a closed screen only once a parent has left child mode', async () => {
    const { device } = await renderChildApp('/stories');
    await act(async () => router.navigate('/store'));
    await pressButton('Leave child mode');
    expect(screen.getByText(CLOSED_TITLE)).toBeOnTheScreen();

    device.setState({ screenLock: 'passed' });
    await pressButton('Leave child mode');

    expect(await screen.findByRole('button', { name: /Buy 50 gems/ })).toBeOnTheScreen();
  });
});

describe('a phone without a screen lock', () => {
  it('tells the parent that the gate is weaker', async () => {
    await renderApp({ route: '/parent-gate', deviceState: { screenLock: 'unavailable' } });

    expect(await screen.findByText('This phone has no screen lock')).toBeOnTheScreen();
  });

  it('passes only the right product, in any digits', async () => {
    await renderWithSetting('device.childMode', '/store', 'unavailable', { randomSource: () => 0 });
    await pressButton('Leave child mode');
    await enterText('What is 13 × 6?', '72');
    await pressButton('Continue');
    await screen.findByText(/That wasn't right/);

    await enterText('What is 13 × 6?', ' ۷۸');
    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: /Buy 50 gems/ })).toBeOnTheScreen();
  });
});
