import { readFileSync, writeFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { createDatabaseFiles } from '../../dev/harness/database-files';
import { createFileDatabaseStorage } from '../../src/database/sqlite-storage';
import { askQuestion, CONVERSATION_ROUTE } from '../ask-actions';
import { createArchive } from '../backup-archives';
import { seedCity } from '../mosque-grids';
import { renderApp } from '../render-app';
import { seedWallet } from '../seed-wallet';
import { pressButton } from '../user-actions';

beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));

it('shows an error and keeps the data when the database fails to open', async () => {
  const { dependencies, restartApp } = await renderApp({ route: CONVERSATION_ROUTE });
  await askQuestion('A stored question');
  await screen.findByText('The four schools');
  jest
    .spyOn(dependencies.databaseStorage.rxStorage, 'createStorageInstance')
    .mockRejectedValueOnce(new Error('disk I/O error'));

  await restartApp('/ask');
  await screen.findByText("Your data couldn't be opened");
  await pressButton('Try again');

  expect(await screen.findByText('A stored question')).toBeOnTheScreen();
});

describe('a corrupt file', () => {
  const PAGE_SIZE = 4096;
  const TITLE = 'Your saved data is damaged';
  let databaseFiles;

  afterEach(() => databaseFiles.remove());

  /** Overwrites the first page of the table, or of the file when `tableName` is omitted. */
  async function launchCorruptApp(route, tableName?: string, deviceState = {}) {
    databaseFiles = createDatabaseFiles();
    const sourceFiles = createDatabaseFiles();
    const app = await renderApp({
      route: '/store',
      deviceState,
      databaseStorage: createFileDatabaseStorage(sourceFiles),
      seed: (database) => Promise.all([seedWallet(database, { gems: 120 }), seedCity(database, 1)]),
    });
    const connection = await sourceFiles.openConnection();
    await connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
    const [table] = await connection.getAllAsync(
      'SELECT rootpage FROM sqlite_master WHERE type = ? AND name GLOB ?',
      ['table', `companion-${tableName}-*`],
    );
    const pageEnd = (table?.rootpage ?? 1) * PAGE_SIZE;
    writeFileSync(
      databaseFiles.path,
      readFileSync(sourceFiles.path).fill(0xff, pageEnd - PAGE_SIZE, pageEnd),
    );
    app.dependencies.databaseStorage = createFileDatabaseStorage(databaseFiles);
    await app.restartApp(route);
    sourceFiles.remove();
  }

  async function startAfresh() {
    await pressButton('Start afresh');
    await pressButton('Continue');
    await screen.findByText('Choose your language');
  }

  it.each([
    ['the header', undefined],
    ['the settings', 'settings'],
    ['the table of one screen', 'mosques'],
  ])('is reported when the damage is in %s', async (_location, tableName) => {
    await launchCorruptApp('/mosques', tableName);

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });

  it('is kept when the user starts afresh', async () => {
    await launchCorruptApp('/');

    await startAfresh();

    expect(databaseFiles.containsText('Mosque 0')).toBe(true);
  });

  it('loses no gems while their table is readable', async () => {
    await launchCorruptApp('/', 'settings');

    await startAfresh();

    await pressButton('Continue');
    await pressButton('Get started');
    expect(await screen.findByLabelText('120 gems')).toBeOnTheScreen();
  });

  it('is replaced by a backup', async () => {
    const archiveBytes = await createArchive((database) => seedCity(database, 2));
    await launchCorruptApp('/', undefined, { archiveBytes });

    await pressButton('Restore a backup');
    await pressButton('Continue');
    await pressButton('Choose the file');
    await pressButton('Done');

    await screen.findByRole('tab', { name: 'Home' });
    expect(databaseFiles.containsText('Mosque 1')).toBe(true);
  });

  it('is erased by Delete all data', async () => {
    await launchCorruptApp('/delete-data', 'messages');

    await pressButton('Delete all data');
    await pressButton('Delete everything');

    await screen.findByText('Choose your language');
    expect(databaseFiles.containsText('Mosque 0')).toBe(false);
  });
});
