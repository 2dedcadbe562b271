import { getQuranEvidence } from '@companion/scripture/quran-text';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { themes } from '../../src/ui/theme/themes';
import { createNodeBundledContent } from '../node-bundled-content';
import { renderApp } from '../render-app';
import { enterText, pressButton, pressControl } from '../user-actions';

function openRoute(route: string, settings = {}) {
  return renderApp({
    route,
    settings: { readerView: 'translation', ...settings },
    deviceState: { isOnline: false },
  });
}

describe('progress', () => {
  it('turns Al-Fatiha green and shows 0.9% when it is tapped', async () => {
    await openRoute('/quran?tab=progress');

    await pressControl('checkbox', 'Al-Fatiha');

    expect(await screen.findByText('0.9%')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Al-Fatiha', checked: true })).toHaveStyle({
      backgroundColor: themes.light.colors.successSoft,
    });
  });

  it('clears a surah on a long press', async () => {
    await openRoute('/quran?tab=progress');
    await pressControl('checkbox', 'Al-Fatiha');

    fireEvent(
      await screen.findByRole('checkbox', { name: 'Al-Fatiha', checked: true }),
      'longPress',
    );

    expect(await screen.findByText('0%')).toBeOnTheScreen();
  });

  it('survives a restart', async () => {
    const { restartApp } = await openRoute('/quran?tab=progress');
    await pressControl('checkbox', 'Al-Fatiha');
    await screen.findByText('0.9%');

    await restartApp('/quran?tab=progress');

    expect(await screen.findByText('0.9%')).toBeOnTheScreen();
  });
});

describe('reader', () => {
  it('shows the Arabic with the named translation in the interface language', async () => {
    const { arabicText, text, translator } = getQuranEvidence('quran:112:1', 'so');

    await openRoute('/quran/112', { language: 'so' });

    expect(await screen.findByText(arabicText)).toBeOnTheScreen();
    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.getByText(translator, { exact: false })).toBeOnTheScreen();
  });

  it.each([
    [1, 1],
    [9, 0],
    [112, 1],
  ])('in surah %i shows the basmala %i time(s)', async (surahNumber, expectedCount) => {
    await openRoute(`/quran/${surahNumber}`);
    await screen.findByLabelText(`Verse ${surahNumber}:1`);

    expect(screen.queryAllByText(getQuranEvidence('quran:1:1', 'en').arabicText)).toHaveLength(
      expectedCount,
    );
  });

  it('opens at the linked verse', async () => {
    await openRoute('/quran/2?verse=255');

    expect(await screen.findByText(getQuranEvidence('quran:2:255', 'en').text)).toBeOnTheScreen();
  });

  it('shows the surah list for a surah that does not exist', async () => {
    await openRoute('/quran/115');

    expect(await screen.findByText('Al-Baqara')).toBeOnTheScreen();
  });

  it('goes to a distant verse', async () => {
    await openRoute('/quran/2');
    await pressButton('Go to verse');

    await enterText('Verse number (1–286)', '282');
    await pressButton('Go');

    expect(await screen.findByRole('button', { name: 'Verse 2:282' })).toBeOnTheScreen();
  });

  it('names the range when the requested verse does not exist', async () => {
    await openRoute('/quran/1');
    await pressButton('Go to verse');

    await enterText('Verse number (1–7)', '8');
    await pressButton('Go');

    expect(screen.getByText('Enter a number from 1 to 7.')).toBeOnTheScreen();
  });

  it('enlarges the text', async () => {
    const { text } = getQuranEvidence('quran:112:1', 'en');
    await openRoute('/quran/112');
    await pressButton('Reading options');

    await pressButton('Larger text');
    await screen.findByText('120%');
    await pressButton('Close');

    expect(screen.getByText(text)).toHaveStyle({ fontSize: 16 * 1.2 });
  });

  it('opens a search result without completing it', async () => {
    await openRoute('/quran?tab=progress');
    await enterText(/^Search/, 'fatiha');

    await pressButton('Al-Fatiha');

    expect(await screen.findByRole('button', { name: 'Mark as complete' })).toBeOnTheScreen();
  });

  it('adds a second translation', async () => {
    await openRoute('/quran/112');
    await pressButton('Reading options');

    await pressControl('radio', 'Français');
    await pressButton('Close');

    expect(await screen.findByText(getQuranEvidence('quran:112:1', 'fr').text)).toBeOnTheScreen();
  });

  it('hides the translation for continuous Arabic', async () => {
    const { arabicText, text } = getQuranEvidence('quran:112:1', 'en');
    await openRoute('/quran/112');
    await pressButton('Reading options');

    await pressControl('radio', 'Arabic only');
    await pressButton('Close');

    expect(screen.getByText(`${arabicText} ۝١`)).toBeOnTheScreen();
    expect(screen.queryByText(text)).toBeNull();
  });

  it('shows the English for a verse whose translation is withheld', async () => {
    const bundledContent = createNodeBundledContent({ 'quran/bn/112': ['', 'দুই', 'তিন', 'চার'] });

    await renderApp({ route: '/quran/112?verse=1', settings: { language: 'bn' }, bundledContent });

    expect(await screen.findByText('এই আয়াতের অনুবাদ পাওয়া যায়নি।')).toBeOnTheScreen();
    expect(screen.getByText(getQuranEvidence('quran:112:1', 'en').text)).toBeOnTheScreen();
  });

  it('marks the surah complete at its end', async () => {
    const { restartApp } = await openRoute('/quran/1');

    await pressButton('Mark as complete');
    await screen.findByText('Completed');
    await restartApp('/quran?tab=progress');

    expect(await screen.findByText('0.9%')).toBeOnTheScreen();
  });
});

describe('reading position', () => {
  const SAVED_POSITION = { readingPosition: { surahNumber: 18, verseNumber: 60 } };

  /** Jest has no layout engine, so every row keeps its estimated height. */
  async function scrollVerses(fromVerseNumber, toVerseNumber) {
    const row = await screen.findByTestId(`verse-row-${fromVerseNumber}`);
    fireEvent(row, 'layout', { nativeEvent: { layout: { y: 0, height: 300 } } });
    fireEvent.scroll(screen.getByTestId('verse-list'), {
      nativeEvent: {
        contentOffset: { y: (toVerseNumber - 1) * 300 },
        contentSize: { height: Infinity },
        layoutMeasurement: { height: 700 },
      },
    });
  }

  it('resumes at the saved verse from Home', async () => {
    await openRoute('/', SAVED_POSITION);

    await pressButton(/Continue reading/);

    expect(await screen.findByLabelText('Verse 18:60')).toBeOnTheScreen();
  });

  it('moves to a verse that the user goes to', async () => {
    const { restartApp } = await openRoute('/quran/1');
    await pressButton('Go to verse');

    await enterText('Verse number (1–7)', ' ۵');
    await pressButton('Go');
    await restartApp();

    expect(await screen.findByText('Verse 5 of 7')).toBeOnTheScreen();
  });

  it('stays in a surah while another one is read', async () => {
    await openRoute('/quran', SAVED_POSITION);
    await pressButton('Al-Baqara');
    await scrollVerses(1, 11);
    await act(async () => router.back());
    await screen.findByText('Verse 11 of 286');

    await pressButton('Al-Kahf 18:60');

    expect(await screen.findByLabelText('Verse 18:60')).toBeOnTheScreen();
  });

  it('stays when the user scrolls around a linked verse', async () => {
    const { restartApp } = await openRoute('/quran', SAVED_POSITION);

    await act(async () => router.push('/quran/2?verse=255'));
    await scrollVerses(255, 260);
    await act(async () => router.back());
    await restartApp('/quran');

    expect(await screen.findByText('Verse 60 of 110')).toBeOnTheScreen();
  });

  it('moves to the next surah after completion', async () => {
    const { restartApp } = await openRoute('/quran/1');

    await pressButton('Mark as complete');
    await screen.findByText('Completed');
    await restartApp();

    expect(await screen.findByText('Verse 1 of 286')).toBeOnTheScreen();
  });
});
