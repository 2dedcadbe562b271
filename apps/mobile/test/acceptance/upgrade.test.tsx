import { loadStoryPages } from '@companion/stories/story-pages';
import { screen, waitFor } from '@testing-library/react-native';
import { hash } from 'node:crypto';
import { createSilentWav } from '../../dev/fakes/silent-wav';
import { createFileDatabaseStorage } from '../../src/database/sqlite-storage';
import { askQuestion } from '../ask-actions';
import { copyReleasedDatabase, getFixtureId } from '../released-database';
import { renderApp } from '../render-app';
import { pressButton, pressControl } from '../user-actions';

let databaseFiles;

beforeEach(() => {
  // The day of the fixture's last gem grant.
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });
  databaseFiles = copyReleasedDatabase();
});

afterEach(() => {
  jest.useRealTimers();
  databaseFiles.remove();
});

function launchUpgradedApp(route) {
  return renderApp({
    route,
    databaseStorage: createFileDatabaseStorage(databaseFiles),
    // The fixture must supply these itself.
    settings: { onboarded: undefined, consentedProvider: undefined },
    randomSource: () => 0,
  });
}

it.each([
  [
    'an answer',
    `/conversation/${getFixtureId(1)}`,
    [
      'Does a nap on the bus break wudu?',
      'Stored answer summary.',
      'Stored verse placeholder.',
      'Stored hadith placeholder.',
      'Stored Hanbali position.',
      /Fixture Manual, vol. 1, p. 2/,
    ],
  ],
  ['a call', `/conversation/${getFixtureId(4)}`, ['Asked by voice', 'A stored refusal.']],
  ['the conversation list', '/ask', ['Does a nap on the bus break wudu?', 'A spoken question']],
  [
    'a translation',
    `/translate/result/${getFixtureId(7)}`,
    ['The library is open', 'Stored verse placeholder.', 'Stored hadith placeholder.'],
  ],
  [
    'a halal check',
    `/halal/result/${getFixtureId(8)}`,
    ['Corner shop chews', 'Doubtful', 'gelatin', 'E471'],
  ],
  ['the gems, with an interrupted hold refunded', '/store', ['55 gems']],
  ['the best scores', '/play', ['Best: 870', 'Best: 640']],
  ['the solved jigsaws', '/jigsaw', [/^2 of \d+ stars$/]],
  ['the mosques', '/mosques', ['Masjid Amina', 'In the workshop: 1']],
  ['the page of a story', '/stories/nuh', [/^Page 3 of/]],
  ['the favourite affirmation', '/affirmations/favourites', [/12:87/]],
  ['the city and the reading position', '/', ['Cairo', 'Al-Kahf', 'Verse 10 of 110']],
  ['the prayer settings', '/prayer-times/settings', [/Karachi/, /^Adjustment: .?\+1$/]],
])('shows %s', async (_subject, route, expectedTexts) => {
  await launchUpgradedApp(route);

  for (const text of expectedTexts) expect(await screen.findAllByText(text)).not.toEqual([]);
});

it('shows the gallery', async () => {
  await launchUpgradedApp('/image-studio/gallery');

  expect(await screen.findByLabelText('A teal star on plaster')).toBeOnTheScreen();
});

it('keeps the language, theme, school and completed surahs', async () => {
  const { device, restartApp } = await launchUpgradedApp('/store');
  device.setState({ languageCodes: ['fr'] });

  await restartApp('/me');

  await screen.findByText('1 of 114 surahs completed');
  expect(screen.getByRole('radio', { name: 'Emerald' })).toBeChecked();
  expect(screen.getByText('Maliki')).toBeOnTheScreen();
});

it('answers a follow-up without asking for consent again', async () => {
  await launchUpgradedApp(`/conversation/${getFixtureId(4)}`);

  await askQuestion();

  expect(await screen.findByText('Sample Hanbali position.')).toBeOnTheScreen();
});

it("keeps the reader's text size", async () => {
  await launchUpgradedApp('/quran/112');

  await pressButton('Reading options');
  await pressControl('radio', 'Translation');

  expect(await screen.findByText('140%')).toBeOnTheScreen();
});

it('keeps the target language of translations', async () => {
  await launchUpgradedApp('/translate');

  await pressButton('Take a photo');

  expect(await screen.findByRole('radio', { name: 'Français' })).toBeChecked();
});

it('shows the affirmation after the last one shown', async () => {
  await launchUpgradedApp('/affirmations');

  await pressControl('radio', 'Hope');

  expect(screen.getByText(/^I will keep trying/)).toBeOnTheScreen();
});

it('starts word scramble after the word already seen', async () => {
  await launchUpgradedApp('/word-scramble/1');

  expect(await screen.findByText('It twinkles in the night sky')).toBeOnTheScreen();
});

it('adds to the quiz questions already seen', async () => {
  await launchUpgradedApp('/millionaire');

  await pressButton('Start');

  await waitFor(() => expect(databaseFiles.containsText('[\\"final-book\\",')).toBe(true));
});

it('plays narration that was cached in the saved voice', async () => {
  const { dependencies, device } = await launchUpgradedApp('/stories/nuh');
  const cacheKey = JSON.stringify([loadStoryPages('nuh')[2].text.en, 'en', 'alloy']);
  await dependencies.fileStore.writeFile(
    `narration/${hash('sha256', cacheKey)}.wav`,
    createSilentWav(5000),
  );
  device.setState({ isOnline: false });

  await pressButton('Listen');

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});
