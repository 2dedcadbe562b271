import { screen } from '@testing-library/react-native';
import { createRecordStore } from '../../src/database/records';
import { storyProgressKind } from '../../src/features/play/stories/record-kinds';
import { renderApp } from '../render-app';
import { findPageText, swipePage } from '../story-actions';
import { pressButton, pressControl } from '../user-actions';

function createProgressSeeder({ storyId = 'nuh', ...progress }) {
  return (database) =>
    createRecordStore(database, storyProgressKind).saveRecord(storyId, {
      finished: false,
      ...progress,
    });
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
  it('turns the page with a swipe', async () => {
    await renderApp({ route: '/stories/nuh', seed: createProgressSeeder({ page: 2 }) });
    await findPageText(2);

    await swipePage({ translationX: -400 });

    expect(await findPageText(3)).toBeOnTheScreen();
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
