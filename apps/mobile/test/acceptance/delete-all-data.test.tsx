import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createFileDatabaseStorage } from '../../src/database/sqlite-storage';
import { createDatabaseFiles } from '../../dev/harness/database-files';
import { createPendingRequest } from '../pending-request';
import { copyReleasedDatabase } from '../released-database';
import { renderApp } from '../render-app';
import { seedWallet } from '../seed-wallet';
import { enterText, pressButton } from '../user-actions';

const PROMPT = 'The lantern on our balcony';

function navigateTo(route: string) {
  return act(async () => router.navigate(route));
}

async function submitImagePrompt() {
  await enterText('Describe your image', PROMPT);
  await pressButton('Generate image');
}

async function renderAppWithImage(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ route: '/image-studio', ...options });
  await submitImagePrompt();
  await screen.findByRole('button', { name: 'Share' });
  return app;
}

async function deleteAllData() {
  await navigateTo('/delete-data');
  await pressButton('Delete all data');
  await pressButton('Delete everything');
  await screen.findByText('Choose your language');
}

async function completeOnboarding() {
  await pressButton('Continue');
  await pressButton('Get started');
  await screen.findByRole('tab', { name: 'Home' });
}

it('states the balance that will be lost and deletes nothing on cancel', async () => {
  const { restartApp } = await renderApp({
    route: '/delete-data',
    seed: (database) => seedWallet(database, { gems: 120 }),
  });

  await pressButton('Delete all data');
  await screen.findByText(/You will lose 120 gems, and the app will start afresh/);
  await pressButton('Cancel');

  await restartApp('/store');
  expect(await screen.findByText('120 gems')).toBeOnTheScreen();
});

it('returns to onboarding, then shows an empty gallery and a fresh wallet', async () => {
  await renderAppWithImage({ seed: (database) => seedWallet(database, { gems: 120 }) });

  await deleteAllData();

  await completeOnboarding();
  await navigateTo('/image-studio');
  await screen.findByText('No images yet');
  expect(await screen.findByLabelText('10 gems')).toBeOnTheScreen();
});

it("deletes files in any directory and the picker's temporary files", async () => {
  const { dependencies, files } = await renderAppWithImage();
  await dependencies.fileStore.writeFile('another-feature/notes.bin', 'AAAA');
  const deleteTemporaryFiles = jest.spyOn(dependencies.photos, 'deleteTemporaryFiles');

  await deleteAllData();

  expect([...files.keys()]).toEqual([]);
  expect(deleteTemporaryFiles).toHaveBeenCalled();
});

it('replaces the install ID', async () => {
  const { dependencies } = await renderApp({ route: '/delete-data' });
  const previousInstallId = dependencies.installIdentity.getInstallId();

  await deleteAllData();

  expect(dependencies.installIdentity.getInstallId()).not.toBe(previousInstallId);
});

it("leaves none of the user's text in the SQLite files", async () => {
  const databaseFiles = createDatabaseFiles();
  await renderAppWithImage({ databaseStorage: createFileDatabaseStorage(databaseFiles) });
  expect(databaseFiles.containsText(PROMPT)).toBe(true);

  await deleteAllData();

  expect(databaseFiles.containsText(PROMPT)).toBe(false);
  databaseFiles.remove();
});

it('erases every collection', async () => {
  const databaseFiles = copyReleasedDatabase();
  const storedTexts = [
    'nap on the bus',
    'Stored answer',
    'Corner shop',
    'teal star',
    '"score":870',
    'Masjid Amina',
    'hope-quran-12-87',
    'Cairo',
    'credited-transaction',
  ];
  await renderApp({
    route: '/delete-data',
    databaseStorage: createFileDatabaseStorage(databaseFiles),
  });
  expect(storedTexts.filter(databaseFiles.containsText)).toEqual(storedTexts);

  await deleteAllData();

  expect(storedTexts.filter(databaseFiles.containsText)).toEqual([]);
  databaseFiles.remove();
});

it.each([
  ['databaseStorage', 'eraseAll'],
  ['fileStore', 'deleteAll'],
])('resumes at launch a deletion that stopped at %s.%s', async (portName, methodName) => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { dependencies, files, restartApp } = await renderAppWithImage();
  jest.spyOn(dependencies[portName], methodName).mockRejectedValueOnce(new Error('killed'));
  await navigateTo('/delete-data');
  await pressButton('Delete all data');
  await pressButton('Delete everything');
  await screen.findByText("Deleting didn't finish");

  await restartApp();

  await screen.findByText('Choose your language');
  expect([...files.keys()]).toEqual([]);
});

it('does not delete again at the next launch', async () => {
  const { restartApp } = await renderApp({ route: '/delete-data' });
  await deleteAllData();
  await completeOnboarding();

  await restartApp('/store');

  expect(await screen.findByText('10 gems')).toBeOnTheScreen();
});

it('aborts a generation in flight without refunding it into the fresh wallet', async () => {
  const generateImage = createPendingRequest();
  await renderApp({ route: '/image-studio', aiService: { generateImage } });
  await submitImagePrompt();
  await waitFor(() => expect(generateImage).toHaveBeenCalled());

  await deleteAllData();

  expect(generateImage.mock.lastCall?.[1].aborted).toBe(true);
  await completeOnboarding();
  await navigateTo('/store');
  expect(await screen.findByText('10 gems')).toBeOnTheScreen();
});

it('still credits a purchase that the server had bound to the old install ID', async () => {
  const { purchaseVerifier } = (await renderApp({ route: '/store' })).dependencies;
  const { verifyPurchase } = purchaseVerifier;
  const waitForLostResponse = createPendingRequest();
  jest.spyOn(purchaseVerifier, 'verifyPurchase').mockImplementationOnce(async (request, signal) => {
    await verifyPurchase(request, signal);
    return waitForLostResponse(request, signal);
  });
  await pressButton(/Buy 50 gems/);
  await waitFor(() => expect(waitForLostResponse).toHaveBeenCalled());

  await deleteAllData();

  await completeOnboarding();
  await navigateTo('/store');
  expect(await screen.findByText('60 gems')).toBeOnTheScreen();
});
