import { getQuranEvidence } from '@companion/scripture/quran-text';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { themes } from '../../src/ui/theme/themes';
import { renderApp } from '../render-app';
import { enterText, pressButton, pressControl } from '../user-actions';

function openRoute(route: string, settings = {}) {
  return renderApp({ route, settings, deviceState: { isOnline: false } });
}

describe('progress', () => {
  it('turns Al-Fatiha green and shows 0.9% when it is tapped', async () => {
    await openRoute('/quran');

    await pressControl('checkbox', 'Al-Fatiha');

    expect(await screen.findByText('0.9%')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Al-Fatiha', checked: true })).toHaveStyle({
      backgroundColor: themes.light.colors.successSoft,
    });
  });

  it('clears a surah on a long press', async () => {
    await openRoute('/quran');
    await pressControl('checkbox', 'Al-Fatiha');

    fireEvent(
      await screen.findByRole('checkbox', { name: 'Al-Fatiha', checked: true }),
      'longPress',
    );

    expect(await screen.findByText('0%')).toBeOnTheScreen();
  });

  it('survives a restart', async () => {
    const { restartApp } = await openRoute('/quran');
    await pressControl('checkbox', 'Al-Fatiha');
    await screen.findByText('0.9%');

    await restartApp('/quran');

    expect(await screen.findByText('0.9%')).toBeOnTheScreen();
  });

  it('filters the list by name', async () => {
    await openRoute('/quran');

    await enterText('Search by name or number', 'yaseen');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Ya-Sin');
  });

  it('opens a surah with Read without completing it', async () => {
    await openRoute('/quran');

    await pressButton('Read Al-Fatiha');

    expect(await screen.findByRole('button', { name: 'Mark as complete' })).toBeOnTheScreen();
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
    await screen.findByLabelText('Copy verse 1');

    expect(screen.queryAllByText(getQuranEvidence('quran:1:1', 'en').arabicText)).toHaveLength(
      expectedCount,
    );
  });

  it('opens at the linked verse', async () => {
    await openRoute('/quran/2?verse=255');

    expect(await screen.findByText(getQuranEvidence('quran:2:255', 'en').text)).toBeOnTheScreen();
  });

  it('opens at the verse of a reference typed into the search', async () => {
    await openRoute('/quran');
    await enterText('Search by name or number', '2:255');

    await pressButton('Read Al-Baqara');

    expect(await screen.findByText(getQuranEvidence('quran:2:255', 'en').text)).toBeOnTheScreen();
  });

  it('shows the surah list for a surah that does not exist', async () => {
    await openRoute('/quran/115');

    expect(await screen.findByRole('checkbox', { name: 'Al-Fatiha' })).toBeOnTheScreen();
  });

  it('goes to a distant verse', async () => {
    await openRoute('/quran/2');
    await pressButton('Go to verse');

    await enterText('Verse number (1–286)', '282');
    await pressButton('Go');

    expect(await screen.findByRole('button', { name: 'Copy verse 282' })).toBeOnTheScreen();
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
    await pressButton('Text size');

    await pressButton('Larger text');
    await screen.findByText('120%');
    await pressButton('Close');

    expect(screen.getByText(text)).toHaveStyle({ fontSize: 16 * 1.2 });
  });

  it('copies a verse with its reference and translator', async () => {
    const { arabicText, text, translator } = getQuranEvidence('quran:112:1', 'en');
    const { device } = await openRoute('/quran/112');

    await pressButton('Copy verse 1');

    expect(device.getState().clipboardText).toBe(
      `${arabicText}\n\n${text}\n\nAl-Ikhlas 112:1\n${translator}`,
    );
  });

  it('shares a verse', async () => {
    const { device } = await openRoute('/quran/112');

    await pressButton('Share verse 2');

    expect(device.getState().sharedItems).toEqual([expect.stringContaining('Al-Ikhlas 112:2')]);
  });

  it('marks the surah complete at its end', async () => {
    const { restartApp } = await openRoute('/quran/1');

    await pressButton('Mark as complete');
    await screen.findByText('Completed');
    await restartApp('/quran');

    expect(await screen.findByText('0.9%')).toBeOnTheScreen();
  });
});

describe('reading position', () => {
  const SAVED_POSITION = { readingPosition: { surahNumber: 18, verseNumber: 60 } };

  afterEach(() => jest.useRealTimers());

  it('resumes at the saved verse from Home', async () => {
    await openRoute('/', SAVED_POSITION);

    await pressButton(/Continue reading/);

    expect(await screen.findByLabelText('Copy verse 60')).toBeOnTheScreen();
  });

  it('moves to a verse that the user goes to', async () => {
    const { restartApp } = await openRoute('/quran/1');
    await pressButton('Go to verse');

    await enterText('Verse number (1–7)', ' ۵');
    await pressButton('Go');
    await restartApp();

    expect(await screen.findByText('Verse 5 of 7')).toBeOnTheScreen();
  });

  it('follows scrolling', async () => {
    jest.useFakeTimers();
    const { restartApp } = await openRoute('/quran/18');
    await act(() => jest.advanceTimersByTimeAsync(1000));

    // Each row measures 100 dp in tests.
    fireEvent.scroll(screen.getByTestId('verse-list'), {
      nativeEvent: { contentOffset: { x: 0, y: 1000 } },
    });
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await restartApp();

    expect(await screen.findByText('Verse 11 of 110')).toBeOnTheScreen();
  });

  it('stays when the user only looks at a linked verse', async () => {
    jest.useFakeTimers();
    const { restartApp } = await openRoute('/quran/2?verse=255', SAVED_POSITION);

    await act(() => jest.advanceTimersByTimeAsync(2000));
    await restartApp();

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
