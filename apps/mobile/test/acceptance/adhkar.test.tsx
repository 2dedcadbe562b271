import { screen } from '@testing-library/react-native';
import { createNodeBundledContent } from '../node-bundled-content';
import { renderApp } from '../render-app';
import { enterText, pressButton, pressControl } from '../user-actions';

// In London, the simulated position, this is between sunrise and Dhuhr.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T09:00Z') }));
afterEach(() => jest.useRealTimers());

async function tapCounter(tapCount: number) {
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) await pressButton(/^Tap to count/);
}

async function openStep(title: string) {
  await pressButton('All steps');
  await pressControl('radio', new RegExp(`^${title}`));
}

describe('a daily set', () => {
  it('opens from Home and resumes at the same count after a restart', async () => {
    const { restartApp } = await renderApp();
    await pressButton('Morning adhkar');
    await tapCounter(4);

    await restartApp('/adhkar/morning');
    await pressButton('Continue (2 of 14)');

    expect(await screen.findByLabelText('Tap to count: 1 of 3')).toBeOnTheScreen();
  });

  it('starts afresh the next morning', async () => {
    const { restartApp } = await renderApp({ route: '/adhkar/morning/counter' });
    await tapCounter(1);
    await restartApp('/adhkar');
    await screen.findByText('1 of 14');
    jest.setSystemTime(new Date('2027-01-09T07:00Z'));

    await restartApp('/adhkar/morning/counter');

    expect(await screen.findByLabelText('Tap to count: 0 of 3')).toBeOnTheScreen();
  });

  it('marks the last repeat of a supplication with a stronger haptic', async () => {
    const { device } = await renderApp({ route: '/adhkar/after-prayer/counter' });

    await tapCounter(3);

    expect(device.getState().hapticEffects).toEqual(['selection', 'selection', 'impact']);
  });
});

describe('supplications', () => {
  it('keeps a favourite with the note of the occasion where it was found', async () => {
    const { restartApp } = await renderApp({ route: '/adhkar' });
    await enterText('Search supplications', 'stop at a place');
    await pressButton('Refuge in Allah’s perfect words');
    await pressButton(/^Add to favourites/);
    await screen.findByLabelText(/^Remove from favourites/);

    await restartApp('/adhkar/favourites');

    expect(await screen.findByText('When you stop at a place.')).toBeOnTheScreen();
  });

  it('names the hadith in a clone without the corpus', async () => {
    await renderApp({
      route: '/adhkar/supplications/leaving-toilet',
      bundledContent: createNodeBundledContent({ 'topic_hadith/evidence': [] }),
    });

    expect(await screen.findByRole('link', { name: /Dawud 30$/ })).toBeDisabled();
  });
});

describe('the tasbih', () => {
  it('keeps its count, less an undone tap, through a restart', async () => {
    const { restartApp } = await renderApp({ route: '/tasbih' });
    await tapCounter(3);
    await pressButton('Undo');

    await restartApp('/tasbih');

    expect(await screen.findByLabelText('Tap to count: 2')).toBeOnTheScreen();
  });
});

describe('a guide', () => {
  it('shows only the words and the cited way of the user’s school', async () => {
    await renderApp({ route: '/guides/fajr', settings: { defaultSchool: 'maliki' } });

    await openStep('End with the salam');

    expect(screen.getByText('As-salāmu ‘alaykum.')).toBeOnTheScreen();
    expect(screen.getByText(/Al-Risala of Ibn Abi Zayd/)).toBeOnTheScreen();
    expect(screen.queryByText(/rahmatullāh|said twice/)).toBeNull();
  });

  it('shows all four schools when none is chosen', async () => {
    await renderApp({ route: '/guides/wudu' });

    const headings = await screen.findAllByRole('heading', {
      name: /^(Hanafi|Maliki|Shafi.i|Hanbali)$/,
    });

    expect(headings).toHaveLength(4);
  });

  it('moves on from a step that a newly chosen school lacks', async () => {
    await renderApp({ route: '/guides/fajr' });
    await openStep('The qunut, before bowing');

    await pressButton('Your school');
    await pressControl('radio', 'Hanafi');
    await pressButton('Done');

    expect(await screen.findByRole('heading', { name: 'Bow' })).toBeOnTheScreen();
  });
});
