import { addDays, formatIsoDate, getCalendarDate } from '@companion/prayer/calendar-date';
import { getQuranEvidence } from '@companion/scripture/quran-text';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createRecordStore } from '../../src/database/records';
import { READING_PLAN_REF, readingPlanKind } from '../../src/features/worship/quran/record-kinds';
import { themes } from '../../src/ui/theme/themes';
import { createMushafContent, layOutMushaf } from '../mushaf-fixture';
import { renderApp } from '../render-app';
import { enterText, pressButton, pressControl } from '../user-actions';

const VERSE = getQuranEvidence('quran:1:3', 'en');
const COMMENTARY = {
  'commentary/footnotes/en/1': {
    2: { markedText: 'Sample verse[1]', footnotes: '[1] Sample note' },
  },
  'commentary/tafsir/en/1': [
    { surahNumber: 1, firstVerse: 1, lastVerse: 2, text: 'Sample tafsir' },
  ],
};

function openRoute(route, { fixtures, ...options } = {}) {
  const bundledContent = createMushafContent({ ...COMMENTARY, ...fixtures });
  return renderApp({ route, bundledContent, deviceState: { isOnline: false }, ...options });
}

async function openVerseSheet(verseKey, options) {
  const app = await openRoute('/quran/1', options);
  await layOutMushaf();
  await pressButton(`Verse ${verseKey}`);
  return app;
}

async function goBack() {
  await act(async () => router.back());
}

describe('pages', () => {
  it('turns to the next page on a swipe to the right', async () => {
    await openRoute('/quran/1');
    await layOutMushaf();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('page-turn'), [{ translationX: 600, velocityX: 0 }]),
    );

    expect(await screen.findByText('Page 2 · Juz 1')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Verse 2:1' })).toBeOnTheScreen();
  });

  it('uses the Indo-Pak script for an Urdu reader', async () => {
    await openRoute('/quran/1', { settings: { language: 'ur' } });

    await pressButton('تلاوت کی ترتیبات');

    expect(screen.getByRole('radio', { name: 'برصغیر کا رسم الخط' })).toBeChecked();
  });

  it('keeps the screen on only while the reader is open', async () => {
    const releaseLock = jest.fn();
    const keepAwake = { acquireLock: jest.fn(() => releaseLock) };
    await openRoute('/quran', { keepAwake });

    await pressButton(/^Start reading/);
    expect(releaseLock).not.toHaveBeenCalled();
    await goBack();

    expect(releaseLock).toHaveBeenCalledTimes(1);
  });

  it('opens a juz as verses with page numbers when the mushaf is absent', async () => {
    await openRoute('/quran', { fixtures: { 'mushaf/madani/outlines': undefined } });

    await pressControl('radio', 'Juz');
    await pressButton('Juz 2');

    expect(await screen.findByRole('button', { name: 'Verse 2:142' })).toBeOnTheScreen();
    expect(screen.getByText('Page 22 · Juz 2')).toBeOnTheScreen();
  });
});

describe('a tapped verse', () => {
  it('shows its translation, footnotes and tafsir', async () => {
    await openVerseSheet('1:2');

    expect(screen.getByText('Sample verse[1]')).toBeOnTheScreen();
    expect(screen.getByText('[1] Sample note')).toBeOnTheScreen();
    expect(screen.getByText('Sample tafsir')).toBeOnTheScreen();
  });

  it('keeps a note that was still being typed when the sheet closed', async () => {
    const { restartApp } = await openVerseSheet('1:3');

    await pressButton('Note');
    await enterText('Your note', 'Ask my teacher');
    await pressButton('Close');
    await waitFor(() => expect(screen.queryByLabelText('Your note')).toBeNull());
    await restartApp('/quran?tab=bookmarks');

    expect(await screen.findByText('Ask my teacher')).toBeOnTheScreen();
    expect(screen.getByText('Al-Fatiha 1:3')).toBeOnTheScreen();
  });

  it('is copied with its reference and translator', async () => {
    const { device } = await openVerseSheet('1:3');

    await pressButton('Copy');

    expect(device.getState().clipboardText).toBe(
      `${VERSE.arabicText}\n\n${VERSE.text}\n\nAl-Fatiha 1:3\n${VERSE.translator}`,
    );
  });

  it('is shared as an image', async () => {
    const { device, dependencies } = await openVerseSheet('1:3');

    await pressButton('Share');
    await pressButton('Share image');

    expect(device.getState().sharedItems).toEqual([
      dependencies.fileStore.getUri('shared/verse.png'),
    ]);
  });

  it('offers no question in child mode', async () => {
    await openVerseSheet('1:3', { settings: { 'device.childMode': true } });

    await screen.findByRole('button', { name: 'Note' });
    expect(screen.queryByRole('button', { name: 'Ask' })).toBeNull();
  });

  it('starts a question that the user can edit before it is sent', async () => {
    await openVerseSheet('1:3');

    await pressButton('Ask');

    expect(await screen.findByDisplayValue('What does Qur’an 1:3 mean?')).toBeOnTheScreen();
  });

  it('links to a story that cites it', async () => {
    await openRoute('/quran/2?verse=30');

    await pressButton('Verse 2:30');

    expect(screen.getByHintText('Story')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('highlights the matches in the translation', async () => {
    await openRoute('/quran');

    await enterText(/^Search/, 'mercy');

    const [match] = await screen.findAllByText(/^mercy\W?$/);
    expect(match).toHaveStyle({ backgroundColor: themes.light.colors.warningSoft });
    expect(screen.queryByRole('button', { name: 'Maryam' })).toBeNull();
  });

  it('opens a verse by its well-known name', async () => {
    await openRoute('/quran');

    await enterText(/^Search/, 'ayatul kursi');
    await pressControl('link', /Al-Baqara 2:255/);

    expect(await screen.findByRole('button', { name: 'Verse 2:255' })).toBeOnTheScreen();
  });
});

describe('reading plan', () => {
  /** A plan of two pages a day. */
  function openWithPlan(route, plan) {
    const endDate = formatIsoDate(addDays(getCalendarDate(new Date()), 301));
    const seed = (database) =>
      createRecordStore(database, readingPlanKind).saveRecord(READING_PLAN_REF, {
        verseId: 1,
        endDate,
        ...plan,
      });
    return openRoute(route, { seed });
  }

  it('shows today’s pages on Home once it is started', async () => {
    const { restartApp } = await openRoute('/quran/plan');

    await pressControl('radio', 'In 30 days');
    await pressButton('Start plan');
    await screen.findByText('0 of 604 pages');
    await restartApp();

    expect(await screen.findByText('Pages 1–21')).toBeOnTheScreen();
  });

  it('completes the day and turns a finished surah green', async () => {
    const { restartApp } = await openWithPlan('/quran/today');

    await pressButton('Next page');
    await pressButton('Done');
    await screen.findByText('Completed');
    await restartApp('/quran?tab=progress');

    expect(await screen.findByRole('checkbox', { checked: true })).toHaveAccessibleName(
      'Al-Fatiha',
    );
  });

  it('is not moved by other reading', async () => {
    await openWithPlan('/quran');

    await pressButton(/^Start reading/);
    await pressButton('Next page');
    await goBack();

    await screen.findByText('Verse 1 of 286');
    expect(screen.getByText('0 of 604 pages')).toBeOnTheScreen();
  });

  it('ends with the last page', async () => {
    await openWithPlan('/quran/today', { verseId: 6222 });

    await pressButton('Done');

    expect(await screen.findByText('You have finished the Qur’an')).toBeOnTheScreen();
  });
});
