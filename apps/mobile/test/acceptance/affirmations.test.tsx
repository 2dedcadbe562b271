import { getHadithSummary } from '@companion/scripture/hadith-summaries';
import { getQuranEvidence } from '@companion/scripture/quran-text';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../render-app';
import { pressButton, pressControl } from '../user-actions';

const FIRST_PATIENCE_TEXT = 'When I hold on to patience and prayer, Allah is with me.';
const SECOND_PATIENCE_TEXT = 'The reward for patience is greater than I can count.';

function openRoute(route: string, settings = {}) {
  return renderApp({ route, settings, deviceState: { isOnline: false } });
}

async function showPatienceAffirmation() {
  const app = await openRoute('/affirmations');
  await pressControl('radio', 'Patience');
  return app;
}

describe('affirmations', () => {
  it('offers six emotions', async () => {
    await openRoute('/affirmations');

    expect(await screen.findAllByRole('radio')).toHaveLength(6);
  });

  it('shows an affirmation with its verse and reference', async () => {
    await showPatienceAffirmation();

    expect(screen.getByText(FIRST_PATIENCE_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(getQuranEvidence('quran:2:153', 'en').text)).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: /2:153/ })).toBeOnTheScreen();
  });

  it('shows a hadith as its summary in the interface language', async () => {
    const expectedSummary = getHadithSummary('bukhari:6114')?.summary.fr ?? 'missing summary';

    await openRoute('/affirmations?id=anger-bukhari-6114', { language: 'fr' });

    expect(await screen.findByText(expectedSummary)).toBeOnTheScreen();
  });

  it('opens the verse in the reader', async () => {
    await showPatienceAffirmation();

    await pressControl('link', /2:153/);

    expect(await screen.findByLabelText('Verse 2:153')).toBeOnTheScreen();
  });

  it('shows another for the same emotion', async () => {
    await showPatienceAffirmation();

    await pressButton('Show another');

    expect(screen.getByText(SECOND_PATIENCE_TEXT)).toBeOnTheScreen();
  });

  it('does not repeat after a restart', async () => {
    const { restartApp } = await showPatienceAffirmation();
    await restartApp('/affirmations');

    await pressControl('radio', 'Patience');

    expect(screen.getByText(SECOND_PATIENCE_TEXT)).toBeOnTheScreen();
  });
});

describe('favourites', () => {
  it('lists a favourite', async () => {
    await showPatienceAffirmation();

    await pressButton('Add to favourites');
    await pressButton('Show another');
    await pressButton('Favourites');

    expect(await screen.findByText(FIRST_PATIENCE_TEXT)).toBeOnTheScreen();
  });

  it('shows the empty state after the last one is removed', async () => {
    const { restartApp } = await showPatienceAffirmation();
    await pressButton('Add to favourites');
    await restartApp('/affirmations/favourites');

    await pressButton('Remove from favourites');

    expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('shares the text with its reference', async () => {
    const { device } = await showPatienceAffirmation();

    await pressButton('Share as text');

    expect(device.getState().sharedItems).toEqual([
      expect.stringMatching(`^${FIRST_PATIENCE_TEXT}\n\nInspired by .* 2:153$`),
    ]);
  });

  it('shares the card as an image file', async () => {
    const { device, dependencies } = await showPatienceAffirmation();

    await pressButton('Share as image');

    expect(device.getState().sharedItems).toEqual([
      dependencies.fileStore.getUri('shared/affirmation.png'),
    ]);
  });
});
