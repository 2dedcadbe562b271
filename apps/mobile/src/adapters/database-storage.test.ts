import { File, Paths } from 'expo-file-system';
import { createDatabaseStorage } from './database-storage';
import { createDeletionJournal } from './deletion-journal';

jest.mock('expo-sqlite', () => ({}));

function createDatabaseFile() {
  new File(Paths.document, 'SQLite/companion.db').create({ intermediates: true });
}

function listDocumentNames() {
  return Paths.document.list().map(({ name }) => name);
}

afterEach(() => Paths.document.list().forEach((entry) => entry.delete()));

it('quarantines the database under another name', async () => {
  createDatabaseFile();

  await createDatabaseStorage().quarantineFiles();

  expect(listDocumentNames()).toEqual([expect.stringMatching(/^SQLite-corrupt-\d+$/)]);
});

it('erases current and quarantined databases, and keeps the deletion journal', async () => {
  createDatabaseFile();
  await createDatabaseStorage().quarantineFiles();
  createDatabaseFile();
  await createDeletionJournal().writeEntry('[]');

  await createDatabaseStorage().eraseAll();

  expect(listDocumentNames()).toEqual(['deletion-journal']);
  expect(createDeletionJournal().readEntry()).toBe('[]');
});
