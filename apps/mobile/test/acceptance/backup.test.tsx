import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createGalleryRepository } from '../../src/features/image-studio/gallery-repository';
import { askQuestion, CONVERSATION_ROUTE } from '../ask-actions';
import { createArchive } from '../backup-archives';
import { renderApp } from '../render-app';
import { pressButton, pressControl } from '../user-actions';

const RESTORED_TEXT = 'Your backup has been restored';

beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));

function createGalleryArchive() {
  return createArchive(async (database, { fileStore }) => {
    for (const id of ['first', 'second']) {
      await createGalleryRepository(database, fileStore).saveImage(
        { id, prompt: `The ${id} lantern`, style: 'geometric' },
        'AAAA',
      );
    }
  });
}

async function chooseBackupFile() {
  await pressButton('Restore a backup');
  await pressButton('Choose the file');
}

it('says that the file is not encrypted and what it leaves out', async () => {
  await renderApp({ route: '/me' });

  await pressButton('Backup');

  await screen.findByText('The file is not encrypted');
  expect(screen.getByText('Gems and purchases')).toBeOnTheScreen();
  expect(screen.getByText(/AI consent, the install ID/)).toBeOnTheScreen();
});

it('moves a conversation to a new phone during onboarding', async () => {
  const { device } = await renderApp({ route: CONVERSATION_ROUTE });
  await askQuestion('A question from the old phone');
  await screen.findByText('The four schools');
  await act(async () => router.navigate('/backup'));
  await pressButton('Create a backup');
  await screen.findByText(/Check that the file arrived/);
  const { archiveBytes, sharedItems } = device.getState();
  expect(sharedItems).toEqual([expect.stringMatching(/islamic-ai-companion-[\d-]{10}\.zip$/)]);
  screen.unmount();

  await renderApp({ settings: { onboarded: undefined }, deviceState: { archiveBytes } });
  await chooseBackupFile();
  await pressButton('Done');

  await pressControl('tab', 'Ask');
  await pressButton(/^A question from the old phone/);
  expect(await screen.findByText('Sample Hanbali position.')).toBeOnTheScreen();
});

it('explains a truncated file and then accepts the whole one', async () => {
  const archiveBytes = await createGalleryArchive();
  const { device } = await renderApp({
    route: '/backup',
    deviceState: { archiveBytes: archiveBytes.slice(0, -50) },
  });
  await chooseBackupFile();
  await screen.findByText('The file is incomplete or altered');

  device.setState({ archiveBytes });
  await pressButton('Choose the file');

  expect(await screen.findByText(RESTORED_TEXT)).toBeOnTheScreen();
});

it('stays in onboarding when the file picker is cancelled', async () => {
  await renderApp({ settings: { onboarded: undefined } });
  await chooseBackupFile();
  await screen.findByRole('button', { name: 'Choose the file' });

  await pressButton('Close');

  expect(screen.getByText('Choose your language')).toBeOnTheScreen();
});

it('reports at launch a restore that a crash interrupted, and completes it', async () => {
  const archiveBytes = await createGalleryArchive();
  const { dependencies, restartApp } = await renderApp({
    route: '/backup',
    deviceState: { archiveBytes },
  });
  const { writeFile } = dependencies.fileStore;
  const writeFileSpy = jest
    .spyOn(dependencies.fileStore, 'writeFile')
    .mockImplementationOnce(writeFile)
    .mockReturnValueOnce(new Promise(() => undefined));
  await chooseBackupFile();
  await waitFor(() => expect(writeFileSpy).toHaveBeenCalledTimes(2));

  await restartApp('/image-studio/gallery');
  await screen.findByText('Restoring was interrupted');
  await pressButton('Choose the file');
  await pressButton('Done');

  expect(await screen.findAllByLabelText(/lantern/)).toHaveLength(2);
});

it('shares nothing when the phone has no space for the file', async () => {
  const { dependencies, device } = await renderApp({ route: '/backup' });
  const file = {
    appendBytes() {
      throw new Error('no space left on device');
    },
    deleteFile: jest.fn(),
  };
  jest.spyOn(dependencies.archiveFiles, 'createFile').mockReturnValue(file);

  await pressButton('Create a backup');

  await screen.findByText(/Check that your phone has free storage/);
  expect(file.deleteFile).toHaveBeenCalled();
  expect(device.getState().sharedItems).toEqual([]);
});
