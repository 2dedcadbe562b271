import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createRecordStore } from '../../src/database/records';
import { storyProgressKind } from '../../src/features/play/stories/record-kinds';
import { renderApp } from '../render-app';
import { findPageText } from '../story-actions';
import { pressButton, pressControl } from '../user-actions';

function createProgressSeeder({ storyId = 'nuh', ...progress }) {
  return (database) =>
    createRecordStore(database, storyProgressKind).saveRecord(storyId, {
      finished: false,
      ...progress,
    });
}

async function swipePage(event) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('page-turn'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, velocityX: 0, ...event },
    ]),
  );
}

describe('library', () => {
  it('opens a story from the Play tab while offline', async () => {
    await renderApp({ route: '/play', deviceState: { isOnline: false } });

    await pressButton(/Prophet stories/);
    await pressButton(/^Nuh \(peace be upon him\)/);

    expect(await findPageText(0)).toBeOnTheScreen();
  });

  it('replaces a link to an unknown story', async () => {
    await renderApp({ route: '/stories/unknown' });

    expect(await screen.findByRole('button', { name: /^Adam/ })).toBeOnTheScreen();
  });

  it('continues the story in progress at its saved page', async () => {
    await renderApp({ route: '/stories', seed: createProgressSeeder({ page: 3 }) });

    await pressButton(/^Continue reading, Nuh/);

    expect(await findPageText(3)).toBeOnTheScreen();
  });
});

describe('reader', () => {
  it.each([
    ['Next page', 3],
    ['Previous page', 1],
  ])('turns the page with the %s button', async (name, expectedIndex) => {
    await renderApp({ route: '/stories/nuh', seed: createProgressSeeder({ page: 2 }) });

    await pressButton(name);

    expect(await findPageText(expectedIndex)).toBeOnTheScreen();
  });

  it.each([
    ['turns forward on a swipe to the left', 'en', { translationX: -400 }, 3],
    ['turns back on a swipe to the right', 'en', { translationX: 400 }, 1],
    ['turns forward on a swipe to the right in Urdu', 'ur', { translationX: 400 }, 3],
    ['turns back on a swipe to the left in Urdu', 'ur', { translationX: -400 }, 1],
    ['turns on a short flick', 'en', { translationX: -40, velocityX: -1500 }, 3],
    ['keeps the page after a short drag', 'en', { translationX: -40 }, 2],
    [
      'keeps the page after a cancelled drag',
      'en',
      { translationX: -400, state: State.CANCELLED },
      2,
    ],
  ])('%s', async (_title, language, event, expectedIndex) => {
    await renderApp({
      route: '/stories/nuh',
      settings: { language },
      seed: createProgressSeeder({ page: 2 }),
    });
    await findPageText(2, language);

    await swipePage(event);

    expect(await findPageText(expectedIndex, language)).toBeOnTheScreen();
  });

  it('does not turn back from the first page', async () => {
    await renderApp({ route: '/stories/nuh' });
    await findPageText(0);

    await swipePage({ translationX: 400 });

    expect(screen.getByText('Page 1 of 6')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous page' })).toBeDisabled();
  });

  it('opens a cited verse in the Qur’an reader', async () => {
    await renderApp({ route: '/stories/nuh' });

    await pressControl('link', /71:5/);

    expect(await screen.findByRole('heading', { name: /^N[uū]h$/ })).toBeOnTheScreen();
  });

  it('shows the summary of a cited hadith', async () => {
    await renderApp({ route: '/stories/ismail' });

    await pressControl('link', /3364/);

    expect(await screen.findByText(/Zamzam/)).toBeOnTheScreen();
  });
});

describe('progress', () => {
  it('reopens at the same page after a restart', async () => {
    const { restartApp } = await renderApp({ route: '/stories/nuh' });
    await pressButton('Next page');
    await pressButton('Next page');

    await restartApp('/stories/nuh');

    expect(await findPageText(2)).toBeOnTheScreen();
  });

  it('opens the last page when the saved page no longer exists', async () => {
    await renderApp({ route: '/stories/nuh', seed: createProgressSeeder({ page: 9 }) });

    expect(await findPageText(5)).toBeOnTheScreen();
  });

  it('marks a story as finished after its last page', async () => {
    const { restartApp } = await renderApp({
      route: '/stories/nuh',
      seed: createProgressSeeder({ page: 5 }),
    });

    await pressButton('Next page');
    await restartApp('/stories');

    expect(await screen.findByRole('button', { name: /^Nuh.*Finished$/ })).toBeOnTheScreen();
  });

  it('keeps a story finished while it is read again', async () => {
    const { restartApp } = await renderApp({
      route: '/stories/nuh',
      seed: createProgressSeeder({ page: 5 }),
    });
    await pressButton('Next page');

    await pressButton('Read again');
    await findPageText(0);
    await restartApp('/stories');

    expect(await screen.findByText('1 of 25 finished')).toBeOnTheScreen();
  });

  it('offers the next story on the closing page', async () => {
    await renderApp({
      route: '/stories/idris',
      seed: createProgressSeeder({ storyId: 'idris', page: 1 }),
    });
    await pressButton('Next page');

    await pressButton(/^Next story, Nuh/);

    expect(await findPageText(0)).toBeOnTheScreen();
  });
});

it('ends with three questions and counts the right answers', async () => {
  await renderApp({ route: '/stories/nuh', seed: createProgressSeeder({ page: 5 }) });
  await pressButton('Next page');

  for (const option of ['950', 'They helped', 'Judi']) {
    await pressControl('radio', option);
    await pressButton('Continue');
  }

  expect(screen.getByText('2 of 3 right')).toBeOnTheScreen();
});
